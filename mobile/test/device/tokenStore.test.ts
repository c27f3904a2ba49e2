import { NativeModules } from 'react-native';

import { tokenStore } from '../../src/device/tokenStore';

const keychain = NativeModules.RNKeychainManager;
const tokens = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => {
  const items = new Map();
  keychain.setGenericPasswordForOptions.mockImplementation(
    async ({ service }, username, password) => {
      items.set(service, { username, password });
      return { service };
    },
  );
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({ service }) => items.get(service) ?? false,
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(
    async ({ service }) => items.delete(service),
  );
});

test('load returns the saved tokens', async () => {
  await tokenStore.save(tokens);

  expect(await tokenStore.load()).toEqual(tokens);
});

test('load returns null after clear', async () => {
  await tokenStore.save(tokens);

  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

test('tokens are bound to this phone and need no biometric prompt', async () => {
  await tokenStore.save(tokens);

  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('save rejects if the keychain stores nothing', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStore.save(tokens)).rejects.toThrow('did not store');
});

test('a keychain error is not reported as a missing session', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('locked'),
  );

  await expect(tokenStore.load()).rejects.toThrow('locked');
});
