import {resolveWithinTimeout} from '../../utils/resolveWithinTimeout';
import type {Billing, StoreEntitlement} from '../Billing';
import type {RejectedReceipt} from '../storage/memberState';

const STORE_TIMEOUT_MS = 3_000;

/**
 * Returns the store's current paid period. A store failure or timeout returns
 * null, which leaves the decision to the server's access dates.
 */
export function findStoreEntitlement(
  billing: Billing,
): Promise<StoreEntitlement | null> {
  return resolveWithinTimeout(billing.currentEntitlement(), STORE_TIMEOUT_MS);
}

/** False for a receipt that the server rejected, such as another account's. */
export function grantsAccess(
  entitlement: StoreEntitlement | null,
  rejectedReceipt: RejectedReceipt | null,
  accessTime: number,
): entitlement is StoreEntitlement {
  return (
    entitlement !== null &&
    entitlement.receipt !== rejectedReceipt?.receipt &&
    Date.parse(entitlement.expiresAt) > accessTime
  );
}
