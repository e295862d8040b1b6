import {View} from 'react-native';
import {AdviceDisclaimer} from '../../components/AdviceDisclaimer';
import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {LandscapeScreen} from '../../components/LandscapeScreen';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useIsShortWindow} from '../../components/useIsShortWindow';
import {useSessionState} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import type {AuthScreenProps} from '../../navigation/types';

/** Leaves room for the deletion notice. */
const COMPACT_HEIGHT_RATIO = 0.28;

export function WelcomeScreen({navigation}: AuthScreenProps<'Welcome'>) {
  const {tw} = useTheme();
  const isShortWindow = useIsShortWindow();
  const sessionState = useSessionState();
  const isAccountDeleted =
    sessionState.status === 'signedOut' &&
    sessionState.reason === 'accountDeleted';

  return (
    <LandscapeScreen
      heightRatio={isAccountDeleted ? COMPACT_HEIGHT_RATIO : undefined}
      footer={
        <>
          <Button
            title="Create account"
            onPress={() => navigation.navigate('CreateAccount')}
          />
          <Button
            title="Sign in"
            variant="tinted"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }>
      {isAccountDeleted && (
        <InlineMessage
          variant="success"
          message="Your account has been deleted. All of its data will be erased within 30 days."
        />
      )}
      <Text variant={isShortWindow ? 'title' : 'display'}>
        Find your footing with money.
      </Text>
      <View style={tw`grow`}>
        <Text color="textSecondary">
          Start where you are, with a daily minute and one small weekly habit.
        </Text>
        <ListRow
          hasIconTile
          icon="bank-off-outline"
          title="Habits, not budgets"
          subtitle="No sums, and no link to your bank."
        />
        <View style={tw`-my-3`}>
          <ListRow
            hasIconTile
            icon="lock-outline"
            title="Private to you"
            subtitle="No feed, and no followers."
          />
        </View>
      </View>
      <AdviceDisclaimer />
    </LandscapeScreen>
  );
}
