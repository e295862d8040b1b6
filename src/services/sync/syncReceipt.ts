import {getAccessEndsAt, getAccessTime} from '../../domain/access';
import {hasErrorCode} from '../api/ApiError';
import type {MemberApi} from '../api/memberApi';
import type {StoreReceipt} from '../Billing';
import type {Services} from '../Services';
import type {RejectedReceipt} from '../storage/memberState';
import type {MemberStore} from '../storage/MemberStore';
import {findStoreEntitlement, grantsAccess} from './storeEntitlement';

/** Resolves to null when accepted. Rejects when the answer is not final. */
async function verifyReceipt(
  api: MemberApi,
  {platform, receipt}: StoreReceipt,
): Promise<RejectedReceipt | null> {
  try {
    await api.membership.verifyReceipt({platform, receipt});
    return null;
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'invalid_receipt',
        'receipt_in_use',
        'validation_failed',
      )
    ) {
      return {receipt, code: error.code};
    }
    throw error;
  }
}

/** Sends `pendingReceipt`, and keeps it until the server accepts or rejects it. */
export async function syncReceipt(
  store: MemberStore,
  api: MemberApi,
): Promise<void> {
  const sentReceipt = store.getState().pendingReceipt;
  if (sentReceipt === null) {
    return;
  }
  const rejectedReceipt = await verifyReceipt(api, sentReceipt);
  await store.updateState(({pendingReceipt}) => ({
    pendingReceipt: pendingReceipt === sentReceipt ? null : pendingReceipt,
    rejectedReceipt,
  }));
}

/** After access ends, stores the receipt of a renewal the server has not seen. */
export async function enqueueRenewalReceipt(
  store: MemberStore,
  {billing, clock}: Pick<Services, 'billing' | 'clock'>,
): Promise<void> {
  const {snapshot, pendingReceipt, rejectedReceipt} = store.getState();
  if (snapshot === null || pendingReceipt !== null) {
    return;
  }
  const accessTime = getAccessTime(clock.getTime(), snapshot.serverTime);
  if (accessTime < getAccessEndsAt(snapshot.user)) {
    return;
  }
  const entitlement = await findStoreEntitlement(billing);
  if (grantsAccess(entitlement, rejectedReceipt, accessTime)) {
    await store.updateState(() => ({pendingReceipt: entitlement}));
  }
}
