import type {Area, Section} from '../types/api';
import {getLocalDate, type LocalDate} from './dates';
import {getMonthIndex} from './months';
import type {PathLesson} from './path';
import type {Snapshot} from './snapshot';

export interface PathSection extends Section {
  /** In the member's personal order. */
  lessons: PathLesson[];
  isFinished: boolean;
  /** True when the section covers the member's weakest area. */
  isFocus: boolean;
  /** True when it has an open lesson or the next lesson to unlock. */
  isCurrent: boolean;
}

interface SectionInputs extends Pick<Snapshot, 'sectionProgress'> {
  sections: Section[];
  focusArea: Area | undefined;
}

export function countFinishedLessons(lessons: PathLesson[]): number {
  return lessons.filter(({status}) => status === 'finished').length;
}

/** Returns the sections that have lessons, in course order. */
export function groupPathBySection(
  path: PathLesson[],
  {sections, sectionProgress, focusArea}: SectionInputs,
): PathSection[] {
  const firstLockedLesson = path.find(({status}) => status === 'locked');
  return sections
    .map(section => {
      const lessons = path.filter(({sectionId}) => sectionId === section.id);
      return {
        ...section,
        lessons,
        isFinished: Boolean(sectionProgress.get(section.id)?.finishedAt),
        isFocus:
          !section.isGroundwork && lessons.some(({area}) => area === focusArea),
        isCurrent: lessons.some(
          lesson => lesson.status === 'open' || lesson === firstLockedLesson,
        ),
      };
    })
    .filter(({lessons}) => lessons.length > 0)
    .sort((left, right) => left.order - right.order);
}

export interface PathPeriod {
  /** The unlock date of the period's first lesson. */
  startDate: LocalDate;
  /** Counts unlock dates from 1, so weeks without access are not numbered. */
  firstWeekNumber: number;
  lastWeekNumber: number;
  lessons: PathLesson[];
}

/** Splits `path`, in order, into week 1 and then one period for each month. */
export function groupPathByPeriod(
  path: PathLesson[],
  timezone: string,
): PathPeriod[] {
  const periods: PathPeriod[] = [];
  const unlockDates = new Set<LocalDate>();

  for (const lesson of path) {
    const unlockDate = getLocalDate(lesson.unlockAt, timezone);
    const weekNumber = unlockDates.add(unlockDate).size;
    let period = periods.at(-1);
    if (
      !period ||
      (period.firstWeekNumber === 1 && weekNumber > 1) ||
      getMonthIndex(period.startDate) !== getMonthIndex(unlockDate)
    ) {
      period = {
        startDate: unlockDate,
        firstWeekNumber: weekNumber,
        lastWeekNumber: weekNumber,
        lessons: [],
      };
      periods.push(period);
    }
    period.lastWeekNumber = weekNumber;
    period.lessons.push(lesson);
  }
  return periods;
}
