import type {MutationInput} from '../../src/types/api';
import {createMutation, createUser} from './factories';
import {advanceTime, type TestEnvironment} from './renderApp';
import type {FakeServer} from './server/FakeServer';
import {pushMutations} from './server/syncRoutes';

function getDefaultAccount(server: FakeServer) {
  return server.findAccount(createUser().email!)!;
}

export function getServerSnapshot(server: FakeServer) {
  return getDefaultAccount(server).snapshot;
}

/** Applies `input` on the server and sends the live update to the app. */
export async function pushFromOtherDevice(
  {server, services}: TestEnvironment,
  input: MutationInput,
) {
  const {cursor} = pushMutations(server, getDefaultAccount(server), [
    createMutation(input),
  ]);
  services.liveUpdates.emitChanges(cursor);
  await advanceTime();
}
