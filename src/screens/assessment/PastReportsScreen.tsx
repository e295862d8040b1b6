import {StackScreen} from '../../components/StackScreen';

export function PastReportsScreen() {
  return <StackScreen title="PastReports" />;
}
