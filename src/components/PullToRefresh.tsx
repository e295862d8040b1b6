import {useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  onRefresh(): Promise<unknown>;
}

/** A list's `refreshControl`, which spins until `onRefresh` settles. */
export function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // On Android, ScrollView passes itself and its style through these props.
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
