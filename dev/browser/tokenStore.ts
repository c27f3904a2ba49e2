import type { Tokens } from '@fullspin/contract/auth';
import type { TokenStore } from '@fullspin/mobile/src/device/types';

import { STORAGE_KEYS } from './storageKeys';

export const tokenStore: TokenStore = {
  load: async () =>
    JSON.parse(
      localStorage.getItem(STORAGE_KEYS.tokens) ?? 'null',
    ) as Tokens | null,
  save: async tokens =>
    localStorage.setItem(STORAGE_KEYS.tokens, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEYS.tokens),
};
