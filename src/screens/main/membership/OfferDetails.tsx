import {View} from 'react-native';
import {LegalLinks} from '../../../components/LegalLinks';
import {useTheme} from '../../../context/ThemeContext';
import {BenefitList} from './BenefitList';
import {PlanPicker} from './PlanPicker';
import type {ProductSelection} from './useProducts';
import type {Purchase} from './usePurchase';

interface OfferDetailsProps {
  selection: ProductSelection;
  purchase: Purchase;
}

/** What a membership includes, its plans and its legal terms. */
export function OfferDetails({selection, purchase}: OfferDetailsProps) {
  const {tw} = useTheme();
  return (
    <>
      <BenefitList />
      <View style={tw`-mb-3`}>
        {!purchase.isUnconfirmed && (
          <PlanPicker
            selection={selection}
            isDisabled={purchase.pendingAction !== null}
          />
        )}
        <LegalLinks />
      </View>
    </>
  );
}
