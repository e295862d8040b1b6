import {View} from 'react-native';
import {StageIllustration} from '../../components/illustrations/StageIllustration';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useTheme} from '../../context/ThemeContext';

const ILLUSTRATION_RATIO = 0.72;

export function FramedStageIllustration({stage}: {stage: number}) {
  const {tw, artwork} = useTheme();
  const diameter = useIsShortWindow() ? 104 : 192;
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full pb-2`,
        {width: diameter, height: diameter, backgroundColor: artwork.backdrop},
      ]}>
      <StageIllustration stage={stage} size={diameter * ILLUSTRATION_RATIO} />
    </View>
  );
}
