import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {ListRow} from '../../../components/ListRow';
import {StackScreen} from '../../../components/StackScreen';
import type {MemberScreenProps} from '../../../navigation/types';
import {useDataExport, type ExportStatus} from './useDataExport';

const NOTICES: Record<ExportStatus, ComponentProps<typeof InlineMessage>> = {
  idle: {},
  pending: {
    variant: 'info',
    icon: 'timer-sand',
    message: 'Preparing your copy. It won’t take long.',
  },
  ready: {
    variant: 'success',
    message: 'Your copy is ready to download.',
  },
  failed: {
    variant: 'error',
    message: 'We couldn’t prepare your copy. Your data is unchanged.',
  },
};

export function DataExportScreen({
  navigation,
}: MemberScreenProps<'DataExport'>) {
  const {id, status, errorMessage, isOpening, createExport, openExport} =
    useDataExport();
  const notice = errorMessage ? {message: errorMessage} : NOTICES[status];

  return (
    <StackScreen
      onBack={navigation.goBack}
      title="Download my data"
      subtitle="What you’ve put into Footing is yours. Take a copy whenever you like."
      footer={
        <>
          <InlineMessage {...notice} />
          {status === 'ready' && id ? (
            <Button
              title="Download ZIP file"
              icon="tray-arrow-down"
              isLoading={isOpening}
              onPress={() => openExport(id)}
            />
          ) : (
            <Button
              title={status === 'failed' ? 'Retry' : 'Prepare my copy'}
              isLoading={status === 'pending'}
              onPress={createExport}
            />
          )}
        </>
      }>
      <View>
        <ListRow
          icon="folder-zip-outline"
          hasIconTile
          title="Everything in one file"
          subtitle="Your check-ins and notes, habits, wins, lesson progress, answers and reports."
        />
        <ListRow
          icon="file-table-outline"
          hasIconTile
          title="Easy to open"
          subtitle="CSV files for a spreadsheet, and a JSON file for other apps."
        />
        <ListRow
          icon="shield-lock-outline"
          hasIconTile
          title="Keep it somewhere private"
          subtitle="The file has no password. Our copy of it expires after a day."
        />
      </View>
    </StackScreen>
  );
}
