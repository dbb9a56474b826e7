import type {
  AppleCredential,
  AppleSignIn,
} from '../../src/types/adapters.types';

export const APPLE_IDENTITY_TOKEN = 'fake-apple-token';

interface FakeAppleSignIn extends AppleSignIn {
  isSupported: boolean;
  /** null makes the user cancel. */
  credential: AppleCredential | null;
  requestedNonces: string[];
}

export function createFakeAppleSignIn(): FakeAppleSignIn {
  const fake: FakeAppleSignIn = {
    isSupported: true,
    credential: {
      identityToken: APPLE_IDENTITY_TOKEN,
      authorizationCode: 'fake-authorization-code',
    },
    requestedNonces: [],
    isAvailable: () => fake.isSupported,
    async requestCredential(rawNonce) {
      fake.requestedNonces.push(rawNonce);
      return fake.credential;
    },
  };
  return fake;
}
