import {ListRow} from '../../../components/ListRow';
import {useRetake} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useFormatters} from '../../../context/TimeContext';

export function RetakeRow({onPress}: {onPress(): void}) {
  const retake = useRetake();
  const {status} = useMembership();
  const {formatInstantDate} = useFormatters();

  function getDisabledReason(): string | null {
    if (status === 'expired') {
      return 'Available with a membership';
    }
    if (retake && !retake.isDue) {
      return `Available on ${formatInstantDate(retake.availableAt)}`;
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
