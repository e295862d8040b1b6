import {View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {StackScreen} from '../../components/StackScreen';
import {useTheme} from '../../context/ThemeContext';

export function LoadingScreen() {
  const {tw} = useTheme();
  return (
    <StackScreen surface="background">
      <View
        accessible
        role="progressbar"
        aria-label="Loading your account"
        style={tw`gap-3`}>
        <Skeleton height={14} width={140} />
        <Skeleton height={32} width={220} />
        <Skeleton height={260} />
        <Skeleton height={150} />
        <Skeleton height={74} />
      </View>
    </StackScreen>
  );
}
