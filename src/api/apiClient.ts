import axios, { type AxiosAdapter } from 'axios';

import { ApiError, toApiError } from './ApiError';
import type { components, paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

type Schemas = components['schemas'];
export type Session = Schemas['Session'];
export type ApiClient = ReturnType<typeof createApiClient>;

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
    headers?: Record<string, string>,
  ): Promise<Response> {
    const response = await client.post<Response>(path, body, { headers });
    return response.data;
  }

  return {
    requestEmailCode: (body: Schemas['EmailCodeRequest'], language: string) =>
      postJson<Schemas['EmailCodeResponse']>('/auth/email/request', body, {
        'Accept-Language': language,
      }),

    verifyEmailCode: (body: Schemas['EmailVerifyRequest']) =>
      postJson<Session>('/auth/email/verify', body),

    verifyAppleToken: (body: Schemas['AppleSignInRequest']) =>
      postJson<Session>('/auth/apple', body),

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
      // A captive portal or proxy can answer 200 without reaching the server.
      if (response.status !== 204) {
        throw new ApiError('unavailable');
      }
    },
  };
}
