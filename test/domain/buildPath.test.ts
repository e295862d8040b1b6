import {buildPath} from '../../src/domain/path';
import {createContent} from '../support/content';
import {createPathEntries, createSnapshot, NOW} from '../support/factories';

function getStatus(lessonId, now, snapshot = createSnapshot()) {
  const path = buildPath(snapshot, createContent(), Date.parse(now));
  return path.find(lesson => lesson.id === lessonId)?.status;
}

test.each([
  ['2027-01-18T23:59:59Z', 'locked'],
  ['2027-01-19T00:00:00Z', 'open'],
])('at %s a lesson that unlocks at midnight is %s', (now, expectedStatus) => {
  expect(getStatus('one-home', now)).toBe(expectedStatus);
});

test('a lesson dated after the end of access stays locked', () => {
  expect(getStatus('name-it', '2027-03-01T00:00:00Z')).toBe('locked');
});

test('a lesson with a finish time is finished', () => {
  const snapshot = createSnapshot({
    pathEntries: createPathEntries({welcome: {finishedAt: NOW}}),
  });

  expect(getStatus('welcome', NOW, snapshot)).toBe('finished');
});

test('lists lessons by personal position', () => {
  const snapshot = createSnapshot({
    pathEntries: createPathEntries({
      'name-it': {position: 3},
      'one-home': {position: 4},
    }),
  });

  const path = buildPath(snapshot, createContent(), Date.parse(NOW));

  expect(path.slice(3).map(lesson => lesson.id)).toEqual([
    'name-it',
    'one-home',
  ]);
});

test('omits a lesson that has no path entry yet', () => {
  const snapshot = createSnapshot({
    pathEntries: createPathEntries().slice(0, 1),
  });

  const path = buildPath(snapshot, createContent(), Date.parse(NOW));

  expect(path.map(lesson => lesson.id)).toEqual(['welcome']);
});
