import {
  findLessonToReread,
  findNextLesson,
  hasNewLessonThisWeek,
} from '../../src/domain/lessonSuggestions';
import type {AreaScore} from '../../src/types/api';
import {TIMEZONE} from '../support/factories';
import {
  ALL_LESSON_IDS,
  createFinishedEntries,
  createPath,
  UNLOCKED_LESSON_IDS,
} from '../support/pathFactories';

function createFinishedPath(lessonIds: string[]) {
  return createPath({pathEntries: createFinishedEntries(lessonIds)});
}

describe('findNextLesson', () => {
  test.each([
    ['the first open lesson', ['welcome', 'first-look'], 'avoidance'],
    [
      'the first locked lesson if none is open',
      UNLOCKED_LESSON_IDS,
      'one-home',
    ],
    ['undefined after the course', ALL_LESSON_IDS, undefined],
  ])('returns %s', (_name, finishedIds, expectedId) => {
    expect(findNextLesson(createFinishedPath(finishedIds))?.id).toBe(
      expectedId,
    );
  });
});

describe('hasNewLessonThisWeek', () => {
  test.each([
    ['2027-01-17', true],
    ['2027-01-18', false],
  ])('after an unlock on 12 January, %s gives %s', (today, expected) => {
    expect(hasNewLessonThisWeek(createPath(), today, TIMEZONE)).toBe(expected);
  });
});

describe('findLessonToReread', () => {
  const areaScores: AreaScore[] = [
    {area: 'saving', score: 10},
    {area: 'awareness', score: 20},
  ];

  test.each([
    ['a lesson of the weakest area', ALL_LESSON_IDS, 'name-it'],
    [
      'the next area if the weakest has none',
      UNLOCKED_LESSON_IDS,
      'first-look',
    ],
    ['groundwork if no area has one', ['welcome'], 'welcome'],
    ['nothing without a finished lesson', [], undefined],
  ])('selects %s', (_name, finishedIds, expectedId) => {
    const path = createFinishedPath(finishedIds);

    expect(findLessonToReread(path, areaScores, '2027-01-14')?.id).toBe(
      expectedId,
    );
  });

  test('selects another lesson each Monday', () => {
    const path = createFinishedPath(['first-look', 'one-home']);

    const lessonIds = ['2027-01-11', '2027-01-17', '2027-01-18'].map(
      today => findLessonToReread(path, areaScores, today)?.id,
    );

    expect(lessonIds).toEqual(['one-home', 'one-home', 'first-look']);
  });
});
