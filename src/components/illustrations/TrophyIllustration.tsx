import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

const SPARKLE_PATH = 'M0-12Q2-2 12 0Q2 2 0 12Q-2 2-12 0Q-2-2 0-12Z';

/** A decorative trophy on a tinted circle. */
export function TrophyIllustration({size = 200}: {size?: number}) {
  const {colors, artwork} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={100} fill={artwork.backdrop} />
        <Path
          d="M72 69H56v9c0 13 9 21 22 22M128 69h16v9c0 13-9 21-22 22"
          fill="none"
          stroke={artwork.trophyShade}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Rect
          x={93}
          y={116}
          width={14}
          height={22}
          fill={artwork.trophyShade}
        />
        <Path
          d="M74 56h52a4 4 0 0 1 4 4v31a30 30 0 0 1-60 0V60a4 4 0 0 1 4-4Z"
          fill={colors.highlight}
        />
        <Rect
          x={76}
          y={135}
          width={48}
          height={13}
          rx={6.5}
          fill={colors.highlight}
        />
        <Path
          d={SPARKLE_PATH}
          transform="translate(100 86) scale(1.15)"
          fill={artwork.star}
        />
        <Path
          d={SPARKLE_PATH}
          transform="translate(38 46)"
          fill={colors.primary}
          opacity={0.7}
        />
        <Path
          d={SPARKLE_PATH}
          transform="translate(166 140) scale(0.8)"
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}
