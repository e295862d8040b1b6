import {applyPendingMutations} from '../../../src/domain/mutations/applyPendingMutations';
import type {
  Changes,
  Mutation,
  MutationResult,
  PushResponse,
} from '../../../src/types/api';
import type {FakeAccount, FakeServer} from './FakeServer';

/** Always a full snapshot, which is a valid answer to any cursor. */
export function getChanges(server: FakeServer, account: FakeAccount): Changes {
  const {snapshot} = account;
  return {
    cursor: String(account.appliedMutationIds.size),
    isFullSnapshot: true,
    serverTime: new Date(server.clock.getTime()).toISOString(),
    contentVersion: server.content.contentVersion,
    user: snapshot.user,
    assessments: [...snapshot.assessments.values()],
    pathEntries: [...snapshot.pathEntries.values()],
    sectionProgress: [...snapshot.sectionProgress.values()],
    checkIns: [...snapshot.checkIns.values()],
    weeklyHabits: [...snapshot.weeklyHabits.values()],
    wins: [...snapshot.wins.values()],
    deletedWinIds: [],
  };
}

function applyMutation(
  server: FakeServer,
  account: FakeAccount,
  mutation: Mutation,
): MutationResult {
  if (server.rejectionCode) {
    return {id: mutation.id, status: 'rejected', code: server.rejectionCode};
  }
  if (!account.appliedMutationIds.has(mutation.id)) {
    account.appliedMutationIds.add(mutation.id);
    account.snapshot = applyPendingMutations(
      account.snapshot,
      [mutation],
      server.content,
    );
  }
  return {id: mutation.id, status: 'applied'};
}

export function pushMutations(
  server: FakeServer,
  account: FakeAccount,
  mutations: Mutation[],
): PushResponse {
  const results = mutations.map(mutation =>
    applyMutation(server, account, mutation),
  );
  return {...getChanges(server, account), results};
}
