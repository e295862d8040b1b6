import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {OptionCard} from '../../../components/OptionCard';
import {Sheet} from '../../../components/Sheet';
import {showErrorToast} from '../../../components/showErrorToast';
import {useTheme, type Appearance} from '../../../context/ThemeContext';

const OPTIONS: {value: Appearance; title: string; subtitle?: string}[] = [
  {value: 'system', title: 'System', subtitle: 'Follows your phone'},
  {value: 'light', title: 'Light'},
  {value: 'dark', title: 'Dark'},
];

export function AppearanceRow() {
  const {tw, appearance, setAppearance} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        value={OPTIONS.find(({value}) => value === appearance)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title="Appearance">
        <View role="radiogroup" aria-label="Appearance" style={tw`gap-2.5`}>
          {OPTIONS.map(({value, title, subtitle}) => (
            <OptionCard
              key={value}
              title={title}
              subtitle={subtitle}
              isSelected={value === appearance}
              onPress={() => setAppearance(value).catch(showErrorToast)}
            />
          ))}
        </View>
        <Button title="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
