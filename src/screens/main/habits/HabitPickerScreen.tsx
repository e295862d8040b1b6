import {FOCUS_AREAS} from '../../../components/focusAreas';
import {InlineMessage} from '../../../components/InlineMessage';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {StackScreen} from '../../../components/StackScreen';
import {useMemberData} from '../../../context/MemberDataContext';
import {useRefresh} from '../../../context/MemberSessionContext';
import type {MemberScreenProps} from '../../../navigation/types';
import {groupItems} from '../../../utils/collections';
import {useHabitChoices} from './useHabitChoices';

export function HabitPickerScreen({
  navigation,
}: MemberScreenProps<'HabitPicker'>) {
  const {sections} = useMemberData().content;
  const refreshData = useRefresh();
  const choices = useHabitChoices();
  const choicesBySectionId = groupItems(choices, ({sectionId}) => sectionId);

  return (
    <StackScreen
      surface="background"
      onBack={navigation.goBack}
      title="Choose a habit"
      subtitle="Each comes from one of your lessons. Repeating one counts too.">
      {choices.some(({isDownloaded}) => !isDownloaded) && (
        <InlineMessage
          variant="info"
          icon="cloud-off-outline"
          message="A habit can be chosen once its lesson is on this phone. That needs a connection."
          actionLabel="Retry"
          onAction={refreshData}
        />
      )}
      {Array.from(choicesBySectionId, ([sectionId, sectionChoices]) => (
        <RowGroup
          key={sectionId}
          title={sections.find(({id}) => id === sectionId)?.title}>
          {sectionChoices.map(({id, area, habitText, title, isDownloaded}) => (
            <ListRow
              key={id}
              icon={area ? FOCUS_AREAS[area].icon : 'target'}
              tone="accent"
              title={habitText}
              subtitle={isDownloaded ? title : `${title} · Not downloaded`}
              isDisabled={!isDownloaded}
              onPress={() => navigation.navigate('HabitSetup', {lessonId: id})}
            />
          ))}
        </RowGroup>
      ))}
    </StackScreen>
  );
}
