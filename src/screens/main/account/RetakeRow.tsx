import {ListRow} from '../../../components/ListRow';
import {useRetake} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {getLocalDate} from '../../../domain/dates';

export function RetakeRow({onPress}: {onPress(): void}) {
  const retake = useRetake();
  const {status} = useMembership();
  const {timezone} = useTime();
  const {formatDate} = useFormatters();

  function getDisabledReason(): string | null {
    if (status === 'expired') {
      return 'Available with a membership';
    }
    if (retake && !retake.isDue) {
      return `Available on ${formatDate(getLocalDate(retake.availableAt, timezone))}`;
    }
    return null;
  }

  const disabledReason = getDisabledReason();
  return (
    <ListRow
      icon="refresh"
      title="Retake assessment"
      subtitle={disabledReason ?? 'Ready when you are'}
      isDisabled={disabledReason !== null}
      onPress={onPress}
    />
  );
}
