import type {Area, Assessment, Stage} from '../types/api';
import {getFocusArea, sortAssessments} from './assessments';
import type {Snapshot} from './snapshot';

export const MAX_SCORE = 100;
export const STAGE_COUNT = 6;

export interface ReportArea {
  area: Area;
  score: number;
  previousScore?: number;
}

/** An assessment as it is displayed, with every score rounded down. */
export interface Report {
  assessmentId: string;
  takenAt: string;
  stage: Pick<Stage, 'number' | 'title' | 'summary'>;
  total: number;
  /** Lowest score first. */
  areas: ReportArea[];
  /** Undefined when all areas have the same score. */
  focusArea?: Area;
  /** Undefined when all areas have the same score. */
  strongestArea?: Area;
  /** Undefined for the first assessment. */
  previous?: Pick<Assessment, 'takenAt' | 'stage' | 'total'>;
}

export interface ActivityCounts {
  checkInCount: number;
  lessonCount: number;
  habitCount: number;
}

function listReportAreas(
  assessment: Assessment,
  previous: Assessment | undefined,
): ReportArea[] {
  return assessment.areaScores.map(({area, score}) => {
    const previousArea = previous?.areaScores.find(item => item.area === area);
    return {
      area,
      score: Math.floor(score),
      previousScore: previousArea && Math.floor(previousArea.score),
    };
  });
}

/** An editor can delete a stage that a stored assessment still refers to. */
function getStage(stages: Stage[], number: number): Report['stage'] {
  const fallback = {number, title: `Stage ${number}`, summary: ''};
  return stages.find(stage => stage.number === number) ?? fallback;
}

function buildReport(
  assessment: Assessment,
  previous: Assessment | undefined,
  stages: Stage[],
): Report {
  const areas = listReportAreas(assessment, previous);
  const hasDistinctScores = new Set(areas.map(({score}) => score)).size > 1;
  return {
    assessmentId: assessment.id,
    takenAt: assessment.takenAt,
    stage: getStage(stages, assessment.stage),
    // Rounding up could display the threshold of a stage that was not reached.
    total: Math.floor(assessment.total),
    areas,
    focusArea: hasDistinctScores ? getFocusArea(assessment) : undefined,
    strongestArea: hasDistinctScores ? areas.at(-1)?.area : undefined,
    previous: previous && {
      takenAt: previous.takenAt,
      stage: previous.stage,
      total: Math.floor(previous.total),
    },
  };
}

/** Returns a report for each assessment, newest first. */
export function buildReports(
  assessments: Iterable<Assessment>,
  stages: Stage[],
): Report[] {
  return sortAssessments(assessments).map((assessment, index, sorted) =>
    buildReport(assessment, sorted[index + 1], stages),
  );
}

export function isStageUp({stage, previous}: Report): boolean {
  return previous !== undefined && stage.number > previous.stage;
}

export function isLowerResult({total, previous}: Report): boolean {
  return previous !== undefined && total < previous.total;
}

/** Counts activity after the instant `start`, up to and including `end`. */
export function countActivity(
  records: Pick<Snapshot, 'checkIns' | 'pathEntries' | 'weeklyHabits'>,
  start: string,
  end: string,
): ActivityCounts {
  const startTime = Date.parse(start);
  const endTime = Date.parse(end);

  function countRecords<Item>(
    items: ReadonlyMap<string, Item>,
    getInstant: (item: Item) => string | null,
  ): number {
    return [...items.values()]
      .map(getInstant)
      .filter(instant => instant !== null)
      .map(Date.parse)
      .filter(time => startTime < time && time <= endTime).length;
  }

  return {
    checkInCount: countRecords(records.checkIns, item => item.createdAt),
    lessonCount: countRecords(records.pathEntries, item => item.finishedAt),
    habitCount: countRecords(records.weeklyHabits, item => item.doneAt),
  };
}
