import {v4 as createUuid} from 'uuid';
import type {CredentialStore, KeyValueStorage} from '../device';

const INSTALLATION_KEY = 'installation';

/** Increment it, and migrate below, when a stored key or value changes shape. */
const STORAGE_FORMAT_VERSION = 1;

interface Installation {
  id: string;
  formatVersion: number;
}

async function createInstallation(
  storage: KeyValueStorage,
  credentialStore: CredentialStore,
): Promise<Installation> {
  // The iOS keychain keeps its items after the app is uninstalled.
  await credentialStore.clearCredentials();
  const installation = {
    id: createUuid(),
    formatVersion: STORAGE_FORMAT_VERSION,
  };
  await storage.setItem(INSTALLATION_KEY, JSON.stringify(installation));
  return installation;
}

/** Initializes storage on a first launch, and checks its format on others. */
export async function loadInstallationId(
  storage: KeyValueStorage,
  credentialStore: CredentialStore,
): Promise<string> {
  const json = await storage.getItem(INSTALLATION_KEY);
  const {id, formatVersion}: Installation = json
    ? JSON.parse(json)
    : await createInstallation(storage, credentialStore);
  if (formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Stored formatVersion must be ${STORAGE_FORMAT_VERSION}, got ${formatVersion}`,
    );
  }
  return id;
}
