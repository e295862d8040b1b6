import {planReminders} from '../../src/domain/reminders';
import {
  createCheckIn,
  createHabit,
  createSnapshot,
  NOW,
  TIMEZONE,
} from '../support/factories';

function createPlan({weeklyHabits = [], checkIns = [], ...inputs}) {
  return planReminders({
    ...createSnapshot({weeklyHabits, checkIns}),
    dailyReminderTime: null,
    accessEndsAt: Infinity,
    now: Date.parse(NOW),
    timezone: TIMEZONE,
    ...inputs,
  });
}

function listFireTimes(reminders) {
  return reminders.map(({fireAt}) => new Date(fireAt).toISOString());
}

test('a habit reminder fires on its weekday and time in the timezone', () => {
  const plan = createPlan({
    weeklyHabits: [createHabit({reminder: true})],
    timezone: 'Europe/Berlin',
  });

  expect(listFireTimes(plan)).toEqual(['2027-01-16T08:30:00.000Z']);
});

test.each([
  ['has its reminder off', {reminder: false}],
  ['is done', {reminder: true, doneAt: NOW}],
  ['is in the past', {reminder: true, weekday: 3, time: '09:41'}],
])('plans no reminder for a habit that %s', (_name, habitFields) => {
  expect(createPlan({weeklyHabits: [createHabit(habitFields)]})).toEqual([]);
});

test('the daily reminder skips a date that has a check-in', () => {
  const plan = createPlan({
    checkIns: [createCheckIn('2027-01-14')],
    dailyReminderTime: '20:00',
  });

  expect(listFireTimes(plan)[0]).toBe('2027-01-15T20:00:00.000Z');
});

test('the daily reminder keeps its local time across daylight saving', () => {
  const plan = createPlan({
    now: Date.parse('2027-03-27T09:00:00Z'),
    dailyReminderTime: '20:00',
  });

  expect(listFireTimes(plan).slice(0, 2)).toEqual([
    '2027-03-27T20:00:00.000Z',
    '2027-03-28T19:00:00.000Z',
  ]);
});

test('plans no reminder after access ends', () => {
  const plan = createPlan({
    weeklyHabits: [createHabit({reminder: true})],
    dailyReminderTime: '20:00',
    accessEndsAt: Date.parse('2027-01-15T12:00:00Z'),
  });

  expect(listFireTimes(plan)).toEqual(['2027-01-14T20:00:00.000Z']);
});

test('notification text has neither the goal nor a mention of money', () => {
  const plan = createPlan({
    weeklyHabits: [createHabit({reminder: true, goal: 'Open one letter'})],
    dailyReminderTime: '20:00',
  });

  expect(JSON.stringify(plan)).not.toMatch(/letter|money/i);
});
