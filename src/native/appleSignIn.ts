import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';

import type { AppleCredential, AppleSignIn } from '../types/adapters.types';
import { hasErrorCode, hasErrorText } from './nativeErrors';

function createCredential(
  identityToken: string | null | undefined,
  authorizationCode: string | null,
): AppleCredential {
  if (!identityToken) {
    throw new Error('The Sign in with Apple response has no identity token');
  }
  return { identityToken, authorizationCode };
}

// On both platforms the library sends Apple the SHA-256 of the nonce.
export const iosAppleSignIn: AppleSignIn = {
  isAvailable: () => appleAuth.isSupported,

  async requestCredential(rawNonce) {
    try {
      const response = await appleAuth.performRequest({
        nonce: rawNonce,
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      return createCredential(
        response.identityToken,
        response.authorizationCode,
      );
    } catch (error) {
      if (hasErrorCode(error, appleAuth.Error.CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};

export function createAndroidAppleSignIn(
  serviceId = '',
  redirectUri = '',
): AppleSignIn {
  return {
    isAvailable: () => serviceId !== '' && redirectUri !== '',

    async requestCredential(rawNonce) {
      appleAuthAndroid.configure({
        clientId: serviceId,
        redirectUri,
        nonce: rawNonce,
        scope: appleAuthAndroid.Scope.EMAIL,
      });
      try {
        const response = await appleAuthAndroid.signIn();
        return createCredential(response.id_token, response.code);
      } catch (error) {
        // The Android module puts its error code in the message.
        if (hasErrorText(error, appleAuthAndroid.Error.SIGNIN_CANCELLED)) {
          return null;
        }
        throw error;
      }
    },
  };
}
