import {
  findPreviousHabit,
  findScheduleError,
  getDefaultSchedule,
  getHabitDate,
  getHabitInstant,
  getPlanningWeeks,
  moveScheduleToWeek,
} from '../../src/domain/habits';
import type {WeeklyHabit} from '../../src/types/api';
import {createHabit, createSnapshot, NOW, TIMEZONE} from '../support/factories';

const THURSDAY = '2027-01-14';
const SUNDAY = '2027-01-17';

function createHabitMap(...habits: Partial<WeeklyHabit>[]) {
  return createSnapshot({weeklyHabits: habits.map(createHabit)}).weeklyHabits;
}

test.each([
  [0, '2027-01-11'],
  [6, '2027-01-17'],
])('weekday %i of a week is %s', (weekday, expectedDate) => {
  expect(getHabitDate(createHabit({weekday}))).toBe(expectedDate);
});

test('a habit keeps its wall-clock time on a daylight-saving change', () => {
  const habit = {weekStart: '2027-03-22', weekday: 6, time: '09:30'};

  expect(getHabitInstant(habit, 'Europe/London')).toBe(
    Date.parse('2027-03-28T08:30:00Z'),
  );
});

test('Sunday is the last day of the first planning week', () => {
  expect(getPlanningWeeks(SUNDAY)).toEqual(['2027-01-11', '2027-01-18']);
});

describe('findPreviousHabit', () => {
  test('returns the most recent habit of an earlier week', () => {
    const habits = createHabitMap(
      {weekStart: '2026-12-28'},
      {weekStart: '2027-01-11'},
      {weekStart: '2026-12-14'},
    );

    expect(findPreviousHabit(habits, '2027-01-11')?.weekStart).toBe(
      '2026-12-28',
    );
  });

  test('returns undefined without an earlier habit', () => {
    expect(findPreviousHabit(createHabitMap({}), '2027-01-11')).toBeUndefined();
  });
});

describe('getDefaultSchedule', () => {
  test.each([
    ['tomorrow', THURSDAY, [], '2027-01-15'],
    ['next Monday on a Sunday', SUNDAY, [], '2027-01-18'],
    [
      'next Monday if this week is done',
      THURSDAY,
      ['2027-01-11'],
      '2027-01-18',
    ],
    ['today if tomorrow’s week is done', SUNDAY, ['2027-01-18'], '2027-01-17'],
  ])('selects %s', (_name, today, doneWeekStarts, expectedDate) => {
    const habits = createHabitMap(
      ...doneWeekStarts.map(weekStart => ({weekStart, doneAt: NOW})),
    );

    expect(getHabitDate(getDefaultSchedule(habits, today))).toBe(expectedDate);
  });
});

describe('moveScheduleToWeek', () => {
  test.each([
    ['keeps a weekday that has not passed', 5, 5],
    ['replaces a passed weekday with today', 0, 3],
  ])('%s', (_name, weekday, expectedWeekday) => {
    const schedule = {weekStart: '2027-01-18', weekday, time: '09:30'};

    expect(moveScheduleToWeek(schedule, '2027-01-11', THURSDAY)).toEqual({
      weekStart: '2027-01-11',
      weekday: expectedWeekday,
      time: '09:30',
    });
  });
});

describe('findScheduleError', () => {
  const context = {
    weeklyHabits: createHabitMap(),
    now: Date.parse(NOW),
    timezone: TIMEZONE,
  };

  test.each([
    ['09:40', 'time_passed'],
    ['09:41', 'time_passed'],
    ['09:42', undefined],
  ])('at 09:41, today at %s gives %s', (time, expectedError) => {
    const schedule = createHabit({weekday: 3, time});

    expect(findScheduleError(schedule, context)).toBe(expectedError);
  });

  test('compares the time in the given timezone', () => {
    const schedule = createHabit({weekday: 3, time: '18:00'});

    expect(
      findScheduleError(schedule, {...context, timezone: 'Asia/Tokyo'}),
    ).toBe('time_passed');
  });

  test('rejects a week whose habit is done', () => {
    const weeklyHabits = createHabitMap({doneAt: NOW});

    expect(findScheduleError(createHabit(), {...context, weeklyHabits})).toBe(
      'week_done',
    );
  });

  test('accepts the unchanged schedule of an edited habit after it passes', () => {
    const editedHabit = createHabit({weekday: 0});

    expect(
      findScheduleError(editedHabit, {...context, editedHabit}),
    ).toBeUndefined();
  });

  test('rejects moving an edited habit to another passed time', () => {
    const editedHabit = createHabit({weekday: 0});
    const schedule = {...editedHabit, time: '20:00'};

    expect(findScheduleError(schedule, {...context, editedHabit})).toBe(
      'time_passed',
    );
  });
});
