import {useEffect} from 'react';
import {BackHandler, Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {LandscapeScreen} from '../../components/LandscapeScreen';
import {useAnnouncement} from '../../components/useAnnouncement';
import {SignOutButton} from '../main/account/SignOutButton';

const TITLE = 'Footing is locked';
const FAILURE_MESSAGE = 'That didn’t unlock it. Try again.';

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
    <LandscapeScreen
      heightRatio={0.46}
      footer={
        <>
          <Button title="Unlock" onPress={onUnlock} />
          <SignOutButton />
        </>
      }>
      <EmptyState
        illustration={<IconTile icon="lock-outline" />}
        title={TITLE}
        message={hasFailed ? FAILURE_MESSAGE : 'Unlock it like your phone.'}
      />
    </LandscapeScreen>
  );
}
