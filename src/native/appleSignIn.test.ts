import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';

import { createAndroidAppleSignIn, iosAppleSignIn } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
  appleAuthAndroid: {
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    Scope: { EMAIL: 'EMAIL' },
    configure: jest.fn(),
    signIn: jest.fn(),
  },
}));

const CREDENTIAL = { identityToken: 'jwt', authorizationCode: 'c0de' };

describe('on iOS', () => {
  it('requests a credential with the raw nonce and the e-mail scope', async () => {
    appleAuth.performRequest.mockResolvedValue({
      ...CREDENTIAL,
      user: '001234.abc',
      email: null,
    });

    expect(await iosAppleSignIn.requestCredential('nonce')).toEqual(CREDENTIAL);
    expect(appleAuth.performRequest).toHaveBeenLastCalledWith({
      nonce: 'nonce',
      requestedOperation: 1,
      requestedScopes: [0],
    });
  });

  it('resolves to null when the user cancels', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await iosAppleSignIn.requestCredential('nonce')).toBeNull();
  });

  it('rejects for another error code', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1000' });

    await expect(iosAppleSignIn.requestCredential('nonce')).rejects.toEqual({
      code: '1000',
    });
  });

  it('rejects a response without an identity token', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: null,
      authorizationCode: null,
    });

    await expect(iosAppleSignIn.requestCredential('nonce')).rejects.toThrow(
      'no identity token',
    );
  });
});

describe('on Android', () => {
  const appleSignIn = createAndroidAppleSignIn(
    'app.tillday.web',
    'https://example.com/apple',
  );

  it.each([
    ['app.tillday.web', 'https://example.com/apple', true],
    ['app.tillday.web', undefined, false],
    [undefined, 'https://example.com/apple', false],
  ])(
    'with serviceId %p and redirectUri %p has availability %p',
    (serviceId, redirectUri, expected) => {
      expect(
        createAndroidAppleSignIn(serviceId, redirectUri).isAvailable(),
      ).toBe(expected);
    },
  );

  it('requests a credential with the raw nonce and the e-mail scope', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'jwt',
      code: 'c0de',
      state: 'state',
    });

    expect(await appleSignIn.requestCredential('nonce')).toEqual(CREDENTIAL);
    expect(appleAuthAndroid.configure).toHaveBeenLastCalledWith({
      clientId: 'app.tillday.web',
      redirectUri: 'https://example.com/apple',
      nonce: 'nonce',
      scope: 'EMAIL',
    });
  });

  it('resolves to null when the user cancels', async () => {
    appleAuthAndroid.signIn.mockRejectedValue({
      code: 'EUNSPECIFIED',
      message: 'E_SIGNIN_CANCELLED_ERROR',
    });

    expect(await appleSignIn.requestCredential('nonce')).toBeNull();
  });

  it('rejects when the sign-in fails', async () => {
    appleAuthAndroid.signIn.mockRejectedValue({
      code: 'E_SIGNIN_FAILED_ERROR',
    });

    await expect(appleSignIn.requestCredential('nonce')).rejects.toEqual({
      code: 'E_SIGNIN_FAILED_ERROR',
    });
  });
});
