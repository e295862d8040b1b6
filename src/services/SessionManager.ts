import {Mutex} from 'async-mutex';
import type {Session} from '../types/api';
import type {ApiError} from './api/ApiError';
import {createAuthApi, type AuthApi} from './api/authApi';
import {createMemberApi, type MemberApi} from './api/memberApi';
import type {AppleCredential} from './AppleSignIn';
import type {Credentials} from './device';
import {ObservableState} from './ObservableState';
import {ReminderScheduler} from './ReminderScheduler';
import type {Services} from './Services';
import {loadInstallationId} from './storage/installation';
import {MemberStore} from './storage/MemberStore';
import {SyncEngine} from './sync/SyncEngine';

/** The objects that exist from one sign-in until that session ends. */
export interface MemberSession extends Credentials {
  api: MemberApi;
  store: MemberStore;
  syncEngine: SyncEngine;
  reminderScheduler: ReminderScheduler;
}

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export type SessionState =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown}
  | {status: 'signedIn'; session: MemberSession}
  /** `email` is the address of the session that ended. */
  | {status: 'signedOut'; reason?: SessionEndReason; email?: string | null};

export type SessionServices = Pick<
  Services,
  | 'billing'
  | 'clock'
  | 'credentialStore'
  | 'httpClient'
  | 'locale'
  | 'push'
  | 'storage'
>;

interface PasswordLogin {
  email: string;
  password: string;
}

/** Starts and ends sessions, and decides what each ending erases. */
export class SessionManager extends ObservableState<SessionState> {
  readonly authApi: AuthApi;
  private readonly transitionMutex = new Mutex();

  constructor(private readonly services: SessionServices) {
    super({status: 'loading'});
    this.authApi = createAuthApi(services.httpClient);
  }

  /** Opens the session in the keychain, without using the network. */
  restoreSession(): Promise<void> {
    return this.transitionMutex
      .runExclusive(async () => {
        await this.getInstallationId();
        const credentials =
          await this.services.credentialStore.readCredentials();
        if (credentials) {
          await this.openSession(credentials);
        } else {
          this.setState({status: 'signedOut'});
        }
      })
      .catch(error => this.setState({status: 'failed', error}));
  }

  async signUp(login: PasswordLogin): Promise<void> {
    const installationId = await this.getInstallationId();
    const timezone = this.services.locale.getTimezone();
    const body = {...login, timezone, installationId};
    await this.startSession(await this.authApi.signUp(body));
  }

  async signIn(login: PasswordLogin): Promise<void> {
    const body = {...login, installationId: await this.getInstallationId()};
    await this.startSession(await this.authApi.signIn(body));
  }

  async signInWithApple(credential: AppleCredential): Promise<void> {
    const installationId = await this.getInstallationId();
    const timezone = this.services.locale.getTimezone();
    const body = {...credential, timezone, installationId};
    await this.startSession(await this.authApi.signInWithApple(body));
  }

  /** Erases the member's local data, including anything not yet synced. */
  async signOut(session: MemberSession): Promise<void> {
    await this.endSession(session, 'signedOut');
    // Offline, the server's session row remains until it expires unused.
    session.api.account.signOut().catch(() => undefined);
  }

  async deleteAccount(session: MemberSession): Promise<void> {
    await session.api.account.requestDeletion();
    await this.endSession(session, 'accountDeleted');
  }

  /** Stops background work and keeps everything stored, as at process exit. */
  close(): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const state = this.getState();
      if (state.status === 'signedIn') {
        state.session.syncEngine.stop();
        await state.session.store.close();
      }
      this.setState({status: 'loading'});
    });
  }

  private getInstallationId(): Promise<string> {
    const {storage, credentialStore} = this.services;
    return loadInstallationId(storage, credentialStore);
  }

  private startSession({token, user}: Session): Promise<void> {
    const credentials = {userId: user.id, token};
    return this.transitionMutex.runExclusive(async () => {
      // Sign-in requests can overlap, and only the first response opens a session.
      if (this.getState().status === 'signedIn') {
        return;
      }
      await this.services.credentialStore.writeCredentials(credentials);
      await this.openSession(credentials);
    });
  }

  private async openSession(credentials: Credentials): Promise<void> {
    const {httpClient, push, storage} = this.services;
    const store = await MemberStore.open(storage, credentials.userId);
    const api = createMemberApi(httpClient, credentials.token, error =>
      this.handleUnauthorized(session, error),
    );
    const session: MemberSession = {
      ...credentials,
      api,
      store,
      syncEngine: new SyncEngine(store, api, this.services),
      reminderScheduler: new ReminderScheduler(push),
    };
    this.setState({status: 'signedIn', session});
  }

  private handleUnauthorized(session: MemberSession, {code}: ApiError): void {
    const reason = code === 'account_deleted' ? 'accountDeleted' : 'expired';
    this.endSession(session, reason).catch(error =>
      this.setState({status: 'failed', error}),
    );
  }

  private endSession(
    session: MemberSession,
    reason: SessionEndReason,
  ): Promise<void> {
    return this.transitionMutex.runExclusive(async () => {
      const state = this.getState();
      // A late 401 for an earlier session must not end the current one.
      if (state.status !== 'signedIn' || state.session !== session) {
        return;
      }
      const email = session.store.getState().snapshot?.user.email;
      // The token goes first. With a token and no stored `preferences`, the next
      // launch would open the account without the app lock.
      await this.services.credentialStore.clearCredentials();
      if (reason === 'expired') {
        await session.store.close();
      } else {
        await session.store.eraseData();
      }
      session.syncEngine.stop();
      this.setState({status: 'signedOut', reason, email});
      await session.reminderScheduler.reconcileReminders([]);
    });
  }
}
