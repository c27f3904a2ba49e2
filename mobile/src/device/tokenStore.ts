import type { Tokens } from '@fullspin/contract/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from './types';

const SERVICE = 'app.fullspin.session';

export const tokenStore: TokenStore = {
  load: async () => {
    const item = await getGenericPassword({ service: SERVICE });
    return item ? (JSON.parse(item.password) as Tokens) : null;
  },

  save: async tokens => {
    const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      // iOS: readable by a refresh while the screen is locked, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: encrypted by a Keystore key, with no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword did not store the tokens');
    }
  },

  clear: async () => {
    await resetGenericPassword({ service: SERVICE });
  },
};
