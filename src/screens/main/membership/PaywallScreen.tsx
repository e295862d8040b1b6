import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {LandscapeScreen} from '../../../components/LandscapeScreen';
import {StackScreen} from '../../../components/StackScreen';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {useMemberData} from '../../../context/MemberDataContext';
import type {MemberNavigation} from '../../../navigation/types';
import {MembershipOffer} from './MembershipOffer';
import {useProducts} from './useProducts';
import {usePurchase} from './usePurchase';

/** Replaces the content of a locked tab while the membership is expired. */
export function PaywallScreen() {
  const navigation = useNavigation<MemberNavigation>();
  const {user, latestAssessment} = useMemberData();
  const isShortWindow = useIsShortWindow();
  const selection = useProducts();
  const purchase = usePurchase();

  function getMessage(): string {
    if (purchase.isUnconfirmed) {
      return 'Everything opens again as soon as your purchase is confirmed.';
    }
    return user.entitlementEndsAt
      ? 'Your subscription has ended. Your progress is saved, just as you left it.'
      : 'Your free trial has ended and nothing was charged. Your progress is saved.';
  }

  const offer = (
    <MembershipOffer
      title={
        purchase.isUnconfirmed ? 'Nearly there' : 'Your path is still here'
      }
      message={getMessage()}
      selection={selection}
      purchase={purchase}>
      <Button
        title="See my wins"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Tabs', {screen: 'Wins'})}
      />
    </MembershipOffer>
  );

  if (isShortWindow) {
    return <StackScreen>{offer}</StackScreen>;
  }
  return (
    <LandscapeScreen
      stoneCount={latestAssessment?.stage ?? 1}
      heightRatio={0.27}>
      {offer}
    </LandscapeScreen>
  );
}
