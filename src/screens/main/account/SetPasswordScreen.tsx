import {useState} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {InlineMessage} from '../../../components/InlineMessage';
import {StackScreen} from '../../../components/StackScreen';
import {showToast} from '../../../components/Toast';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useSessionManager} from '../../../context/SessionContext';
import type {MemberScreenProps} from '../../../navigation/types';
import {getErrorMessage} from '../../../utils/errorMessages';
import {useAsyncAction} from '../../../utils/useAsyncAction';
import {ResetCodeStep} from '../../auth/ResetCodeStep';

/** Gives an Apple account its first password, through a password reset. */
export function SetPasswordScreen({
  navigation,
  route,
}: MemberScreenProps<'SetPassword'>) {
  const {email} = route.params;
  const {authApi} = useSessionManager();
  const {syncEngine} = useMemberSession();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const {runAction, isPending, error} = useAsyncAction(async () => {
    await authApi.requestPasswordReset({email});
    setIsCodeSent(true);
  });

  function handlePasswordChanged() {
    showToast('Your password is set. Sign in with it now.');
    // A reset revokes every session, so this sync gets a 401 and opens Sign in.
    syncEngine.requestSync();
  }

  if (isCodeSent) {
    return (
      <ResetCodeStep
        email={email}
        onBack={navigation.goBack}
        onDone={handlePasswordChanged}
      />
    );
  }
  return (
    <StackScreen
      onBack={navigation.goBack}
      footer={
        <>
          <InlineMessage message={error && getErrorMessage(error)} />
          <Button title="Send code" isLoading={isPending} onPress={runAction} />
        </>
      }>
      <EmptyState
        illustration={<IconTile icon="key-outline" size="large" />}
        title="Set a password"
        message={`We’ll send a code to ${email}. Once you’ve chosen a password you’ll sign in again, with it or with Apple.`}
      />
    </StackScreen>
  );
}
