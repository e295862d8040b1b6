import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {Text} from '../../../components/Text';
import {useRefresh, useSyncStatus} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import type {Product} from '../../../services/Billing';
import type {Purchase} from './usePurchase';

interface PurchaseFooterProps extends PropsWithChildren {
  purchase: Purchase;
  product: Product | undefined;
}

/** Subscribe, its terms and Restore. `children` are placed beside Restore. */
export function PurchaseFooter({
  purchase,
  product,
  children,
}: PurchaseFooterProps) {
  const {tw} = useTheme();
  const {isSyncing} = useSyncStatus();
  const refreshData = useRefresh();

  return (
    <View style={tw`gap-2`}>
      <InlineMessage {...purchase.notice} />
      {/* Offering Subscribe for an unconfirmed purchase invites a second payment. */}
      {purchase.isUnconfirmed ? (
        <Button
          title="Check again"
          isLoading={isSyncing}
          onPress={refreshData}
        />
      ) : (
        <>
          {product && (
            <Text variant="footnote" color="textSecondary" align="center">
              Renews at {product.localizedPrice} a {product.period} until you
              cancel in your app store.
            </Text>
          )}
          <Button
            title="Subscribe"
            isDisabled={!product || purchase.pendingAction === 'restore'}
            isLoading={purchase.pendingAction === 'purchase'}
            onPress={() => product && purchase.purchaseProduct(product.id)}
          />
        </>
      )}
      <View style={tw`-mb-3 -mt-1 flex-row flex-wrap justify-center`}>
        <Button
          title="Restore purchases"
          variant="text"
          size="small"
          isLoading={purchase.pendingAction === 'restore'}
          onPress={purchase.restorePurchases}
        />
        {children}
      </View>
    </View>
  );
}
