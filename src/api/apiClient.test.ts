import { AxiosError } from 'axios';

import { createApiClient } from './apiClient';

const email = 'user@example.com';
const CALLS = {
  requestEmailCode: api => api.requestEmailCode({ email }, 'ko'),
  verifyEmailCode: api => api.verifyEmailCode({ email, code: '408215' }),
  verifyAppleToken: api =>
    api.verifyAppleToken({ identityToken: 'token', nonce: 'nonce' }),
  deleteAccount: api => api.deleteAccount('session-token', null),
};

function setUpClient() {
  const httpAdapter = jest.fn();
  return {
    httpAdapter,
    api: createApiClient('https://api.tillday.test', httpAdapter),
    getRequestHeaders: () => httpAdapter.mock.lastCall[0].headers.toJSON(),
  };
}

function buildStatusError(status, headers = {}) {
  return new AxiosError('Request failed', undefined, undefined, undefined, {
    status,
    headers,
  });
}

it.each([
  [401, 'unauthorized'],
  [422, 'invalidRequest'],
  [429, 'rateLimited'],
  [404, 'unavailable'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('maps status %d to %s', async (status, code) => {
  const { api, httpAdapter } = setUpClient();
  httpAdapter.mockRejectedValue(buildStatusError(status));

  await expect(CALLS.verifyEmailCode(api)).rejects.toMatchObject({
    name: 'ApiError',
    code,
  });
});

it.each([
  ['ERR_NETWORK', 'offline'],
  ['ECONNABORTED', 'timeout'],
  ['ETIMEDOUT', 'timeout'],
])('maps the transport error %s to %s', async (axiosCode, code) => {
  const { api, httpAdapter } = setUpClient();
  httpAdapter.mockRejectedValue(new AxiosError('Request failed', axiosCode));

  await expect(CALLS.verifyEmailCode(api)).rejects.toMatchObject({
    name: 'ApiError',
    code,
  });
});

it.each([
  ['3600', 3600],
  [undefined, 60],
  ['Fri, 08 Jan 2027 12:00:00 GMT', 60],
])('reads Retry-After %j as %d seconds', async (header, retryAfterSeconds) => {
  const { api, httpAdapter } = setUpClient();
  httpAdapter.mockRejectedValue(
    buildStatusError(429, { 'retry-after': header }),
  );

  await expect(CALLS.requestEmailCode(api)).rejects.toMatchObject({
    retryAfterSeconds,
  });
});

it.each(Object.keys(CALLS))(
  "%s rejects a proxy's HTML page with status 200",
  async callName => {
    const { api, httpAdapter } = setUpClient();
    httpAdapter.mockResolvedValue({
      status: 200,
      data: '<html>Log in to Wi-Fi</html>',
    });

    await expect(CALLS[callName](api)).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);

it('sets a 15-second timeout', async () => {
  const { api, httpAdapter } = setUpClient();
  httpAdapter.mockResolvedValue({ status: 204 });

  await CALLS.deleteAccount(api);

  expect(httpAdapter.mock.lastCall[0].timeout).toBe(15_000);
});

it("requests the e-mail in the app's language", async () => {
  const { api, httpAdapter, getRequestHeaders } = setUpClient();
  httpAdapter.mockResolvedValue({
    status: 202,
    data: { expiresInSeconds: 600, resendAfterSeconds: 60 },
  });

  await CALLS.requestEmailCode(api);

  expect(getRequestHeaders()['Accept-Language']).toBe('ko');
});

it.each([
  ['apple-code', 'apple-code'],
  [null, undefined],
])(
  'sends the Apple authorization code %j as the header value %j',
  async (authorizationCode, expected) => {
    const { api, httpAdapter, getRequestHeaders } = setUpClient();
    httpAdapter.mockResolvedValue({ status: 204 });

    await api.deleteAccount('session-token', authorizationCode);

    expect(getRequestHeaders()['Apple-Authorization-Code']).toBe(expected);
  },
);
