import {FOCUS_AREAS} from '../../../components/focusAreas';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useMemberData} from '../../../context/MemberDataContext';
import type {Report} from '../../../domain/reports';

/** Names the strongest and weakest areas, unless all scores are equal. */
export function AreaInsights({report}: {report: Report}) {
  const {path, latestAssessment} = useMemberData();
  const {assessmentId, focusArea, strongestArea} = report;

  if (!focusArea || !strongestArea) {
    return (
      <RowGroup>
        <ListRow
          accessible
          hasIconTile
          icon="equal"
          title="Your six areas are level"
          subtitle="Any of them is a good place to build."
        />
      </RowGroup>
    );
  }

  const affectsPath =
    assessmentId === latestAssessment?.id &&
    path.some(({area, status}) => area === focusArea && status === 'locked');
  return (
    <RowGroup>
      <ListRow
        accessible
        hasIconTile
        icon={FOCUS_AREAS[strongestArea].icon}
        title={`${FOCUS_AREAS[strongestArea].label} is a strength`}
        subtitle="Your top score, and one to build on."
      />
      <ListRow
        accessible
        hasIconTile
        tone="accent"
        icon={FOCUS_AREAS[focusArea].icon}
        title={`${FOCUS_AREAS[focusArea].label} is your focus`}
        subtitle={
          affectsPath
            ? 'Its lessons come sooner on your path.'
            : 'Small steps go furthest here.'
        }
      />
    </RowGroup>
  );
}
