import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {showErrorToast} from '../../../components/showErrorToast';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import {findMemberText} from '../../../domain/memberText';
import type {RejectedMutation} from '../../../services/storage/memberState';
import type {Mutation, RejectionCode} from '../../../types/api';

const TITLES: Record<Mutation['type'], string> = {
  'checkIn.create': 'A check-in wasn’t saved',
  'checkIn.update': 'A check-in wasn’t changed',
  'lesson.finish': 'A lesson wasn’t marked finished',
  'habit.save': 'A habit wasn’t saved',
  'habit.complete': 'A habit wasn’t marked done',
  'win.create': 'A win wasn’t saved',
  'win.update': 'A win wasn’t changed',
  'win.delete': 'A win wasn’t deleted',
};

const REASONS: Record<RejectionCode, string> = {
  validation_failed: 'We couldn’t read part of it. You can enter it again.',
  check_in_backdated:
    'It was dated for a day that has already passed. Check the date on this phone.',
  assessment_required: 'It was made before your first assessment.',
  membership_expired: 'Your membership had ended by then.',
  lesson_locked: 'Its lesson isn’t open yet. Check the date on this phone.',
  habit_already_done:
    'That week’s habit was already marked done on another device.',
  win_not_editable: 'Only wins that you added yourself can be changed.',
  not_found: 'It had been removed on another device.',
  win_limit_exceeded: 'Your wins page is full. Delete one to make room.',
};

interface RejectedMutationSheetProps {
  rejected: RejectedMutation;
  isOpen: boolean;
  onClose(): void;
}

export function RejectedMutationSheet({
  rejected,
  isOpen,
  onClose,
}: RejectedMutationSheetProps) {
  const {tw} = useTheme();
  const {store} = useMemberSession();
  const memberText = findMemberText(rejected.mutation);

  function dismissRejection() {
    store
      .updateState(({rejectedMutations}) => ({
        rejectedMutations: rejectedMutations.filter(item => item !== rejected),
      }))
      .catch(showErrorToast);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={TITLES[rejected.mutation.type]}>
      <Text color="textSecondary">{REASONS[rejected.code]}</Text>
      {memberText ? (
        <>
          <Card variant="inset" style={tw`gap-1 p-4`}>
            <Text variant="label" color="textSecondary">
              What you wrote. Press and hold to copy it.
            </Text>
            <Text selectable>{memberText}</Text>
          </Card>
          <Button title="Keep it for now" variant="tinted" onPress={onClose} />
          <Button
            title="Discard"
            variant="dangerText"
            onPress={dismissRejection}
          />
        </>
      ) : (
        <Button title="OK" onPress={dismissRejection} />
      )}
    </Sheet>
  );
}
