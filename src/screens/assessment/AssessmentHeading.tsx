import {View} from 'react-native';
import {StageIllustration} from '../../components/illustrations/StageIllustration';
import {Text} from '../../components/Text';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useTheme} from '../../context/ThemeContext';

interface AssessmentHeadingProps {
  stage: number;
  title: string;
  message: string;
}

export function AssessmentHeading({
  stage,
  title,
  message,
}: AssessmentHeadingProps) {
  const {tw} = useTheme();
  const isShortWindow = useIsShortWindow();
  const diameter = isShortWindow ? 104 : 192;

  return (
    <View style={tw`items-center gap-2`}>
      <View
        style={[
          tw`mb-2 items-center justify-center rounded-full bg-accentTint pb-2`,
          {width: diameter, height: diameter},
        ]}>
        <StageIllustration stage={stage} size={diameter * 0.72} />
      </View>
      <Text variant="title" align="center" style={tw`max-w-72`}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={tw`max-w-72`}>
        {message}
      </Text>
    </View>
  );
}
