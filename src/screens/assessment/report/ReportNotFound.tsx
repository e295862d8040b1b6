import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {StackScreen} from '../../../components/StackScreen';

export function ReportNotFound({onBack}: {onBack(): void}) {
  return (
    <StackScreen surface="background" onBack={onBack}>
      <EmptyState
        illustration={<IconTile icon="file-search-outline" size="large" />}
        title="We can’t find this report"
        message="Any others are in Account, under Past reports."
      />
    </StackScreen>
  );
}
