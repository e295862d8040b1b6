import {Divider} from '@rneui/themed';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import type {Win} from '../../../types/api';
import type {WinActionHandler} from './winActions';

interface WinMenuSheetProps {
  win: Win;
  onAction: WinActionHandler;
  onClose(): void;
}

export function WinMenuSheet({win, onAction, onClose}: WinMenuSheetProps) {
  const {tw} = useTheme();
  const {formatFullDate} = useFormatters();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Your win"
      subtitle={formatFullDate(win.date)}>
      <Card variant="inset" style={tw`px-4 py-3.5`}>
        <Text variant="bodyMedium" numberOfLines={4}>
          {win.text}
        </Text>
      </Card>
      <View>
        <ListRow
          title="Edit win"
          icon="pencil-outline"
          trailing={null}
          onPress={() => onAction({type: 'edit', winId: win.id})}
        />
        <Divider />
        <ListRow
          title="Delete win"
          icon="trash-can-outline"
          tone="danger"
          trailing={null}
          onPress={() => onAction({type: 'delete', winId: win.id})}
        />
      </View>
    </Sheet>
  );
}
