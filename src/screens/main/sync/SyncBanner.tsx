import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {
  useRefresh,
  useStoredValue,
  useSyncStatus,
} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import {StorageError} from '../../../services/storage/MemberStorage';
import {formatCount} from '../../../utils/formatters';
import {RejectedMutationSheet} from './RejectedMutationSheet';

function getFailureMessage(error: Error, pendingCount: number): string {
  if (error instanceof StorageError) {
    return 'Not synced. This phone is short of space.';
  }
  return pendingCount > 0
    ? 'Saved on this phone. Not synced yet.'
    : 'Can’t sync right now. Nothing is lost.';
}

/** Reports rejected mutations, or else a failed sync, above the tab bar. */
export function SyncBanner() {
  const {tw} = useTheme();
  const {error, isSyncing} = useSyncStatus();
  const pendingMutations = useStoredValue('pendingMutations');
  const rejectedMutations = useStoredValue('rejectedMutations');
  const refreshData = useRefresh();
  const [reviewedId, setReviewedId] = useState<string | null>(null);
  const [rejected] = rejectedMutations;

  if (rejected) {
    return (
      <View style={tw`content-column px-4 py-2`}>
        <Banner
          icon="information-outline"
          message={`${formatCount(rejectedMutations.length, 'change')} couldn’t be saved.`}
          actionLabel="Review"
          onAction={() => setReviewedId(rejected.mutation.id)}
        />
        <RejectedMutationSheet
          rejected={rejected}
          isOpen={reviewedId === rejected.mutation.id}
          onClose={() => setReviewedId(null)}
        />
      </View>
    );
  }
  if (error === null) {
    return null;
  }
  return (
    <View style={tw`content-column px-4 py-2`}>
      <Banner
        icon="cloud-off-outline"
        message={getFailureMessage(error, pendingMutations.length)}
        actionLabel={isSyncing ? 'Trying…' : 'Retry'}
        onAction={refreshData}
      />
    </View>
  );
}
