import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../context/ThemeContext';

export function RetakeCard({onPress}: {onPress(): void}) {
  const {tw} = useTheme();
  return (
    <Card style={tw`py-1`}>
      <ListRow
        icon="chart-bar"
        hasIconTile
        title="See what has changed"
        subtitle="Your next assessment is open."
        onPress={onPress}
      />
    </Card>
  );
}
