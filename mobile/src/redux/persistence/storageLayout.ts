import type { CachedResponse, OfflineCacheState } from '../offlineCache';
import {
  ACCOUNT_SLICE_NAMES,
  DEVICE_SLICE_NAMES,
  type RootState,
} from '../rootReducer';
import { selectUserId } from '../session';

// Keys, each holding JSON:
//   version
//   device/<slice>
//   account/<user id or "guest">/<slice>
//   account/<user id or "guest">/offlineCache/<query key>

/** Increment this, and migrate in `openStateStorage`, when a stored shape changes. */
export const STORAGE_VERSION = 2;
export const VERSION_KEY = 'version';
export const DEVICE_PREFIX = 'device/';
const CACHE_PREFIX = 'offlineCache/';

export const getAccountPrefix = (userId: string | null): string =>
  `account/${userId ?? 'guest'}/`;

export const hasStoredStateChanged = (
  previous: RootState,
  next: RootState,
): boolean =>
  [...DEVICE_SLICE_NAMES, ...ACCOUNT_SLICE_NAMES, 'offlineCache' as const].some(
    name => previous[name] !== next[name],
  );

/** A storage key and its value. `undefined` marks a deletion. */
type StoredRecord = [key: string, value: unknown];

const diffValues = <Name extends string>(
  prefix: string,
  names: readonly Name[],
  previous: Record<NoInfer<Name>, unknown>,
  next: Record<NoInfer<Name>, unknown>,
): StoredRecord[] =>
  names
    .filter(name => previous[name] !== next[name])
    .map(name => [prefix + name, next[name]]);

/** Returns the records that differ between the two states. Each cached response has its own key, so writes stay small. */
export const getChangedRecords = (
  previous: RootState,
  next: RootState,
): StoredRecord[] => {
  const deviceRecords = diffValues(
    DEVICE_PREFIX,
    DEVICE_SLICE_NAMES,
    previous,
    next,
  );
  // An account switch changes which records are loaded, not their stored values.
  if (selectUserId(previous) !== selectUserId(next)) {
    return deviceRecords;
  }
  const accountPrefix = getAccountPrefix(selectUserId(next));
  const queryKeys =
    previous.offlineCache === next.offlineCache
      ? []
      : [
          ...Object.keys(previous.offlineCache),
          ...Object.keys(next.offlineCache),
        ];
  return [
    ...deviceRecords,
    ...diffValues(accountPrefix, ACCOUNT_SLICE_NAMES, previous, next),
    ...diffValues(
      accountPrefix + CACHE_PREFIX,
      queryKeys,
      previous.offlineCache,
      next.offlineCache,
    ),
  ];
};

/** Rebuilds slices from the JSON records whose keys start with `prefix`. */
export const parseRecords = (
  prefix: string,
  records: Record<string, string>,
): Partial<RootState> => {
  const slices: Record<string, unknown> = {};
  const offlineCache: OfflineCacheState = {};
  for (const [key, json] of Object.entries(records)) {
    const name = key.slice(prefix.length);
    if (name.startsWith(CACHE_PREFIX)) {
      offlineCache[name.slice(CACHE_PREFIX.length)] = JSON.parse(
        json,
      ) as CachedResponse;
    } else {
      slices[name] = JSON.parse(json);
    }
  }
  return { ...slices, offlineCache };
};
