import * as v from 'valibot';
import {applyChanges} from '../../domain/snapshot';
import type {Changes, Mutation, MutationResult} from '../../types/api';
import {ApiError} from '../api/ApiError';
import type {MemberApi} from '../api/memberApi';
import type {RejectedMutation} from '../storage/memberState';
import type {MemberStore} from '../storage/MemberStore';

const MAX_MUTATIONS_PER_REQUEST = 200;

const changesSchema = v.object({cursor: v.string(), serverTime: v.string()});

/** Refuses JSON from something other than the API, such as a proxy. */
function assertChanges(changes: Changes): void {
  if (!v.is(changesSchema, changes)) {
    throw new ApiError('invalid_response', 'Sync response has no cursor');
  }
}

function listRejectedMutations(
  mutations: Mutation[],
  results: MutationResult[],
): RejectedMutation[] {
  if (results.length !== mutations.length) {
    const message = `Expected ${mutations.length} results, got ${results.length}`;
    throw new ApiError('invalid_response', message);
  }
  return mutations.flatMap((mutation, index) => {
    const code = results[index]?.code;
    return code ? [{mutation, code}] : [];
  });
}

async function pullChanges(store: MemberStore, api: MemberApi): Promise<void> {
  const changes = await api.sync.pullChanges(store.getState().snapshot?.cursor);
  assertChanges(changes);
  await store.updateState(state => ({
    snapshot: applyChanges(state.snapshot, changes),
  }));
}

async function pushBatch(store: MemberStore, api: MemberApi): Promise<void> {
  const {snapshot, pendingMutations} = store.getState();
  const mutations = pendingMutations.slice(0, MAX_MUTATIONS_PER_REQUEST);
  const since = snapshot?.cursor;
  const response = await api.sync.pushMutations({since, mutations});
  assertChanges(response);
  const rejectedMutations = listRejectedMutations(mutations, response.results);
  await store.updateState(state => ({
    snapshot: applyChanges(state.snapshot, response),
    // Mutations enqueued during the request are behind the batch.
    pendingMutations: state.pendingMutations.slice(mutations.length),
    rejectedMutations: [...state.rejectedMutations, ...rejectedMutations],
  }));
}

/**
 * Makes one sync request. It pulls only when the queue is empty, because the
 * server treats a check-in older than the device's last pull as backdated.
 */
export function syncRecords(store: MemberStore, api: MemberApi): Promise<void> {
  return store.getState().pendingMutations.length > 0
    ? pushBatch(store, api)
    : pullChanges(store, api);
}
