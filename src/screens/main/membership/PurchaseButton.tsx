import {Button} from '../../../components/Button';
import {useRefresh, useSyncStatus} from '../../../context/MemberSessionContext';
import type {Product} from '../../../services/Billing';
import type {Purchase} from './usePurchase';

interface PurchaseButtonProps {
  purchase: Purchase;
  product: Product | undefined;
}

/** Retries an unconfirmed purchase instead of offering a second payment. */
export function PurchaseButton({purchase, product}: PurchaseButtonProps) {
  const {isSyncing} = useSyncStatus();
  const refreshData = useRefresh();

  if (purchase.isUnconfirmed) {
    return (
      <Button title="Check again" isLoading={isSyncing} onPress={refreshData} />
    );
  }
  return (
    <Button
      title="Subscribe"
      isDisabled={!product || purchase.pendingAction === 'restore'}
      isLoading={purchase.pendingAction === 'purchase'}
      onPress={() => product && purchase.purchaseProduct(product.id)}
    />
  );
}
