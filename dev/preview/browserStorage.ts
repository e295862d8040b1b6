import type {CredentialStore, KeyValueStorage} from '../../src/services/device';

const CREDENTIALS_KEY = 'credentials';

/** Returns the part of localStorage whose keys start with `namespace`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  const readValue = (key: string) => localStorage.getItem(prefix + key);
  const writeValue = (key: string, value: string) =>
    localStorage.setItem(prefix + key, value);

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readValue(key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => writeValue(key, value)),
    removeMany: async keys =>
      keys.forEach(key => localStorage.removeItem(prefix + key)),
  };
}

export const browserCredentialStore: CredentialStore = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  writeCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
