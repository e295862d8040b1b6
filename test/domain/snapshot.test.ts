import {applyChanges} from '../../src/domain/snapshot';
import {
  createChanges,
  createCheckIn,
  createSnapshot,
  createWin,
} from '../support/factories';

test('incremental changes add to the stored records', () => {
  const snapshot = createSnapshot({checkIns: [createCheckIn('2027-01-13')]});
  const changes = createChanges({
    isFullSnapshot: false,
    checkIns: [createCheckIn('2027-01-14')],
  });

  expect([...applyChanges(snapshot, changes).checkIns.keys()]).toEqual([
    '2027-01-13',
    '2027-01-14',
  ]);
});

test('a full snapshot replaces the stored records', () => {
  const snapshot = createSnapshot({checkIns: [createCheckIn('2027-01-13')]});
  const changes = createChanges({
    isFullSnapshot: true,
    checkIns: [createCheckIn('2027-01-14')],
  });

  expect([...applyChanges(snapshot, changes).checkIns.keys()]).toEqual([
    '2027-01-14',
  ]);
});

test('removes the wins in deletedWinIds', () => {
  const snapshot = createSnapshot({
    wins: [createWin({id: 'deleted'}), createWin({id: 'kept'})],
  });
  const changes = createChanges({
    isFullSnapshot: false,
    deletedWinIds: ['deleted'],
  });

  expect([...applyChanges(snapshot, changes).wins.keys()]).toEqual(['kept']);
});

test('an unchanged collection keeps its identity', () => {
  const snapshot = createSnapshot({wins: [createWin()]});

  expect(
    applyChanges(snapshot, createChanges({isFullSnapshot: false})).wins,
  ).toBe(snapshot.wins);
});
