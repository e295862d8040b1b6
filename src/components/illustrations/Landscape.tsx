import {useId} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {StageIllustration} from './StageIllustration';

const CANVAS = {width: 390, height: 360};
/** The stone stack's frame, in canvas units. */
const STACK_FRAME = {left: 55.5, bottom: 38.75, size: 153};

/** The smallest height-to-width ratio at which all six stones are visible. */
export const MIN_LANDSCAPE_HEIGHT_PER_WIDTH = 0.48;

const CLOUDS_PATH =
  'M36 96h16v-3a9 9 0 0 1 9-9h26a9 9 0 0 1 9 9v3h8a8 8 0 0 1 0 16H36a8 8 0 0 1 0-16ZM274.5 86h53a6.5 6.5 0 0 1 0 13h-53a6.5 6.5 0 0 1 0-13Z';
const GRASS_PATH =
  'M222 326q-2-14-10-20M224 326q0-16 3-25M226 326q4-11 12-15M42 332q-2-10-8-14M44 332q1-12 5-18';

const STARS = [
  {cx: 34, cy: 148, r: 1.1},
  {cx: 136, cy: 104, r: 1.2},
  {cx: 168, cy: 142, r: 0.9},
  {cx: 196, cy: 92, r: 1.6},
  {cx: 238, cy: 112, r: 1},
  {cx: 356, cy: 108, r: 1.4},
];

interface LandscapeProps {
  width: number;
  height: number;
  /** From 0 to 6. */
  stoneCount?: number;
}

/** Decorative hills at sunrise, or at dusk in the dark theme. Crops the sky to fit. */
export function Landscape({width, height, stoneCount = 6}: LandscapeProps) {
  const {tw, colors, artwork, isDark} = useTheme();
  const gradientId = useId();
  const scale = Math.max(width / CANVAS.width, height / CANVAS.height);
  const canvasLeft = (width - CANVAS.width * scale) / 2;
  const stackPosition = {
    left: canvasLeft + STACK_FRAME.left * scale,
    bottom: STACK_FRAME.bottom * scale,
  };

  return (
    <View aria-hidden style={[tw`overflow-hidden`, {width, height}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={artwork.skyTop} />
            <Stop offset={0.4} stopColor={artwork.skyMiddle} />
            <Stop offset={0.75} stopColor={artwork.skyHorizon} />
          </LinearGradient>
        </Defs>
        <Rect {...CANVAS} fill={`url(#${gradientId})`} />
        {isDark &&
          STARS.map(star => (
            <Circle key={star.cx} {...star} fill={artwork.star} />
          ))}
        <G
          transform={`translate(286 ${isDark ? 230 : 214})`}
          fill={colors.highlight}>
          <Circle r={104} opacity={0.12} />
          <Circle r={74} opacity={0.2} />
          <Circle r={46} />
        </G>
        <Path d={CLOUDS_PATH} fill={artwork.cloud} />
        <Path
          d="M0 232C60 196 120 204 190 232S330 240 390 214V360H0Z"
          fill={artwork.hillBack}
        />
        <Path
          d="M0 286C80 252 170 268 240 266S350 244 390 256V360H0Z"
          fill={artwork.hillMiddle}
        />
        <Path
          d="M0 312C70 286 170 284 250 306S360 322 390 314V360H0Z"
          fill={artwork.hillFront}
        />
        <Ellipse cx={132} cy={313} rx={70} ry={8} fill={artwork.stoneShadow} />
        <Path
          d={GRASS_PATH}
          fill="none"
          stroke={artwork.grass}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[tw`absolute`, stackPosition]}>
        <StageIllustration stage={stoneCount} size={STACK_FRAME.size * scale} />
      </View>
    </View>
  );
}
