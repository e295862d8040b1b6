import {applyPendingMutations} from '../../src/domain/mutations/applyPendingMutations';
import {createContent} from '../support/content';
import {
  createCheckIn,
  createHabit,
  createMutation,
  createSnapshot,
  createWin,
  NOW,
  USER_ID,
} from '../support/factories';

const HABIT_FIELDS = {
  weekStart: '2027-01-11',
  lessonId: 'welcome',
  goal: 'Look for ten seconds',
  weekday: 5,
  time: '09:30',
  reminder: false,
};

function applyInputs(records, ...inputs) {
  return applyPendingMutations(
    createSnapshot(records),
    inputs.map(createMutation),
    createContent(),
  );
}

describe('check-ins', () => {
  test('the date follows the timezone of the mutation', () => {
    const {checkIns} = applyInputs(
      {},
      {
        type: 'checkIn.create',
        occurredAt: '2027-01-14T20:00:00Z',
        timezone: 'Asia/Tokyo',
      },
    );

    expect([...checkIns.keys()]).toEqual(['2027-01-15']);
  });

  test('a second check-in on a date keeps the first mood and both notes', () => {
    const {checkIns} = applyInputs(
      {checkIns: [createCheckIn('2027-01-14', {mood: 2, note: 'First'})]},
      {type: 'checkIn.create', mood: 5, note: 'Second'},
    );

    expect(checkIns.get('2027-01-14')).toMatchObject({
      mood: 2,
      note: 'First\nSecond',
    });
  });

  test('an update with null erases the mood and note', () => {
    const {checkIns} = applyInputs(
      {checkIns: [createCheckIn('2027-01-13', {mood: 2, note: 'First'})]},
      {type: 'checkIn.update', localDate: '2027-01-13', mood: null, note: null},
    );

    expect(checkIns.get('2027-01-13')).toMatchObject({mood: null, note: null});
  });

  test('an update keeps a line that was added after its baseNote', () => {
    const {checkIns} = applyInputs(
      {checkIns: [createCheckIn('2027-01-13', {note: 'Phone\nTablet'})]},
      {
        type: 'checkIn.update',
        localDate: '2027-01-13',
        mood: null,
        note: 'Edited',
        baseNote: 'Phone',
      },
    );

    expect(checkIns.get('2027-01-13')).toMatchObject({note: 'Edited\nTablet'});
  });
});

describe('lessons', () => {
  test('finishing a lesson twice creates one win, dated by the first', () => {
    const {wins} = applyInputs(
      {},
      {type: 'lesson.finish', lessonId: 'welcome'},
      {
        type: 'lesson.finish',
        lessonId: 'welcome',
        occurredAt: '2027-01-15T09:00:00Z',
      },
    );

    expect([...wins.values()]).toMatchObject([
      {type: 'lesson', text: 'You are not behind', date: '2027-01-14'},
    ]);
  });

  test('the last unfinished lesson finishes its section, in any order', () => {
    const {wins} = applyInputs(
      {},
      {type: 'lesson.finish', lessonId: 'avoidance'},
      {type: 'lesson.finish', lessonId: 'welcome'},
    );

    expect(wins.get('section/start')).toMatchObject({text: 'Start here'});
  });

  test('a lesson added to a finished section does not finish it again', () => {
    const finishedAt = '2027-01-06T00:00:00Z';
    const {sectionProgress} = applyInputs(
      {sectionProgress: [{userId: USER_ID, sectionId: 'saving', finishedAt}]},
      {type: 'lesson.finish', lessonId: 'name-it'},
    );

    expect(sectionProgress.get('saving').finishedAt).toBe(finishedAt);
  });
});

describe('habits', () => {
  test('saving overwrites the undone habit of that week', () => {
    const {weeklyHabits} = applyInputs(
      {weeklyHabits: [createHabit()]},
      {type: 'habit.save', ...HABIT_FIELDS},
    );

    expect([...weeklyHabits.values()]).toMatchObject([
      {goal: 'Look for ten seconds'},
    ]);
  });

  test('saving leaves a done habit unchanged', () => {
    const {weeklyHabits} = applyInputs(
      {weeklyHabits: [createHabit({doneAt: NOW})]},
      {type: 'habit.save', ...HABIT_FIELDS},
    );

    expect([...weeklyHabits.values()]).toMatchObject([
      {goal: 'Open one letter', doneAt: NOW},
    ]);
  });

  test('the win names the completed goal, not one that replaced it', () => {
    const {wins} = applyInputs(
      {weeklyHabits: [createHabit({goal: 'Set on another device'})]},
      {type: 'habit.complete', ...HABIT_FIELDS},
    );

    expect(wins.get('habit/2027-01-11').text).toBe('Look for ten seconds');
  });
});

describe('manual wins', () => {
  test('an edit applies to a win that is still pending', () => {
    const {wins} = applyInputs(
      {},
      {type: 'win.create', winId: 'win', text: 'First', date: '2027-01-14'},
      {type: 'win.update', winId: 'win', text: 'Second', date: '2027-01-10'},
    );

    expect([...wins.values()]).toMatchObject([
      {text: 'Second', date: '2027-01-10'},
    ]);
  });

  test('an edit does not restore a deleted win', () => {
    const {wins} = applyInputs(
      {wins: [createWin({id: 'win'})]},
      {type: 'win.delete', winId: 'win'},
      {type: 'win.update', winId: 'win', text: 'Edited', date: '2027-01-10'},
    );

    expect(wins.size).toBe(0);
  });
});

test('does not modify the snapshot', () => {
  const snapshot = createSnapshot();

  applyPendingMutations(
    snapshot,
    [createMutation({type: 'checkIn.create'})],
    createContent(),
  );

  expect(snapshot.checkIns.size).toBe(0);
});
