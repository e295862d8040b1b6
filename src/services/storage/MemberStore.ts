import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../device';
import {ObservableState} from '../ObservableState';
import type {MemberState} from './memberState';
import {MemberStorage, StorageError} from './MemberStorage';
import {
  restoreMemberState,
  selectChangedValues,
  type StoredValues,
} from './serialization';

type Drafts = Record<string, object | undefined>;

/** One member's state. Subscribers only ever see state that is on disk. */
export class MemberStore extends ObservableState<MemberState> {
  private readonly storage: MemberStorage;
  private readonly writeMutex = new Mutex();
  private drafts: Drafts;
  private isClosed = false;

  private constructor(storage: MemberStorage, values: StoredValues) {
    super(restoreMemberState(values));
    this.storage = storage;
    this.drafts = (values.drafts ?? {}) as Drafts;
  }

  static async open(
    deviceStorage: KeyValueStorage,
    userId: string,
  ): Promise<MemberStore> {
    const storage = new MemberStorage(deviceStorage, userId);
    return new MemberStore(storage, await storage.readValues());
  }

  /**
   * Writes the fields that `getChanges` returns in one transaction, then
   * publishes them. Rejects with `StorageError` and changes nothing on failure.
   */
  updateState(
    getChanges: (state: MemberState) => Partial<MemberState>,
  ): Promise<void> {
    return this.runWrite(async () => {
      const previous = this.getState();
      const next = {...previous, ...getChanges(previous)};
      await this.storage.writeValues(selectChangedValues(previous, next));
      this.setState(next);
    });
  }

  listDraftKeys(): string[] {
    return Object.keys(this.drafts).filter(
      key => this.drafts[key] !== undefined,
    );
  }

  listDrafts(): object[] {
    return Object.values(this.drafts).filter(draft => draft !== undefined);
  }

  getDraft(key: string): object | undefined {
    return this.drafts[key];
  }

  /**
   * Keeps unsaved form input; `undefined` removes it. If the write fails, the
   * draft stays in memory, and saving the form reports the storage failure.
   */
  setDraft(key: string, draft: object | undefined): void {
    this.drafts = {...this.drafts, [key]: draft};
    this.runWrite(() => this.storage.writeValues({drafts: this.drafts})).catch(
      () => undefined,
    );
  }

  /** Waits for queued writes, and refuses later ones. */
  close(): Promise<void> {
    return this.writeMutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  /** Deletes the member's stored values and closes the store. */
  eraseData(): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      await this.storage.eraseValues();
      this.isClosed = true;
    });
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.writeMutex.runExclusive(() => {
      if (this.isClosed) {
        throw new StorageError('MemberStore is closed');
      }
      return write();
    });
  }
}
