import {useMemberData} from '../../../context/MemberDataContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {getLocalDate} from '../../../domain/dates';
import type {PathLesson} from '../../../domain/path';

/** Formats a lesson's status, such as "Opens 21 January". */
export function useLessonStatusFormatter(): (lesson: PathLesson) => string {
  const {accessTime} = useMemberData();
  const {timezone} = useTime();
  const {formatDate} = useFormatters();

  return ({status, finishedAt, unlockAt, readingMinutes}) => {
    if (finishedAt) {
      return `Finished ${formatDate(getLocalDate(finishedAt, timezone))}`;
    }
    if (status === 'open') {
      return `Ready to read · ${readingMinutes}\u00A0min`;
    }
    // The store has granted access that the server has not yet verified.
    if (Date.parse(unlockAt) <= accessTime) {
      return 'Opens after your membership is confirmed';
    }
    return `Opens ${formatDate(getLocalDate(unlockAt, timezone))}`;
  };
}
