import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useTheme} from '../../context/ThemeContext';

interface AssessmentHeadingProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function AssessmentHeading({
  illustration,
  title,
  message,
}: AssessmentHeadingProps) {
  const {tw} = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={tw`max-w-72 items-center gap-2 self-center`}>
      {illustration}
      <Text
        variant={isShortWindow ? 'heading' : 'title'}
        align="center"
        style={tw`mt-2`}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}
