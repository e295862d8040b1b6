import {
  useHasSyncFailed,
  useStoredValue,
} from '../../../context/MemberSessionContext';
import {useMembership} from '../../../context/MembershipContext';
import {ApiError} from '../../../services/api/ApiError';
import {getErrorMessage} from '../../../utils/errorMessages';
import type {PurchaseOutcome} from './purchaseFlow';

/** The props of an `InlineMessage`. */
interface Notice {
  variant: 'error' | 'info';
  message: string;
}

export interface PurchaseNotice {
  notice: Notice | undefined;
  /** True while a paid purchase has not reached the account. */
  isUnconfirmed: boolean;
}

const UNCONFIRMED_NOTICE: Notice = {
  variant: 'info',
  message:
    'Your purchase is safe. We haven’t been able to confirm it yet and will keep trying. There’s no need to pay again.',
};

const NOTICES_BY_OUTCOME: Partial<Record<PurchaseOutcome, Notice>> = {
  cancelled: {
    variant: 'info',
    message: 'Purchase cancelled. Nothing was charged.',
  },
  purchaseFailed: {
    variant: 'error',
    message:
      'Your app store couldn’t complete the purchase. Try again in a moment.',
  },
  restoreFailed: {
    variant: 'error',
    message:
      'We can’t reach your app store right now. Your membership hasn’t changed.',
  },
  noSubscription: {
    variant: 'info',
    message:
      'There’s no current subscription to restore on this app store account.',
  },
  storageFailed: {
    variant: 'error',
    message:
      'Your purchase is safe, but this phone is short of space. Free some up, then choose Restore purchases.',
  },
};

/**
 * Describes `outcome`, or else the stored receipt: a background sync can settle
 * a receipt after the action that submitted it, or after a restart.
 */
export function usePurchaseNotice(
  outcome: PurchaseOutcome | null,
): PurchaseNotice {
  const pendingReceipt = useStoredValue('pendingReceipt');
  const rejectedReceipt = useStoredValue('rejectedReceipt');
  const isSubscribed = useMembership().status === 'active';
  // A sync can fail after the receipt is answered, before it pulls `user`.
  const isUserStale = useHasSyncFailed() && outcome === 'unconfirmed';

  const isUnconfirmed =
    pendingReceipt !== null ||
    (isUserStale && !isSubscribed && !rejectedReceipt);

  function getNotice(): Notice | undefined {
    if (outcome && outcome in NOTICES_BY_OUTCOME) {
      return NOTICES_BY_OUTCOME[outcome];
    }
    if (rejectedReceipt && (outcome === 'rejected' || !isSubscribed)) {
      const error = new ApiError(rejectedReceipt.code, 'Receipt was rejected');
      return {variant: 'error', message: getErrorMessage(error)};
    }
    return isUnconfirmed ? UNCONFIRMED_NOTICE : undefined;
  }

  return {notice: getNotice(), isUnconfirmed};
}
