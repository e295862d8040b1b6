import {useState} from 'react';
import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {useSessionManager} from '../../context/SessionContext';
import {getErrorMessage} from '../../utils/errorMessages';
import {useAsyncAction} from '../../utils/useAsyncAction';

/** Reports its result inline, because the keyboard would cover a toast. */
export function ResendCodeButton({email}: {email: string}) {
  const {authApi} = useSessionManager();
  const [isSent, setIsSent] = useState(false);
  const {runAction, isPending, error} = useAsyncAction(async () => {
    setIsSent(false);
    await authApi.requestPasswordReset({email});
    setIsSent(true);
  });

  return (
    <>
      <InlineMessage message={error && getErrorMessage(error)} />
      {isSent && (
        <InlineMessage
          variant="success"
          message="A new code is on its way, and replaces the last one. It may land in your junk folder."
        />
      )}
      <Button
        title="Send a new code"
        variant="text"
        size="small"
        isLoading={isPending}
        onPress={runAction}
      />
    </>
  );
}
