import type {KeyValueStorage} from '../device';
import type {StoredValues} from './serialization';

export class StorageError extends Error {
  readonly name = 'StorageError';
}

/** JSON values under one member's key prefix. */
export class MemberStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.keyPrefix = `members/${userId}/`;
  }

  async readValues(): Promise<StoredValues> {
    const entries = await this.storage.getMany(await this.listKeys());
    return Object.fromEntries(
      Object.entries(entries).map(([key, json]) => [
        key.slice(this.keyPrefix.length),
        json === null ? null : JSON.parse(json),
      ]),
    );
  }

  /** Writes all of `values` or, rejecting with `StorageError`, none. */
  async writeValues(values: StoredValues): Promise<void> {
    const entries = Object.entries(values).map(([key, value]) => [
      this.keyPrefix + key,
      JSON.stringify(value),
    ]);
    try {
      await this.storage.setMany(Object.fromEntries(entries));
    } catch (error) {
      throw new StorageError(
        `setMany of ${entries.length} keys failed: ${error}`,
      );
    }
  }

  async eraseValues(): Promise<void> {
    await this.storage.removeMany(await this.listKeys());
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(this.keyPrefix));
  }
}
