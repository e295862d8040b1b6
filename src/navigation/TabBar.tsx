import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {Platform, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Icon, type IconName} from '../components/Icon';
import {useIsSheetVisible} from '../components/SheetVisibility';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../context/ThemeContext';
import type {TabParams} from './types';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'weather-sunset',
  Calendar: 'calendar-month-outline',
  Path: 'map-marker-path',
  Wins: 'trophy-outline',
  Account: 'account-circle-outline',
};

/** The largest scale at which five labels fit a 320-point screen. */
const MAX_LABEL_SCALE = 1.25;

interface TabProps {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  /** Such as "2 of 5". */
  positionText: string;
  isSelected: boolean;
}

const Tab = memo(({route, navigation, positionText, isSelected}: TabProps) => {
  const {tw} = useTheme();
  const name = route.name as keyof TabParams;
  const color = isSelected ? 'primary' : 'textSecondary';
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, {duration: 180}),
    transform: [{scaleX: withTiming(isSelected ? 1 : 0.6, {duration: 180})}],
  }));

  function selectTab() {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      // iOS has no trait for the `tab` role, so VoiceOver would not speak it.
      aria-valuetext={Platform.select({ios: `tab, ${positionText}`})}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={selectTab}
      style={tw`flex-1 items-center gap-0.5 pt-2`}>
      <View style={tw`h-7.5 w-14 items-center justify-center`}>
        <Animated.View
          style={[tw`absolute inset-0 rounded-full bg-primaryTint`, pillStyle]}
        />
        <Icon name={TAB_ICONS[name]} color={color} />
      </View>
      <Text variant="tag" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {name}
      </Text>
    </Touchable>
  );
});

/** The `tabBar` of the bottom tab navigator. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {tw} = useTheme();
  const isSheetVisible = useIsSheetVisible();

  return (
    <View
      aria-hidden={isSheetVisible}
      style={[
        tw`border-t border-border bg-card`,
        {paddingBottom: Math.max(insets.bottom, 8)},
      ]}>
      <View role="tablist" style={tw`content-column flex-row px-1`}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            route={route}
            navigation={navigation}
            positionText={`${index + 1} of ${state.routes.length}`}
            isSelected={index === state.index}
          />
        ))}
      </View>
    </View>
  );
}
