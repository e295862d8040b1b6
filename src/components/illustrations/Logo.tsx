import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {getStonePath, getStoneTransform, type StoneShape} from './stoneShapes';

const SIZE = 88;
const STONES: StoneShape[] = [
  {x: 100, y: 136, radiusX: 56, radiusY: 21, rotation: -1},
  {x: 97, y: 95, radiusX: 41, radiusY: 18, rotation: 5},
  {x: 103, y: 60, radiusX: 25, radiusY: 15, rotation: -7},
];

/** The app icon. */
export function Logo() {
  const {artwork} = useTheme();
  return (
    <View accessible role="img" aria-label="Footing">
      <Svg width={SIZE} height={SIZE} viewBox="0 0 200 200">
        <Rect width={200} height={200} rx={46} fill={artwork.logoBackground} />
        {STONES.map((shape, index) => (
          <Path
            key={index}
            d={getStonePath(shape)}
            transform={getStoneTransform(shape)}
            fill={artwork.logoStones[index]}
          />
        ))}
      </Svg>
    </View>
  );
}
