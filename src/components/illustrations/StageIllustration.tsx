import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {useAnimatedProgress} from '../useAnimatedProgress';
import {
  getStoneHighlightPath,
  getStonePath,
  getStoneTransform,
  type StoneShape,
} from './stoneShapes';

const VIEW_BOX = '10 25 180 180';
const STAGGER_MS = 90;
/** The distance that a stone falls, as a fraction of the illustration's size. */
const FALL_RATIO = 0.14;

const STONES: StoneShape[] = [
  {x: 100, y: 178, radiusX: 74, radiusY: 20, rotation: -1},
  {x: 97, y: 144, radiusX: 60, radiusY: 17, rotation: 3},
  {x: 103, y: 114, radiusX: 49, radiusY: 15, rotation: -4},
  {x: 98, y: 88, radiusX: 39, radiusY: 13, rotation: 4},
  {x: 102, y: 65, radiusX: 29, radiusY: 11.5, rotation: -5},
  {x: 99, y: 45, radiusX: 19, radiusY: 10, rotation: 6},
];

interface AnimatedStoneProps {
  shape: StoneShape;
  fill?: string;
  size: number;
  delayMs: number;
}

function AnimatedStone({shape, fill, size, delayMs}: AnimatedStoneProps) {
  const {artwork} = useTheme();
  const progress = useAnimatedProgress(1, {delayMs, durationMs: 400});
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * size * FALL_RATIO}],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G transform={getStoneTransform(shape)}>
          <Path d={getStonePath(shape)} fill={fill} />
          <Path
            d={getStoneHighlightPath(shape)}
            fill="none"
            stroke={artwork.stoneHighlight}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </Animated.View>
  );
}

interface StageIllustrationProps {
  /** The number of filled stones, from 0 to 6. The rest are outlines. */
  stage: number;
  size?: number;
  /** Selects the light stones used on a hero card. */
  isOnHero?: boolean;
}

/** A decorative stack of stones, which animate into position on mount. */
export function StageIllustration({
  stage,
  size = 120,
  isOnHero = false,
}: StageIllustrationProps) {
  const {artwork} = useTheme();
  const fills = isOnHero ? artwork.heroStones : artwork.stones;
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {STONES.slice(stage).map(shape => (
          <Path
            key={shape.y}
            d={getStonePath(shape)}
            transform={getStoneTransform(shape)}
            fill="none"
            stroke={artwork.stoneOutline}
            strokeWidth={1.8}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {STONES.slice(0, stage).map((shape, index) => (
        <AnimatedStone
          key={shape.y}
          shape={shape}
          fill={fills[index]}
          size={size}
          delayMs={index * STAGGER_MS}
        />
      ))}
    </View>
  );
}
