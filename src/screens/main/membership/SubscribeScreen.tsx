import {useEffect} from 'react';
import {View} from 'react-native';
import {Landscape} from '../../../components/illustrations/Landscape';
import {StackScreen} from '../../../components/StackScreen';
import {useIsShortWindow} from '../../../components/useIsShortWindow';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {useMemberData} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import type {MemberScreenProps} from '../../../navigation/types';
import {MembershipOffer} from './MembershipOffer';
import {useProducts} from './useProducts';
import {usePurchase} from './usePurchase';

export function SubscribeScreen({navigation}: MemberScreenProps<'Subscribe'>) {
  const {tw} = useTheme();
  const {latestAssessment} = useMemberData();
  const {status, accessEndsAt} = useMembership();
  const {formatInstantDate} = useFormatters();
  const {width, height, onLayout} = useLayoutSize();
  const isShortWindow = useIsShortWindow();
  const selection = useProducts();
  const purchase = usePurchase();
  const endDate = formatInstantDate(accessEndsAt);

  useEffect(() => {
    if (status === 'active') {
      navigation.goBack();
    }
  }, [navigation, status]);

  return (
    <StackScreen onBack={navigation.goBack} contentStyle={tw`py-0`}>
      {!isShortWindow && (
        <View
          onLayout={onLayout}
          style={tw`aspect-2/1 w-full overflow-hidden rounded-hero`}>
          <Landscape
            width={width}
            height={height}
            stoneCount={latestAssessment?.stage ?? 1}
          />
        </View>
      )}
      <MembershipOffer
        title="Choose a plan"
        message={
          status === 'trial'
            ? `Your trial is free until ${endDate}. If you subscribe now, billing starts today.`
            : 'Your progress is saved, and your lessons carry on from where they paused.'
        }
        selection={selection}
        purchase={purchase}
      />
    </StackScreen>
  );
}
