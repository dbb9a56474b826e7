import axios, { type AxiosAdapter } from 'axios';
import { z } from 'zod';

import { ApiError, toApiError } from './ApiError';
import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

type Schemas = components['schemas'];
export type Session = Schemas['Session'];
export type ApiClient = ReturnType<typeof createApiClient>;

const emailCodeSchema: z.ZodType<Schemas['EmailCodeResponse']> = z.object({
  expiresInSeconds: z.number(),
  resendAfterSeconds: z.number(),
});

const sessionSchema: z.ZodType<Session> = z.object({
  sessionToken: z.string(),
  account: z.object({
    userId: z.string(),
    email: z.string().nullable(),
    createdAt: z.string(),
  }),
});

/** Checks each successful response: a captive portal or proxy can answer 200 without reaching the server. */
export function createApiClient(apiUrl: string, httpAdapter?: AxiosAdapter) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
  });
  client.interceptors.response.use(undefined, error =>
    Promise.reject(toApiError(error)),
  );

  async function postJson<Response>(
    path: keyof paths,
    body: object,
    responseSchema: z.ZodType<Response>,
    headers?: Record<string, string>,
  ): Promise<Response> {
    const response = await client.post<unknown>(path, body, { headers });
    const result = responseSchema.safeParse(response.data);
    if (!result.success) {
      throw new ApiError('unavailable');
    }
    return result.data;
  }

  return {
    requestEmailCode: (body: Schemas['EmailCodeRequest'], language: string) =>
      postJson('/auth/email/request', body, emailCodeSchema, {
        'Accept-Language': language,
      }),

    verifyEmailCode: (body: Schemas['EmailVerifyRequest']) =>
      postJson('/auth/email/verify', body, sessionSchema),

    verifyAppleToken: (body: Schemas['AppleSignInRequest']) =>
      postJson('/auth/apple', body, sessionSchema),

    async deleteAccount(
      sessionToken: string,
      appleAuthorizationCode: string | null,
    ): Promise<void> {
      const response = await client.delete('/account' satisfies keyof paths, {
        headers: {
          Authorization: `Bearer ${sessionToken}`,
          'Apple-Authorization-Code': appleAuthorizationCode,
        },
      });
      if (response.status !== 204) {
        throw new ApiError('unavailable');
      }
    },
  };
}
