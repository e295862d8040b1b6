import {View} from 'react-native';
import {InlineMessage} from '../../../components/InlineMessage';
import {OptionCard} from '../../../components/OptionCard';
import {Skeleton} from '../../../components/Skeleton';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import type {Product} from '../../../services/Billing';
import type {ProductSelection} from './useProducts';

const MONTHS_PER_YEAR = 12;

const PLAN_TITLES: Record<Product['period'], string> = {
  year: 'Yearly',
  month: 'Monthly',
};

function describeMonthlyCost(
  {period, price, currencyCode}: Product,
  region: string,
): string | undefined {
  if (period === 'month') {
    return undefined;
  }
  const monthlyCost = new Intl.NumberFormat(`en-${region}`, {
    style: 'currency',
    currency: currencyCode,
  }).format(price / MONTHS_PER_YEAR);
  return `${monthlyCost} a month`;
}

interface PlanPickerProps {
  selection: ProductSelection;
  isDisabled: boolean;
}

export function PlanPicker({selection, isDisabled}: PlanPickerProps) {
  const {tw} = useTheme();
  const {region} = useTime();

  if (selection.status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading prices"
        style={tw`gap-2.5`}>
        <Skeleton height={67} />
        <Skeleton height={58} />
      </View>
    );
  }
  if (selection.status === 'unavailable') {
    return (
      <InlineMessage
        icon="cloud-off-outline"
        message="We can’t reach your app store, so we can’t show prices right now."
        actionLabel="Retry"
        onAction={selection.loadProducts}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={tw`gap-2.5`}>
      {selection.products.map(product => (
        <OptionCard
          key={product.id}
          title={PLAN_TITLES[product.period]}
          subtitle={describeMonthlyCost(product, region)}
          value={`${product.localizedPrice} / ${product.period}`}
          isSelected={product === selection.selectedProduct}
          isDisabled={isDisabled}
          onPress={() => selection.selectProduct(product.id)}
        />
      ))}
    </View>
  );
}
