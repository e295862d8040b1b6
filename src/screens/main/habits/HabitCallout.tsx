import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';

/** A lesson's habit text on the accent colour. */
export function HabitCallout({label, text}: {label?: string; text: string}) {
  const {tw} = useTheme();
  return (
    <Card variant="accent" style={tw`flex-row items-center gap-3 py-3.5`}>
      <Icon name="target" color="accent" />
      <View style={tw`flex-1 gap-0.5`}>
        {label ? (
          <Text role="heading" variant="label" color="accent">
            {label}
          </Text>
        ) : null}
        <Text>{text}</Text>
      </View>
    </Card>
  );
}
