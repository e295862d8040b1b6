import {
  groupPathByPeriod,
  groupPathBySection,
} from '../../src/domain/pathGroups';
import type {Changes} from '../../src/types/api';
import {createContent} from '../support/content';
import {
  createPathEntries,
  createSnapshot,
  NOW,
  TIMEZONE,
  USER_ID,
} from '../support/factories';
import {
  createFinishedEntries,
  createPath,
  UNLOCKED_LESSON_IDS,
} from '../support/pathFactories';

function listIds(items: {id: string}[]) {
  return items.map(({id}) => id);
}

describe('groupPathBySection', () => {
  function createSections(records: Partial<Changes> = {}) {
    return groupPathBySection(createPath(records), {
      sections: createContent().sections.reverse(),
      sectionProgress: createSnapshot(records).sectionProgress,
      focusArea: 'saving',
    });
  }

  test('sorts sections in course order', () => {
    expect(listIds(createSections())).toEqual(['start', 'awareness', 'saving']);
  });

  test('keeps the personal order within a section', () => {
    const pathEntries = createPathEntries({'first-look': {position: 9}});

    expect(listIds(createSections({pathEntries})[1].lessons)).toEqual([
      'one-home',
      'first-look',
    ]);
  });

  test('flags the section of the focus area', () => {
    const sections = createSections().filter(({isFocus}) => isFocus);

    expect(listIds(sections)).toEqual(['saving']);
  });

  test.each([
    ['an open lesson', [], ['start', 'awareness']],
    ['the next lesson to unlock', UNLOCKED_LESSON_IDS, ['awareness']],
  ])('a section with %s is current', (_name, finishedIds, expectedIds) => {
    const pathEntries = createFinishedEntries(finishedIds);

    const sections = createSections({pathEntries});

    expect(listIds(sections.filter(({isCurrent}) => isCurrent))).toEqual(
      expectedIds,
    );
  });

  test('a finished section stays finished when it gains a lesson', () => {
    const [section] = createSections({
      sectionProgress: [{userId: USER_ID, sectionId: 'start', finishedAt: NOW}],
    });

    expect(section.isFinished).toBe(true);
  });
});

describe('groupPathByPeriod', () => {
  test('separates the first week from the rest of its month', () => {
    const periods = groupPathByPeriod(createPath(), TIMEZONE);

    expect(periods.map(({lessons}) => listIds(lessons))).toEqual([
      ['welcome', 'avoidance'],
      ['first-look', 'one-home', 'name-it'],
    ]);
  });

  test('starts a period in each local month', () => {
    const pathEntries = createPathEntries({
      'name-it': {unlockAt: '2027-01-31T23:00:00.000Z'},
    });

    const periods = groupPathByPeriod(
      createPath({pathEntries}),
      'Europe/Berlin',
    );

    expect(periods.map(({startDate}) => startDate)).toEqual([
      '2027-01-05',
      '2027-01-12',
      '2027-02-01',
    ]);
  });

  test('numbers weeks consecutively across a gap in membership', () => {
    const pathEntries = createPathEntries({
      'name-it': {unlockAt: '2027-06-01T00:00:00.000Z'},
    });

    const periods = groupPathByPeriod(createPath({pathEntries}), TIMEZONE);

    expect(periods).toMatchObject([
      {firstWeekNumber: 1, lastWeekNumber: 1},
      {firstWeekNumber: 2, lastWeekNumber: 3},
      {firstWeekNumber: 4, lastWeekNumber: 4},
    ]);
  });
});
