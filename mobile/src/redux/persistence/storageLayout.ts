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
export const STORAGE_VERSION = 1;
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

/** Maps `state` to its stored values by key. Each cached response has its own key, so writes stay small. */
export const toRecords = (state: RootState): Map<string, unknown> => {
  const accountPrefix = getAccountPrefix(selectUserId(state));
  const records = new Map<string, unknown>();
  for (const name of DEVICE_SLICE_NAMES) {
    records.set(DEVICE_PREFIX + name, state[name]);
  }
  for (const name of ACCOUNT_SLICE_NAMES) {
    records.set(accountPrefix + name, state[name]);
  }
  for (const [queryKey, response] of Object.entries(state.offlineCache)) {
    records.set(accountPrefix + CACHE_PREFIX + queryKey, response);
  }
  return records;
};

/** Rebuilds slices from the JSON records whose keys start with `prefix`. */
export const parseRecords = (
  prefix: string,
  records: Record<string, string | null>,
): Partial<RootState> => {
  const slices: Record<string, unknown> = {};
  const offlineCache: OfflineCacheState = {};
  for (const [key, json] of Object.entries(records)) {
    const name = key.slice(prefix.length);
    if (json !== null && name.startsWith(CACHE_PREFIX)) {
      offlineCache[name.slice(CACHE_PREFIX.length)] = JSON.parse(
        json,
      ) as CachedResponse;
    } else if (json !== null) {
      slices[name] = JSON.parse(json);
    }
  }
  return { ...slices, offlineCache };
};
