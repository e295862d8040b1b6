import {StackScreen} from '../../components/StackScreen';

export function ReportScreen() {
  return <StackScreen title="Report" />;
}
