import { addSeconds } from 'date-fns/addSeconds';

import type { Session } from '../api/apiClient';
import type { ServiceContext } from './context';

export type AuthenticationService = ReturnType<
  typeof createAuthenticationService
>;

/** Proves an identity to the server. It does not change the signed-in account. */
export function createAuthenticationService({
  adapters,
  api,
  i18n,
  stores,
}: ServiceContext) {
  const { clock } = adapters;
  let unusedVerification: {
    email: string;
    code: string;
    session: Session;
  } | null = null;

  /** Sends nothing during the resend cooldown of the same address: its code is still valid. */
  async function requestEmailCode(email: string): Promise<void> {
    const { codeRequest } = stores.session.getState();
    if (codeRequest?.email === email && clock.getNow() < codeRequest.resendAt) {
      return;
    }
    const { resendAfterSeconds } = await api.requestEmailCode(
      { email },
      i18n.language,
    );
    stores.session.setState({
      codeRequest: {
        email,
        resendAt: addSeconds(clock.getNow(), resendAfterSeconds),
      },
    });
  }

  /** A code works once, so its session is kept for a retry until onVerified succeeds. */
  async function verifyEmailCode(
    email: string,
    code: string,
    onVerified: (session: Session) => Promise<void>,
  ): Promise<void> {
    if (
      unusedVerification?.email !== email ||
      unusedVerification.code !== code
    ) {
      unusedVerification = {
        email,
        code,
        session: await api.verifyEmailCode({ email, code }),
      };
    }
    await onVerified(unusedVerification.session);
    unusedVerification = null;
    stores.session.setState({ codeRequest: null });
  }

  /** Resolves to null when the user cancels. */
  async function authenticateWithApple() {
    const nonce = adapters.random.generateUuid();
    const credential = await adapters.appleSignIn.requestCredential(nonce);
    if (credential === null) {
      return null;
    }
    return {
      session: await api.verifyAppleToken({
        identityToken: credential.identityToken,
        nonce,
      }),
      authorizationCode: credential.authorizationCode,
    };
  }

  return { requestEmailCode, verifyEmailCode, authenticateWithApple };
}
