import {useState} from 'react';
import {View} from 'react-native';
import {InlineMessage} from '../../../components/InlineMessage';
import {showErrorToast} from '../../../components/showErrorToast';
import {SwitchRow} from '../../../components/SwitchRow';
import {showToast} from '../../../components/Toast';
import {usePreferences} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';

export function AppLockRow() {
  const {tw} = useTheme();
  const {appLock} = useServices();
  const {preferences, updatePreferences} = usePreferences();
  const [hint, setHint] = useState<string | null>(null);

  /** Authenticates first, so that nobody enables a lock they cannot open. */
  async function enableLock() {
    if (!(await appLock.isAvailable())) {
      setHint(
        'To use the app lock, first set up a passcode, fingerprint or face unlock in your phone’s settings.',
      );
    } else if (await appLock.authenticateUser()) {
      await updatePreferences({isAppLockEnabled: true});
      showToast('Footing now locks when you leave it.', 'lock-outline');
    } else {
      setHint('Your phone didn’t confirm it’s you, so the lock is still off.');
    }
  }

  function handleChange(isOn: boolean) {
    setHint(null);
    const update = isOn
      ? enableLock()
      : updatePreferences({isAppLockEnabled: false});
    update.catch(showErrorToast);
  }

  return (
    <View style={hint !== null && tw`pb-3`}>
      <SwitchRow
        icon="fingerprint"
        title="App lock"
        isOn={preferences.isAppLockEnabled}
        onChange={handleChange}
      />
      <InlineMessage variant="info" message={hint} />
    </View>
  );
}
