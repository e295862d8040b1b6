import {useRef, useState} from 'react';
import {showToast} from '../../../components/Toast';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import type {ProductId} from '../../../services/Billing';
import {
  purchaseSubscription,
  restoreSubscription,
  type PurchaseOutcome,
} from './purchaseFlow';
import {usePurchaseNotice, type PurchaseNotice} from './usePurchaseNotice';

type StoreAction = 'purchase' | 'restore';

export interface Purchase extends PurchaseNotice {
  pendingAction: StoreAction | null;
  purchaseProduct(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
}

/** Runs one store action at a time, and describes its outcome. */
export function usePurchase(): Purchase {
  const {billing, haptics} = useServices();
  const session = useMemberSession();
  const [pendingAction, setPendingAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const {notice, isUnconfirmed} = usePurchaseNotice(outcome);
  // A second tap can arrive before the button renders as busy.
  const isRunningRef = useRef(false);

  async function runStoreAction(
    action: StoreAction,
    requestOutcome: () => Promise<PurchaseOutcome>,
  ) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setPendingAction(action);
    const nextOutcome = await requestOutcome();
    isRunningRef.current = false;
    setPendingAction(null);
    setOutcome(nextOutcome);
    if (nextOutcome === 'subscribed') {
      // The paywall has unmounted by now, so the confirmation is a toast.
      haptics.playFeedback('success');
      showToast('Thank you. Your membership is active.');
    }
  }

  return {
    pendingAction,
    notice: pendingAction ? undefined : notice,
    isUnconfirmed: isUnconfirmed && !pendingAction,
    purchaseProduct: productId =>
      runStoreAction('purchase', () =>
        purchaseSubscription(billing, session, productId),
      ),
    restorePurchases: () =>
      runStoreAction('restore', () => restoreSubscription(billing, session)),
  };
}
