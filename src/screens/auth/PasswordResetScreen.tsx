import {useState} from 'react';
import type {AuthScreenProps} from '../../navigation/types';
import {useBackOverride} from '../../navigation/useBackOverride';
import {ResetCodeStep} from './ResetCodeStep';
import {ResetDoneStep} from './ResetDoneStep';
import {ResetRequestStep} from './ResetRequestStep';

export function PasswordResetScreen({
  navigation,
  route,
}: AuthScreenProps<'PasswordReset'>) {
  const [step, setStep] = useState<'request' | 'code' | 'done'>('request');
  const [email, setEmail] = useState(route.params?.email ?? '');
  useBackOverride(step === 'code', () => setStep('request'));

  function handleCodeRequested(recipient: string) {
    setEmail(recipient);
    setStep('code');
  }

  /** Mounts a new Sign in screen, without the old password or its error. */
  function openSignIn() {
    navigation.reset({
      index: 1,
      routes: [{name: 'Welcome'}, {name: 'SignIn', params: {email}}],
    });
  }

  switch (step) {
    case 'request':
      return (
        <ResetRequestStep
          initialEmail={email}
          onBack={navigation.goBack}
          onCodeRequested={handleCodeRequested}
        />
      );
    case 'code':
      return (
        <ResetCodeStep
          email={email}
          onBack={navigation.goBack}
          onDone={() => setStep('done')}
        />
      );
    case 'done':
      return <ResetDoneStep onSignIn={openSignIn} />;
  }
}
