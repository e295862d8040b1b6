import {useMemberData} from '../../../context/MemberDataContext';
import {useFormatters} from '../../../context/TimeContext';
import type {PathLesson} from '../../../domain/path';

/** Formats a lesson's status, such as "Opens 21 January". */
export function useLessonStatusFormatter(): (lesson: PathLesson) => string {
  const {accessTime} = useMemberData();
  const {formatInstantDate} = useFormatters();

  return ({status, finishedAt, unlockAt, readingMinutes}) => {
    if (finishedAt) {
      return `Finished ${formatInstantDate(finishedAt)}`;
    }
    if (status === 'open') {
      return `Ready to read · ${readingMinutes}\u00A0min`;
    }
    // The store has granted access that the server has not yet verified.
    if (Date.parse(unlockAt) <= accessTime) {
      return 'Opens after your membership is confirmed';
    }
    return `Opens ${formatInstantDate(unlockAt)}`;
  };
}
