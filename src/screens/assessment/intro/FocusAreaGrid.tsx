import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {FOCUS_AREAS} from '../../../components/focusAreas';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';

export function FocusAreaGrid() {
  const {tw} = useTheme();
  const widthClass = useIsLargeText() ? 'w-full' : 'w-2/5';
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {Object.values(FOCUS_AREAS).map(({label, icon}) => (
        <Card
          key={label}
          variant="inset"
          style={tw`min-h-12 grow flex-row items-center gap-2 pr-1 ${widthClass}`}>
          <Icon name={icon} size={22} color="primary" />
          <Text variant="bodyStrong" style={tw`shrink`}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
