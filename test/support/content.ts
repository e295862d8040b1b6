import type {Content, LessonBlock, LessonSummary} from '../../src/types/api';

export const LESSON_BODY: LessonBlock[] = [
  {type: 'para', text: 'An envelope has been on the shelf for a while.'},
  {type: 'heading', text: 'Make the look smaller'},
  {type: 'list', text: 'Pick a calm moment.\nStop after ten seconds.'},
];

function createLesson(
  fields: Pick<LessonSummary, 'id' | 'sectionId' | 'baseOrder' | 'title'> &
    Partial<LessonSummary>,
): LessonSummary {
  return {
    area: null,
    habitText: null,
    suggestedGoals: [],
    unlockOnJoin: false,
    readingMinutes: 3,
    ...fields,
  };
}

const LESSONS = [
  createLesson({
    id: 'welcome',
    sectionId: 'start',
    baseOrder: 1,
    title: 'You are not behind',
    habitText: 'Look at one account, once.',
    suggestedGoals: ['Look for ten seconds', 'Open one letter'],
    unlockOnJoin: true,
  }),
  createLesson({
    id: 'avoidance',
    sectionId: 'start',
    baseOrder: 2,
    title: 'Why looking away feels safer',
    unlockOnJoin: true,
  }),
  createLesson({
    id: 'first-look',
    sectionId: 'awareness',
    baseOrder: 3,
    title: 'The two-minute look',
    area: 'awareness',
    habitText: 'Read one statement to the end.',
    suggestedGoals: ['Read one page', 'Circle one surprise'],
  }),
  createLesson({
    id: 'one-home',
    sectionId: 'awareness',
    baseOrder: 4,
    title: 'One home for money mail',
    area: 'awareness',
    habitText: 'Put your letters in one tray.',
    suggestedGoals: ['Choose a tray', 'Move three letters'],
  }),
  createLesson({
    id: 'name-it',
    sectionId: 'saving',
    baseOrder: 5,
    title: 'Give it a name',
    area: 'saving',
    habitText: 'Name one thing to save for.',
    suggestedGoals: ['Write one name down', 'Rename one pot'],
  }),
];

/** A short course: three questions, three sections and five lessons. */
export function createContent(overrides: Partial<Content> = {}): Content {
  return {
    contentVersion: 1,
    questions: [
      {
        id: 'balance',
        order: 1,
        area: 'awareness',
        reverse: false,
        text: 'I look at my balance.',
      },
      {
        id: 'impulse',
        order: 2,
        area: 'spending',
        reverse: true,
        text: 'I buy on impulse.',
      },
      {
        id: 'set-aside',
        order: 3,
        area: 'saving',
        reverse: false,
        text: 'I set something aside.',
      },
    ],
    stages: [
      {number: 1, minTotal: 0, title: 'Starting out', summary: 'Summary 1.'},
      {number: 2, minTotal: 20, title: 'Taking a look', summary: 'Summary 2.'},
      {
        number: 3,
        minTotal: 35,
        title: 'Finding a rhythm',
        summary: 'Summary 3.',
      },
      {number: 4, minTotal: 50, title: 'Steadying', summary: 'Summary 4.'},
      {number: 5, minTotal: 65, title: 'Looking ahead', summary: 'Summary 5.'},
      {number: 6, minTotal: 80, title: 'Sure footed', summary: 'Summary 6.'},
    ],
    sections: [
      {id: 'start', order: 1, title: 'Start here', isGroundwork: true},
      {id: 'awareness', order: 2, title: 'Seeing clearly', isGroundwork: false},
      {id: 'saving', order: 3, title: 'Setting aside', isGroundwork: false},
    ],
    lessons: LESSONS,
    ...overrides,
  };
}
