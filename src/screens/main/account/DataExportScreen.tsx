import {StackScreen} from '../../../components/StackScreen';

export function DataExportScreen() {
  return <StackScreen title="DataExport" />;
}
