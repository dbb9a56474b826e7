import { addSeconds } from 'date-fns';

import type { components } from '../../src/api/schema';
import type { Adapters } from '../../src/types/adapters.types';
import { APPLE_IDENTITY_TOKEN } from './fakeAppleSignIn';

type Schemas = components['schemas'];

export interface RouteResponse {
  status: number;
  data: Schemas['EmailCodeResponse' | 'ErrorResponse' | 'Session'] | string;
  headers?: Record<string, string>;
}

const APPLE_EMAIL = 'apple-user@privaterelay.appleid.com';
const CODE_LIFETIME_SECONDS = 600;
// Example: "user@example.com"
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function buildErrorResponse(
  status: number,
  code: Schemas['ErrorResponse']['code'],
): RouteResponse {
  return { status, data: { code, message: `The request failed: ${code}` } };
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The handlers and state of the fake auth server, without its transport. */
export function createFakeAuthRoutes(clock: Adapters['clock']) {
  const accountsByEmail = new Map<string, Schemas['Account']>();
  const codesByEmail = new Map<string, { code: string; expiresAt: Date }>();
  const userIdsByToken = new Map<string, string>();
  const sentCodes: { email: string; code: string }[] = [];
  let accountCount = 0;
  let sessionCount = 0;

  function createAccount(email: string): Schemas['Account'] {
    accountCount += 1;
    const createdAt = clock.getNow().toISOString();
    const account = { userId: `user-${accountCount}`, email, createdAt };
    accountsByEmail.set(email, account);
    return account;
  }

  function createSession(email: string): Schemas['Session'] {
    const account = accountsByEmail.get(email) ?? createAccount(email);
    sessionCount += 1;
    const sessionToken = `session-token-${sessionCount}`;
    userIdsByToken.set(sessionToken, account.userId);
    return { sessionToken, account };
  }

  const handlers = {
    requestEmailCode(body: Schemas['EmailCodeRequest']): RouteResponse {
      const email = normalizeEmail(body.email);
      if (!EMAIL_PATTERN.test(email)) {
        return buildErrorResponse(422, 'invalid_request');
      }
      const code = String(100_001 + sentCodes.length);
      const expiresAt = addSeconds(clock.getNow(), CODE_LIFETIME_SECONDS);
      codesByEmail.set(email, { code, expiresAt });
      sentCodes.push({ email, code });
      return {
        status: 202,
        data: {
          expiresInSeconds: CODE_LIFETIME_SECONDS,
          resendAfterSeconds: 60,
        },
      };
    },
    verifyEmailCode(body: Schemas['EmailVerifyRequest']): RouteResponse {
      const email = normalizeEmail(body.email);
      const issued = codesByEmail.get(email);
      if (issued?.code !== body.code || issued.expiresAt <= clock.getNow()) {
        return buildErrorResponse(401, 'invalid_code');
      }
      codesByEmail.delete(email);
      return { status: 200, data: createSession(email) };
    },
    signInWithApple(body: Schemas['AppleSignInRequest']): RouteResponse {
      return body.identityToken === APPLE_IDENTITY_TOKEN
        ? { status: 200, data: createSession(APPLE_EMAIL) }
        : buildErrorResponse(401, 'invalid_identity_token');
    },
    deleteAccount(sessionToken: string): RouteResponse {
      const userId = userIdsByToken.get(sessionToken);
      if (userId === undefined) {
        return buildErrorResponse(401, 'invalid_session_token');
      }
      for (const [email, account] of accountsByEmail) {
        if (account.userId === userId) {
          accountsByEmail.delete(email);
          codesByEmail.delete(email);
        }
      }
      return { status: 204, data: '' };
    },
  };

  const controls = {
    accountsByEmail,
    sentCodes,
    createSession,
    getLastCode: () => sentCodes.at(-1)?.code,
    expireTokens: () => userIdsByToken.clear(),
  };

  return { handlers, controls };
}
