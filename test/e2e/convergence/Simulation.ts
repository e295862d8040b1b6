import {randomUUID} from 'node:crypto';
import moment from 'moment-timezone';
import {getLocalDate, getWeekStart} from '../../../src/domain/dates';
import type {Mutation, MutationInput} from '../../../src/types/api';
import {FakeClock} from '../../support/fakeDevice';
import type {HeadlessApp} from '../../support/HeadlessApp';
import {START_INSTANT, TIMEZONE} from '../support/constants';
import type {Member} from '../support/Member';
import {FaultyDevice} from './FaultyDevice';
import {DEVICE_COUNT, type Interruption, type Step} from './schedules';

function createInput(
  app: HeadlessApp,
  {mutationType: type, targetIndex}: Step,
): MutationInput {
  const text = randomUUID();
  const date = getLocalDate(app.services.clock.getTime(), TIMEZONE);
  const lessons = app.state.content.lessons.filter(
    lesson => lesson.unlockOnJoin,
  );
  const wins = [...app.records.wins.values()].filter(
    win => win.type === 'manual',
  );
  const winId = wins[targetIndex % wins.length]?.id;

  if (type === 'checkIn.create') {
    return {type, note: text};
  }
  if (type === 'lesson.finish') {
    return {type, lessonId: lessons[targetIndex].id};
  }
  if (type === 'habit.save' || type === 'habit.complete') {
    const schedule = {weekStart: getWeekStart(date), weekday: 6, time: '23:00'};
    return {
      type,
      ...schedule,
      lessonId: lessons[0].id,
      goal: text,
      reminder: false,
    };
  }
  if (type === 'win.create' || winId === undefined) {
    return {type: 'win.create', winId: randomUUID(), text, date};
  }
  return type === 'win.update' ? {type, winId, text, date} : {type, winId};
}

/** Runs the steps of one schedule and logs every mutation that was enqueued. */
export class Simulation {
  readonly mutationLog: Array<{email: string; mutation: Mutation}> = [];
  /** Pending at a sign-out, so they may or may not have reached the server. */
  readonly discardedMutationIds = new Set<string>();
  private readonly clock = new FakeClock(START_INSTANT);
  readonly devices = Array.from(
    {length: DEVICE_COUNT},
    () => new FaultyDevice(this.clock),
  );

  constructor(private readonly members: Member[]) {}

  async runStep(step: Step) {
    const device = this.devices[step.deviceIndex];
    const {app} = device;
    this.clock.setTime(
      moment
        .utc(this.clock.getTime())
        .add(step.elapsedDays, 'days')
        .toISOString(),
    );
    if (!app.isSignedIn) {
      await device.signIn(this.members[step.accountIndex].login);
    }

    device.networkFault = step.networkFault;
    await app.enqueueMutation(createInput(app, step));
    this.mutationLog.push({
      email: app.records.user.email,
      mutation: app.state.pendingMutations.at(-1),
    });
    await this.interruptSync(device, step.interruption);
    await (step.waitsForSync
      ? device.attemptSync()
      : new Promise(setImmediate));
  }

  async closeDevices() {
    await Promise.all(this.devices.map(({app}) => app.sessionManager.close()));
  }

  private async interruptSync(
    device: FaultyDevice,
    interruption: Interruption | null,
  ) {
    if (interruption === 'kill') {
      await device.app.restartProcess();
    } else if (interruption === 'storageFailure') {
      device.storage.isFull = true;
      await device.attemptSync();
      device.storage.isFull = false;
    } else if (interruption === 'signOut') {
      device.app.state.pendingMutations.forEach(({id}) =>
        this.discardedMutationIds.add(id),
      );
      await device.app.signOut();
    }
  }
}
