import {Mutex} from 'async-mutex';
import {v4 as createUuid} from 'uuid';
import type {Mutation, MutationInput} from '../../types/api';
import {ApiError} from '../api/ApiError';
import type {MemberApi} from '../api/memberApi';
import type {StoreReceipt} from '../Billing';
import {ObservableState} from '../ObservableState';
import type {Services} from '../Services';
import type {MemberStore} from '../storage/MemberStore';
import {calculateBackoffMs} from './backoff';
import {syncContent} from './syncContent';
import {enqueueRenewalReceipt, syncReceipt} from './syncReceipt';
import {syncRecords} from './syncRecords';

export interface SyncStatus {
  isSyncing: boolean;
  /** The last sync's failure. It stays set until a sync succeeds. */
  error: Error | null;
}

type SyncServices = Pick<Services, 'billing' | 'clock' | 'locale'>;

/** Owns one member's queue: runs one sync at a time and retries failures. */
export class SyncEngine extends ObservableState<SyncStatus> {
  private readonly syncMutex = new Mutex();
  private queuedSync: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isWaitingForRetryAfter = false;
  private isStopped = false;

  constructor(
    private readonly store: MemberStore,
    private readonly api: MemberApi,
    private readonly services: SyncServices,
  ) {
    super({isSyncing: false, error: null});
  }

  /** Resolves once the mutation is on disk, without waiting for the network. */
  async enqueueMutation(input: MutationInput): Promise<void> {
    const mutation: Mutation = {
      ...input,
      id: createUuid(),
      occurredAt: new Date(this.services.clock.getTime()).toISOString(),
      timezone: this.services.locale.getTimezone(),
    };
    await this.store.updateState(state => ({
      pendingMutations: [...state.pendingMutations, mutation],
    }));
    this.requestSync();
  }

  /**
   * Stores `receipt` and syncs. Rejects unless the server has accepted it; a
   * receipt that got no answer is sent again by every later sync.
   */
  async submitReceipt(receipt: StoreReceipt): Promise<void> {
    await this.store.updateState(() => ({
      pendingReceipt: receipt,
      rejectedReceipt: null,
    }));
    await this.syncNow();
    const {rejectedReceipt} = this.store.getState();
    if (rejectedReceipt) {
      throw new ApiError(rejectedReceipt.code, 'The receipt was rejected');
    }
  }

  /** Settles with the outcome of a sync that starts after this call. */
  syncNow(): Promise<void> {
    this.queuedSync ??= this.syncMutex.runExclusive(() => {
      this.queuedSync = null;
      return this.runSync();
    });
    return this.queuedSync;
  }

  /** Starts a sync in the background. A failure is published as `error`. */
  requestSync(): void {
    if (!this.isWaitingForRetryAfter) {
      this.syncNow().catch(() => undefined);
    }
  }

  /** Syncs unless the running sync, if any, reaches the server's `cursor`. */
  async requestSyncTo(cursor: string | null): Promise<void> {
    await this.syncMutex.waitForUnlock();
    if (cursor !== this.store.getState().snapshot?.cursor) {
      this.requestSync();
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runSync(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    this.cancelRetry();
    this.setState({...this.getState(), isSyncing: true});
    try {
      await this.exchangeData();
      this.failureCount = 0;
      this.setState({isSyncing: false, error: null});
    } catch (error) {
      this.scheduleRetry(error);
      this.setState({isSyncing: false, error: error as Error});
      throw error;
    }
  }

  private async exchangeData(): Promise<void> {
    const {store, api, services} = this;
    do {
      // The receipt goes first: a mutation may depend on the access it grants.
      await enqueueRenewalReceipt(store, services);
      await syncReceipt(store, api);
      await syncRecords(store, api);
    } while (store.getState().pendingMutations.length > 0);
    await syncContent(store, api);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.isWaitingForRetryAfter = false;
  }

  private scheduleRetry(error: unknown): void {
    if (this.isStopped) {
      return;
    }
    this.failureCount += 1;
    const backoffMs = calculateBackoffMs(this.failureCount, Math.random());
    const retryAfterMs =
      error instanceof ApiError ? (error.details.retryAfterMs ?? 0) : 0;
    this.isWaitingForRetryAfter = retryAfterMs > 0;
    this.retryTimer = setTimeout(
      () => {
        this.cancelRetry();
        this.requestSync();
      },
      Math.max(backoffMs, retryAfterMs),
    );
  }
}
