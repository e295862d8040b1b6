import {CelebrationLayout} from '../../../components/CelebrationLayout';
import {
  useMemberData,
  type MemberData,
} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import type {MemberScreenProps} from '../../../navigation/types';
import type {Section} from '../../../types/api';
import {useLesson} from './useLesson';

function getCelebrationText(
  section: Section | undefined,
  {content, sectionProgress}: MemberData,
): {title: string; message: string} {
  const unfinishedSections = content.sections.filter(
    ({id}) => !sectionProgress.get(id)?.finishedAt,
  );
  if (unfinishedSections.length === 0) {
    return {
      title: 'That’s the whole path walked',
      message:
        'Every lesson stays here to read again, and you can take up any of their habits in any week.',
    };
  }
  if (
    section?.isGroundwork &&
    !unfinishedSections.some(({isGroundwork}) => isGroundwork)
  ) {
    return {
      title: 'That’s the groundwork laid',
      message:
        'It’s in your wins. From here, your own answers set the order of your lessons.',
    };
  }
  return {
    title: section?.title ?? 'One more section',
    message: 'You read every lesson in this section. It’s in your wins.',
  };
}

export function SectionCelebrationScreen({
  navigation,
  route,
}: MemberScreenProps<'SectionCelebration'>) {
  const {lessonId} = route.params;
  const {lesson, section} = useLesson(lessonId);
  const memberData = useMemberData();
  const hasAccess = useMembership().status !== 'expired';

  function handleContinue() {
    if (lesson?.habitText && hasAccess) {
      navigation.replace('HabitSetup', {lessonId});
    } else {
      navigation.goBack();
    }
  }

  return (
    <CelebrationLayout
      overline={section ? `Section ${section.order} finished` : 'Finished'}
      {...getCelebrationText(section, memberData)}
      onContinue={handleContinue}
    />
  );
}
