import {applyPendingMutations} from '../../src/domain/mutations/applyPendingMutations';
import {
  SessionManager,
  type SessionServices,
} from '../../src/services/SessionManager';
import type {MutationInput} from '../../src/types/api';

/** The app's session, storage and sync code on one device, without screens. */
export class HeadlessApp {
  sessionManager: SessionManager;

  constructor(readonly services: SessionServices) {
    this.sessionManager = new SessionManager(services);
  }

  get isSignedIn() {
    return this.sessionManager.getState().status === 'signedIn';
  }

  get session() {
    const state = this.sessionManager.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`Expected status signedIn, got ${state.status}`);
    }
    return state.session;
  }

  get state() {
    return this.session.store.getState();
  }

  /** The records that screens would show. */
  get records() {
    const {snapshot, pendingMutations, content} = this.state;
    return applyPendingMutations(snapshot, pendingMutations, content);
  }

  enqueueMutation(input: MutationInput) {
    return this.session.syncEngine.enqueueMutation(input);
  }

  signOut() {
    return this.sessionManager.signOut(this.session);
  }

  /** Discards everything in memory, and launches again from storage. */
  async restartProcess() {
    await this.sessionManager.close();
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
  }
}
