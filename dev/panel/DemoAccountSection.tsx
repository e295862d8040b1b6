import {useState} from 'react';
import {DEMO_PROFILES, type DemoProfile} from '../demoAccounts';
import type {DevEnvironment} from '../shell/DevEnvironment';
import {PanelButton, Section} from './controls';

export function DemoAccountSection({
  environment,
}: {
  environment: DevEnvironment;
}) {
  const [status, setStatus] = useState('Each press creates a new account.');

  const signIn = async (profile: DemoProfile) => {
    setStatus('Creating the account…');
    try {
      const {email, password} = await environment.signInToDemoAccount(profile);
      setStatus(`${email} · ${password}`);
    } catch (error) {
      setStatus(`Sign-in failed. ${String(error)}`);
    }
  };

  return (
    <Section title="Sign in to a demo account" caption={status}>
      {DEMO_PROFILES.map(({profile, label}) => (
        <PanelButton
          key={profile}
          label={label}
          onPress={() => signIn(profile)}
        />
      ))}
    </Section>
  );
}
