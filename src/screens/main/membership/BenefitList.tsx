import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';

const BENEFITS = [
  'A lesson and a habit each week',
  'Daily check-ins and streaks',
  'A new report every 90 days',
];

export function BenefitList() {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1`}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={tw`flex-row gap-2`}>
          <Icon isInline name="check" size={20} color="success" />
          <Text style={tw`flex-1`}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
