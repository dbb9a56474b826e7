import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';

import type { paths } from '../../src/api/schema';
import type { Adapters } from '../../src/types/adapters.types';
import {
  buildErrorResponse,
  createFakeAuthRoutes,
  type RouteResponse,
} from './fakeAuthRoutes';

type Route = `${'POST' | 'DELETE'} ${keyof paths}`;
type Failure = 'offline' | 'timeout' | 401 | 429 | 500;

interface ReceivedRequest {
  route: Route;
  body: unknown;
  headers: Record<string, unknown>;
}

// Example: "Bearer session-token-1"
const BEARER_PATTERN = /^Bearer (.+)$/;

function getBearerToken(config: RequestConfig): string {
  return BEARER_PATTERN.exec(String(config.headers.Authorization))?.[1] ?? '';
}

function getUnauthorizedCode(route: Route) {
  switch (route) {
    case 'POST /auth/apple':
      return 'invalid_identity_token';
    case 'DELETE /account':
      return 'invalid_session_token';
    default:
      return 'invalid_code';
  }
}

/** Stays pending when config.timeout is 0, which disables axios's timeout. */
function rejectAfterTimeout(config: RequestConfig): Promise<never> {
  const message = `timeout of ${config.timeout}ms exceeded`;
  const error = new AxiosError(message, AxiosError.ECONNABORTED, config);
  return new Promise((_resolve, reject) => {
    if (config.timeout) {
      setTimeout(() => reject(error), config.timeout);
    }
  });
}

function settleResponse(config: RequestConfig, routeResponse: RouteResponse) {
  const response = { headers: {}, statusText: '', config, ...routeResponse };
  const { status } = response;
  if (config.validateStatus?.(status) === false) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  }
  return response;
}

export function createFakeAuthServer(clock: Adapters['clock']) {
  const { handlers, controls } = createFakeAuthRoutes(clock);

  async function handleRequest(config: RequestConfig): Promise<RouteResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}` as Route;
    const body = JSON.parse(config.data ?? 'null');
    fake.requests.push({ route, body, headers: config.headers.toJSON() });

    switch (fake.failure) {
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'timeout':
        return rejectAfterTimeout(config);
      case 401:
        return buildErrorResponse(401, getUnauthorizedCode(route));
      case 429:
        return {
          ...buildErrorResponse(429, 'rate_limited'),
          headers: { 'retry-after': String(fake.retryAfterSeconds) },
        };
      case 500:
        return { status: 500, data: 'Internal Server Error' };
    }

    switch (route) {
      case 'POST /auth/email/request':
        return handlers.requestEmailCode(body);
      case 'POST /auth/email/verify':
        return handlers.verifyEmailCode(body);
      case 'POST /auth/apple':
        return handlers.signInWithApple(body);
      case 'DELETE /account':
        return handlers.deleteAccount(getBearerToken(config));
      default:
        return { status: 404, data: 'Not Found' };
    }
  }

  const fake = {
    ...controls,
    /** While set, every request fails in this way and changes no state. */
    failure: null as Failure | null,
    retryAfterSeconds: 60,
    requests: [] as ReceivedRequest[],
    httpAdapter: async (config: RequestConfig): Promise<AxiosResponse> =>
      settleResponse(config, await handleRequest(config)),
  };
  return fake;
}
