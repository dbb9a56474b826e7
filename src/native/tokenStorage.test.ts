import { NativeModules } from 'react-native';

const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};
// The library reads its native module at import.
NativeModules.RNKeychainManager = keychain;
const { tokenStorage } = require('./tokenStorage');

it.each([
  [
    {
      service: 'app.tillday.session',
      username: 'sessionToken',
      password: 'jwt',
    },
    'jwt',
  ],
  [false, null],
])('reads the keychain result %j as %p', async (result, expectedToken) => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(result);

  expect(await tokenStorage.getToken()).toBe(expectedToken);
});

it('rejects after a read error instead of reporting a missing token', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue({
    code: 'E_INTERNAL_ERROR',
  });

  await expect(tokenStorage.getToken()).rejects.toEqual({
    code: 'E_INTERNAL_ERROR',
  });
});

it('stores the token for this device only, without a biometric prompt', async () => {
  await tokenStorage.setToken('jwt');

  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'app.tillday.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'sessionToken',
    'jwt',
  );
});

it('clears the token of the same service', async () => {
  await tokenStorage.clearToken();

  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'app.tillday.session',
  });
});
