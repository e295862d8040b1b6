import type {Billing, ProductId, StoreReceipt} from '../../../services/Billing';
import type {MemberSession} from '../../../services/SessionManager';
import {StorageError} from '../../../services/storage/MemberStorage';

/**
 * - `unconfirmed`: the receipt is stored, and sync retries until it is answered.
 * - `rejected`: the server refused the receipt; `rejectedReceipt` has the code.
 */
export type PurchaseOutcome =
  | 'subscribed'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'noSubscription'
  | 'storageFailed'
  | 'unconfirmed'
  | 'rejected';

async function redeemReceipt(
  {store, syncEngine}: MemberSession,
  receipt: StoreReceipt,
): Promise<PurchaseOutcome> {
  const isSubscribed = () =>
    store.getState().snapshot?.user.entitlement === 'active';
  try {
    await syncEngine.submitReceipt(receipt);
    // The server also accepts the receipt of a subscription that has ended.
    return isSubscribed() ? 'subscribed' : 'noSubscription';
  } catch (error) {
    if (error instanceof StorageError) {
      return 'storageFailed';
    }
    const {pendingReceipt, rejectedReceipt} = store.getState();
    if (rejectedReceipt) {
      return 'rejected';
    }
    // A sync can fail after access was granted, while it downloads lessons.
    return !pendingReceipt && isSubscribed() ? 'subscribed' : 'unconfirmed';
  }
}

/** Never rejects: every failure is a `PurchaseOutcome`. */
export function purchaseSubscription(
  billing: Billing,
  session: MemberSession,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  return billing.purchase(productId, session.userId).then(
    receipt => (receipt ? redeemReceipt(session, receipt) : 'cancelled'),
    () => 'purchaseFailed',
  );
}

/** Never rejects: every failure is a `PurchaseOutcome`. */
export function restoreSubscription(
  billing: Billing,
  session: MemberSession,
): Promise<PurchaseOutcome> {
  return billing.restore().then(
    receipt => (receipt ? redeemReceipt(session, receipt) : 'noSubscription'),
    () => 'restoreFailed',
  );
}
