import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {LegalLinks} from '../../../components/LegalLinks';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {BenefitList} from './BenefitList';
import {PlanPicker} from './PlanPicker';
import {PurchaseButton} from './PurchaseButton';
import type {ProductSelection} from './useProducts';
import type {Purchase} from './usePurchase';

interface MembershipOfferProps extends PropsWithChildren {
  title: string;
  message: string;
  selection: ProductSelection;
  purchase: Purchase;
}

/** The plans, store actions and terms. `children` are placed beside Restore. */
export function MembershipOffer({
  title,
  message,
  selection,
  purchase,
  children,
}: MembershipOfferProps) {
  const {tw} = useTheme();
  // An unconfirmed purchase can be for a plan other than the selected one.
  const product = purchase.isUnconfirmed
    ? undefined
    : selection.selectedProduct;

  return (
    // The links' touch targets replace the screen's bottom padding.
    <View style={tw`-mb-7 grow gap-3.5`}>
      <View style={tw`gap-1`}>
        <Text variant="heading">{title}</Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      <BenefitList />
      {!purchase.isUnconfirmed && (
        <PlanPicker
          selection={selection}
          isDisabled={purchase.pendingAction !== null}
        />
      )}
      {/* Not a pinned footer: Subscribe must never be visible before the prices. */}
      <View style={tw`mt-auto`}>
        <View style={tw`gap-3`}>
          <InlineMessage {...purchase.notice} />
          <PurchaseButton purchase={purchase} product={product} />
        </View>
        <View style={tw`-mx-3 mt-1 flex-row flex-wrap justify-center`}>
          <Button
            title="Restore purchases"
            variant="text"
            size="small"
            isLoading={purchase.pendingAction === 'restore'}
            onPress={purchase.restorePurchases}
          />
          {children}
        </View>
        <Text
          variant="footnote"
          color="textSecondary"
          align="center"
          style={tw`-mb-2`}>
          {product
            ? `Renews at ${product.localizedPrice} a ${product.period}`
            : 'Renews automatically'}{' '}
          until you cancel in your app store.
        </Text>
        <LegalLinks isSubtle />
      </View>
    </View>
  );
}
