import moment from 'moment-timezone';
import type {Area, Assessment} from '../types/api';

export const RETAKE_INTERVAL_DAYS = 90;

/** Returns `assessments` newest first. */
export function sortAssessments(
  assessments: Iterable<Assessment>,
): Assessment[] {
  return [...assessments].sort(
    (left, right) => Date.parse(right.takenAt) - Date.parse(left.takenAt),
  );
}

/** Returns the weakest area. The server sorts `areaScores` ascending. */
export function getFocusArea(
  assessment: Assessment | undefined,
): Area | undefined {
  return assessment?.areaScores[0]?.area;
}

export function getRetakeAvailableAt({takenAt}: Assessment): number {
  return moment.utc(takenAt).add(RETAKE_INTERVAL_DAYS, 'days').valueOf();
}
