import {useEffect} from 'react';
import {View} from 'react-native';
import {Landscape} from '../../../components/illustrations/Landscape';
import {StackScreen} from '../../../components/StackScreen';
import {Text} from '../../../components/Text';
import {useLayoutSize} from '../../../components/useLayoutSize';
import {useMemberData} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {getLocalDate} from '../../../domain/dates';
import type {MemberScreenProps} from '../../../navigation/types';
import {OfferDetails} from './OfferDetails';
import {PurchaseFooter} from './PurchaseFooter';
import {useProducts} from './useProducts';
import {usePurchase} from './usePurchase';

export function SubscribeScreen({navigation}: MemberScreenProps<'Subscribe'>) {
  const {tw} = useTheme();
  const {latestAssessment} = useMemberData();
  const {status, accessEndsAt} = useMembership();
  const {timezone} = useTime();
  const {formatDate} = useFormatters();
  const {width, height, onLayout} = useLayoutSize();
  const selection = useProducts();
  const purchase = usePurchase();

  useEffect(() => {
    if (status === 'active') {
      navigation.goBack();
    }
  }, [navigation, status]);

  return (
    <StackScreen
      onBack={navigation.goBack}
      contentStyle={tw`gap-3 pb-3 pt-0`}
      footer={
        <PurchaseFooter
          purchase={purchase}
          product={selection.selectedProduct}
        />
      }>
      <View
        onLayout={onLayout}
        style={tw`aspect-2/1 w-full overflow-hidden rounded-hero`}>
        <Landscape
          width={width}
          height={height}
          stoneCount={latestAssessment?.stage ?? 1}
        />
      </View>
      <View style={tw`gap-1 pt-1`}>
        <Text variant="heading">Keep your footing</Text>
        <Text color="textSecondary">
          {status === 'trial'
            ? `Your trial is free until ${formatDate(getLocalDate(accessEndsAt, timezone))}. If you subscribe now, billing starts today.`
            : 'Your progress is saved, and your lessons carry on from where they paused.'}
        </Text>
      </View>
      <OfferDetails selection={selection} purchase={purchase} />
    </StackScreen>
  );
}
