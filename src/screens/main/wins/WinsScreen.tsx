import {useState} from 'react';
import {View} from 'react-native';
import {InlineMessage} from '../../../components/InlineMessage';
import {Screen} from '../../../components/Screen';
import {TabHeader} from '../../../components/TabHeader';
import {useMemberData} from '../../../context/MemberDataContext';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import {AddWinButton} from './AddWinButton';
import {DeleteWinDialog} from './DeleteWinDialog';
import type {WinAction} from './winActions';
import {listEditedWinIds} from './winDrafts';
import {WinList} from './WinList';
import {WinMenuSheet} from './WinMenuSheet';
import {WinSheet} from './WinSheet';

export function WinsScreen() {
  const {tw} = useTheme();
  const {wins} = useMemberData();
  const {store} = useMemberSession();
  const [action, setAction] = useState<WinAction | null>(null);
  const clearAction = () => setAction(null);

  const winId = action?.type === 'add' ? undefined : action?.winId;
  const win = winId ? wins.get(winId) : undefined;
  const orphanedDraftWinId = listEditedWinIds(store.listDraftKeys()).find(
    id => !wins.has(id),
  );

  return (
    <Screen>
      <View style={tw`content-column gap-2 px-4 pb-1`}>
        <TabHeader
          title="Wins"
          headerRight={wins.size > 0 && <AddWinButton />}
        />
        {orphanedDraftWinId && orphanedDraftWinId !== winId && (
          <InlineMessage
            variant="info"
            message="A win you were editing was deleted on another device."
            actionLabel="See what you wrote"
            onAction={() =>
              setAction({type: 'edit', winId: orphanedDraftWinId})
            }
          />
        )}
      </View>
      <WinList wins={wins} onAction={setAction} />
      {(action?.type === 'add' || action?.type === 'edit') && (
        <WinSheet winId={winId} onClose={clearAction} />
      )}
      {action?.type === 'menu' && win && (
        <WinMenuSheet win={win} onAction={setAction} onClose={clearAction} />
      )}
      {action?.type === 'delete' && win && (
        <DeleteWinDialog win={win} onClose={clearAction} />
      )}
    </Screen>
  );
}
