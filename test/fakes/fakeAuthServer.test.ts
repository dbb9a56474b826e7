import axios from 'axios';

import { createFakeAdapters } from './createFakeAdapters';

const email = 'user@example.com';

function createClient() {
  const { apiUrl, authServer, httpAdapter } = createFakeAdapters();
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: 15_000,
  });
  return { authServer, client };
}

afterEach(() => jest.useRealTimers());

it('rejects a consumed code', async () => {
  const { authServer, client } = createClient();
  await client.post('/auth/email/request', { email });
  const body = { email, code: authServer.getLastCode() };
  await client.post('/auth/email/verify', body);

  await expect(client.post('/auth/email/verify', body)).rejects.toMatchObject({
    response: { status: 401, data: { code: 'invalid_code' } },
  });
});

it('deletes the account of the bearer token', async () => {
  const { authServer, client } = createClient();
  authServer.createSession('other@example.com');
  const { sessionToken } = authServer.createSession(email);

  await client.delete('/account', {
    headers: { Authorization: `Bearer ${sessionToken}` },
  });

  expect([...authServer.accountsByEmail.keys()]).toEqual(['other@example.com']);
});

it.each([
  ['offline', { code: 'ERR_NETWORK' }],
  ['timeout', { code: 'ECONNABORTED' }],
  [401, { response: { status: 401 } }],
  [429, { response: { status: 429, headers: { 'retry-after': '60' } } }],
  [500, { response: { status: 500 } }],
] as const)('rejects as axios does on %s', async (failure, expected) => {
  jest.useFakeTimers();
  const { authServer, client } = createClient();
  authServer.failure = failure;

  const result = client
    .post('/auth/email/request', { email })
    .catch(error => error);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject(expected);
});
