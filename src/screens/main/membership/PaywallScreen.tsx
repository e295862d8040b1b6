import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {LandscapeScreen} from '../../../components/LandscapeScreen';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import type {MemberNavigation} from '../../../navigation/types';
import {OfferDetails} from './OfferDetails';
import {PurchaseFooter} from './PurchaseFooter';
import {useProducts} from './useProducts';
import {usePurchase} from './usePurchase';

/** Replaces the content of a locked tab while the membership is expired. */
export function PaywallScreen() {
  const {tw} = useTheme();
  const navigation = useNavigation<MemberNavigation>();
  const {user, latestAssessment} = useMemberData();
  const selection = useProducts();
  const purchase = usePurchase();

  return (
    <LandscapeScreen
      stoneCount={latestAssessment?.stage ?? 1}
      heightRatio={0.24}
      footer={
        <PurchaseFooter purchase={purchase} product={selection.selectedProduct}>
          <Button
            title="See my wins"
            variant="text"
            size="small"
            onPress={() => navigation.navigate('Tabs', {screen: 'Wins'})}
          />
        </PurchaseFooter>
      }>
      <View style={tw`gap-1`}>
        <Text variant="heading">Carry on when you’re ready</Text>
        <Text color="textSecondary">
          {user.entitlementEndsAt
            ? 'Your subscription has ended. Your progress is saved.'
            : 'Your free trial has ended and nothing was charged. Your progress is saved.'}
        </Text>
      </View>
      <OfferDetails selection={selection} purchase={purchase} />
    </LandscapeScreen>
  );
}
