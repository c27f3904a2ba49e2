import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import type { RootState } from '../rootReducer';
import { openChunkedStorage } from './chunkedStorage';
import {
  DEVICE_PREFIX,
  getAccountPrefix,
  getChangedRecords,
  parseRecords,
  STORAGE_VERSION,
  VERSION_KEY,
} from './storageLayout';

export interface StateStorage {
  loadDeviceState(): Promise<Partial<RootState>>;
  loadAccountState(userId: string | null): Promise<Partial<RootState>>;
  deleteAccountState(userId: string): Promise<void>;
  /** Stores what differs between the two states. After a failure, the next call writes it again. */
  saveChanges(previous: RootState, next: RootState): Promise<void>;
}

export const openStateStorage = async (
  storage: AsyncStorage,
): Promise<StateStorage> => {
  const storedVersion = await storage.getItem(VERSION_KEY);
  // Version 1 has no chunked values and is otherwise the same, so its records need no change.
  if (storedVersion === null || storedVersion === '1') {
    await storage.setItem(VERSION_KEY, String(STORAGE_VERSION));
  } else if (Number(storedVersion) !== STORAGE_VERSION) {
    throw new Error(
      `Stored data has version ${storedVersion}; expected ${STORAGE_VERSION}`,
    );
  }

  const chunkedStorage = await openChunkedStorage(storage);
  /** Values that are not yet written, by key. `undefined` marks a deletion. */
  const dirtyRecords = new Map<string, unknown>();
  let lastWrite = Promise.resolve();

  const writeDirtyRecords = async (): Promise<void> => {
    const batch = [...dirtyRecords];
    const updates = batch.filter(([, value]) => value !== undefined);
    const deletions = batch.filter(([, value]) => value === undefined);
    await chunkedStorage.deleteValues(deletions.map(([key]) => key));
    // One transaction: a draft is never removed without its outbox entry being stored.
    if (updates.length > 0) {
      await chunkedStorage.writeValues(
        Object.fromEntries(
          updates.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
    }
    for (const [key, value] of batch) {
      if (dirtyRecords.get(key) === value) {
        dirtyRecords.delete(key);
      }
    }
  };

  const flushRecords = (): Promise<void> => {
    lastWrite = lastWrite.then(writeDirtyRecords, writeDirtyRecords);
    return lastWrite;
  };

  const listKeys = async (prefix: string): Promise<string[]> => {
    await Promise.allSettled([lastWrite]);
    return (await chunkedStorage.listKeys()).filter(key =>
      key.startsWith(prefix),
    );
  };

  const loadState = async (prefix: string): Promise<Partial<RootState>> =>
    parseRecords(
      prefix,
      await chunkedStorage.readValues(await listKeys(prefix)),
    );

  return {
    loadDeviceState: () => loadState(DEVICE_PREFIX),
    loadAccountState: userId => loadState(getAccountPrefix(userId)),
    deleteAccountState: async userId => {
      for (const key of await listKeys(getAccountPrefix(userId))) {
        dirtyRecords.set(key, undefined);
      }
      await flushRecords();
    },
    saveChanges: (previous, next) => {
      for (const [key, value] of getChangedRecords(previous, next)) {
        dirtyRecords.set(key, value);
      }
      return flushRecords();
    },
  };
};
