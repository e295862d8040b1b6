import {useState} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {
  countFinishedLessons,
  type PathSection,
} from '../../../domain/pathGroups';
import {formatCount} from '../../../utils/formatters';
import {TimelineCard, type NextLessonProps} from './TimelineCard';

function formatProgress({isFinished, lessons}: PathSection): string {
  if (isFinished) {
    return 'Finished';
  }
  const finishedCount = countFinishedLessons(lessons);
  return finishedCount > 0
    ? `${finishedCount} of ${lessons.length}`
    : formatCount(lessons.length, 'lesson');
}

/** A section that is expanded while it is current, until the member toggles it. */
export function SectionCard({
  section,
  ...nextLessonProps
}: NextLessonProps & {section: PathSection}) {
  const {tw} = useTheme();
  const [expansionOverride, setExpansionOverride] = useState<boolean>();
  const isExpanded = expansionOverride ?? section.isCurrent;

  const header = (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setExpansionOverride(!isExpanded)}
      style={tw.style(
        'flex-row items-center gap-3 pt-4',
        isExpanded ? 'pb-1' : 'pb-4',
      )}>
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="label" color="textSecondary">
          {`Section ${section.order} · `}
          <Text
            variant="label"
            color={section.isFinished ? 'success' : 'textSecondary'}>
            {formatProgress(section)}
          </Text>
          {section.isFocus && (
            <>
              {' · '}
              <Text variant="label" color="accent">
                Your focus
              </Text>
            </>
          )}
        </Text>
        <Text variant="subheading">{section.title}</Text>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );

  return (
    <TimelineCard
      header={header}
      lessons={isExpanded ? section.lessons : []}
      {...nextLessonProps}
    />
  );
}
