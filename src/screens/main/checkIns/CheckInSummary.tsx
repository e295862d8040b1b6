import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {InlineMessage} from '../../../components/InlineMessage';
import {ListRow} from '../../../components/ListRow';
import {findMood} from '../../../components/moods';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import type {CheckIn} from '../../../types/api';
import {getErrorMessage} from '../../../utils/errorMessages';
import {useAsyncAction} from '../../../utils/useAsyncAction';

function CheckInDetails({checkIn}: {checkIn: CheckIn}) {
  const {tw} = useTheme();
  const mood = findMood(checkIn.mood);
  return (
    <View style={tw`rounded-card border border-border px-3`}>
      <ListRow
        icon={mood?.icon ?? 'check'}
        tone="accent"
        hasIconTile
        title={mood?.label ?? 'You showed up'}
        subtitle={mood ? 'How money felt' : 'That is all a check-in needs'}
      />
      {checkIn.note ? (
        <Card variant="inset" style={tw`mb-3`}>
          <Text selectable>{checkIn.note}</Text>
        </Card>
      ) : null}
    </View>
  );
}

interface CheckInSummaryProps {
  checkIn: CheckIn;
  onEdit(): void;
  onErased(): void;
}

/** A saved check-in, with the actions that correct or erase its mood and note. */
export function CheckInSummary({
  checkIn,
  onEdit,
  onErased,
}: CheckInSummaryProps) {
  const {tw} = useTheme();
  const enqueueMutation = useEnqueueMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasDetails = checkIn.mood !== null || checkIn.note !== null;

  const {runAction: eraseDetails, error} = useAsyncAction(async () => {
    setIsDialogOpen(false);
    await enqueueMutation({
      type: 'checkIn.update',
      localDate: checkIn.localDate,
      mood: null,
      note: null,
      baseNote: checkIn.note ?? '',
    });
    showToast('Erased. The day still counts.');
    onErased();
  });

  return (
    <>
      <CheckInDetails checkIn={checkIn} />
      <InlineMessage message={error && getErrorMessage(error)} />
      <View style={tw`gap-1`}>
        <Button
          title={hasDetails ? 'Edit check-in' : 'Add a mood or note'}
          icon="pencil-outline"
          variant="tinted"
          onPress={onEdit}
        />
        {hasDetails && (
          <Button
            title="Erase mood and note"
            variant="dangerText"
            size="small"
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </View>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Erase the mood and note?"
        message="They will be removed from all your devices. The day still counts towards your streak."
        confirmLabel="Erase"
        cancelLabel="Keep them"
        onConfirm={eraseDetails}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
