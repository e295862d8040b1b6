import {useEffect} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Logo} from '../../components/illustrations/Logo';
import {StackScreen} from '../../components/StackScreen';
import {useAnnouncement} from '../../components/useAnnouncement';
import {SignOutButton} from '../main/account/SignOutButton';

const TITLE = 'Footing is locked';
const FAILURE_MESSAGE = 'That didn’t unlock it. Try again when you’re ready.';

/** Android's back button must not reach the covered screens and sheets. */
function handleBackPress(): boolean {
  BackHandler.exitApp();
  return true;
}

interface LockScreenProps {
  hasFailed: boolean;
  onUnlock(): void;
}

export function LockScreen({hasFailed, onUnlock}: LockScreenProps) {
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : TITLE);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, []);

  return (
    <StackScreen
      footer={
        <>
          <Button title="Unlock" icon="lock-open-outline" onPress={onUnlock} />
          <SignOutButton />
        </>
      }>
      <EmptyState
        illustration={<Logo />}
        title={TITLE}
        message={
          hasFailed ? FAILURE_MESSAGE : 'Unlock it as you unlock your phone.'
        }
      />
    </StackScreen>
  );
}
