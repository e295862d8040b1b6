import {StackScreen} from '../../components/StackScreen';

export function WelcomeScreen() {
  return <StackScreen title="Welcome" />;
}
