import type {Changes} from '../../src/types/api';
import {createFakeServices} from '../support/createFakeServices';
import {FakeClock} from '../support/fakeDevice';
import {HeadlessApp} from '../support/HeadlessApp';
import {FakeServer, PASSWORD} from '../support/server/FakeServer';

export const LOGIN = {email: 'member@example.com', password: PASSWORD};

export const CHECK_IN = {type: 'checkIn.create', note: 'On the train'} as const;

// A retry timer left by one test would otherwise fire during the next.
afterEach(() => jest.clearAllTimers());

/** Lets every promise settle that is not waiting for a timer. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function listNotes({checkIns}) {
  return [...checkIns.values()].map(checkIn => checkIn.note);
}

/** Returns an app that is signed in to, and synced with, a new `FakeServer`. */
export async function createSyncedApp(records: Partial<Changes> = {}) {
  const clock = new FakeClock();
  const server = new FakeServer(clock);
  const account = server.addAccount(records);
  const services = createFakeServices(server.createHttpClient(), clock);
  const app = new HeadlessApp(services);
  await app.sessionManager.signIn(LOGIN);
  await app.session.syncEngine.syncNow();
  server.requests.length = 0;
  return {app, server, account, services};
}
