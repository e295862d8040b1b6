import {expect, test} from '@playwright/test';
import fc from 'fast-check';
import {applyChanges} from '../../../src/domain/snapshot';
import type {Changes, Mutation} from '../../../src/types/api';
import {START_INSTANT} from '../support/constants';
import {createDemoMember, type Member} from '../support/Member';
import {scheduleArbitrary} from './schedules';
import {Simulation} from './Simulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 10);

async function createAssessedMember() {
  const member = await createDemoMember('new', {
    getTime: () => Date.parse(START_INSTANT),
  });
  await member.submitAssessment(() => 1);
  return member;
}

/** Syncs every device as `member`, and returns what each has in storage. */
async function syncDevices({devices}: Simulation, member: Member) {
  const states = [];
  for (const device of devices) {
    await device.expireSession();
    await device.signIn(member.login);
    await device.app.restartProcess();
    states.push(device.app.state);
  }
  return states;
}

/** Checks the record that `mutation` leaves, unless a later one may replace it. */
function assertAppliedOnce(
  mutation: Mutation,
  server: Changes,
  deletedWinIds: string[],
) {
  const countWins = (id: string) =>
    server.wins.filter(win => (win.refId ?? win.id) === id).length;
  const noteLines = server.checkIns.flatMap(({note}) => note.split('\n'));

  switch (mutation.type) {
    case 'checkIn.create':
      return expect(
        noteLines.filter(line => line === mutation.note),
      ).toHaveLength(1);
    case 'lesson.finish':
      return expect(countWins(mutation.lessonId)).toBe(1);
    case 'habit.save':
      return expect(
        server.weeklyHabits.filter(
          ({weekStart}) => weekStart === mutation.weekStart,
        ),
      ).toHaveLength(1);
    case 'habit.complete':
      return expect(countWins(mutation.weekStart)).toBe(1);
    case 'win.create':
      return expect(
        countWins(mutation.winId) === 1 ||
          deletedWinIds.includes(mutation.winId),
      ).toBe(true);
    case 'win.delete':
      return expect(countWins(mutation.winId)).toBe(0);
  }
}

async function assertConvergence(simulation: Simulation, member: Member) {
  // The first pass uploads every queue, and the second downloads the results.
  await syncDevices(simulation, member);
  const deviceStates = await syncDevices(simulation, member);
  const server = await member.fetchSnapshot();

  for (const {snapshot, pendingMutations} of deviceStates) {
    expect({...snapshot, serverTime: server.serverTime}).toEqual(
      applyChanges(null, server),
    );
    expect(pendingMutations).toEqual([]);
  }

  const deletedWinIds = simulation.mutationLog
    .filter(({mutation}) => mutation.type === 'win.delete')
    .map(({mutation}) => mutation.winId);
  for (const {email, mutation} of simulation.mutationLog) {
    if (email !== member.login.email) {
      const uniqueText =
        mutation.note ?? mutation.goal ?? mutation.text ?? mutation.id;
      expect(JSON.stringify(server)).not.toContain(uniqueText);
    } else if (!simulation.discardedMutationIds.has(mutation.id)) {
      assertAppliedOnce(mutation, server, deletedWinIds);
    }
  }
}

test('three devices and two accounts converge under random faults', async () => {
  test.setTimeout(SCHEDULE_COUNT * 30_000);

  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async steps => {
      const members = [
        await createAssessedMember(),
        await createAssessedMember(),
      ];
      const simulation = new Simulation(members);
      try {
        for (const step of steps) {
          await simulation.runStep(step);
        }
        for (const member of members) {
          await assertConvergence(simulation, member);
        }
      } finally {
        await simulation.closeDevices();
      }
    }),
    {seed: 1, numRuns: SCHEDULE_COUNT},
  );
});
