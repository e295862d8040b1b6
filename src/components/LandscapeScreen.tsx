import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {MAX_CONTENT_WIDTH} from '../theme/tokens';
import {
  Landscape,
  MIN_LANDSCAPE_HEIGHT_PER_WIDTH,
} from './illustrations/Landscape';
import {Screen} from './Screen';
import {ScreenBody} from './ScreenBody';
import {useIsShortWindow} from './useIsShortWindow';

const SHORT_WINDOW_SCALE = 0.8;

interface LandscapeScreenProps extends PropsWithChildren {
  stoneCount?: number;
  /** The artwork's share of the window height, from 0 to 1. */
  heightRatio?: number;
  footer?: ReactNode;
}

/** A screen whose content scrolls below the full-bleed landscape. */
export function LandscapeScreen({
  stoneCount,
  heightRatio = 0.38,
  footer,
  children,
}: LandscapeScreenProps) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [isArtworkOffscreen, setIsArtworkOffscreen] = useState(false);

  const width = Math.min(windowSize.width, MAX_CONTENT_WIDTH);
  const minHeight = insets.top + width * MIN_LANDSCAPE_HEIGHT_PER_WIDTH;
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;
  const preferredHeight = windowSize.height * heightRatio * scale;
  const height = Math.round(Math.max(minHeight, preferredHeight));

  return (
    <Screen surface="card" isFullBleed>
      <ScreenBody
        footer={footer}
        onScroll={({nativeEvent}) =>
          setIsArtworkOffscreen(
            nativeEvent.contentOffset.y > height - insets.top,
          )
        }>
        <View
          style={tw.style(
            'self-center overflow-hidden',
            width < windowSize.width && 'rounded-b-sheet',
          )}>
          <Landscape width={width} height={height} stoneCount={stoneCount} />
        </View>
        <View style={tw`content-column grow gap-3 px-6 pb-3 pt-5`}>
          {children}
        </View>
      </ScreenBody>
      {isArtworkOffscreen && (
        <View
          style={[tw`absolute inset-x-0 top-0 bg-card`, {height: insets.top}]}
        />
      )}
    </Screen>
  );
}
