import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {StackScreen} from '../../components/StackScreen';
import {useAnnouncement} from '../../components/useAnnouncement';

const TITLE = 'Your new password is saved';

export function ResetDoneStep({onSignIn}: {onSignIn(): void}) {
  useAnnouncement(TITLE);
  return (
    <StackScreen footer={<Button title="Sign in" onPress={onSignIn} />}>
      <EmptyState
        illustration={
          <IconTile icon="lock-check-outline" tone="success" size="large" />
        }
        title={TITLE}
        message="To keep your account private, we’ve signed it out on every device."
      />
    </StackScreen>
  );
}
