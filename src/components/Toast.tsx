import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useTheme} from '../context/ThemeContext';
import {Banner} from './Banner';
import type {IconName} from './Icon';

/** Clears the tab bar with the sync banner above it, or a pinned footer. */
const BOTTOM_OFFSET = 124;
const VISIBILITY_TIME_MS = 3000;

function ToastBanner({message, icon}: {message: string; icon: IconName}) {
  const {tw} = useTheme();
  return (
    <View pointerEvents="none" style={tw`content-column items-center px-4`}>
      <Banner message={message} icon={icon} style={tw`max-w-full`} />
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would find it.
const toastConfig: ToastConfig = {
  banner: ({isVisible, props}) => isVisible && <ToastBanner {...props} />,
};

/** Shows and announces a short confirmation. */
export function showToast(
  message: string,
  icon: IconName = 'check-circle-outline',
): void {
  Toast.show({type: 'banner', props: {message, icon}});
}

/** Renders the messages of `showToast`. Mounted once, by `UiProviders`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      visibilityTime={VISIBILITY_TIME_MS}
      type="banner"
    />
  );
}
