import { createFakeStorage } from '@/dev/fakes/storage';
import { createServerClock } from '@/services/serverClock';

import { createApiClient } from './apiClient';
import { isRetryableError } from './apiError';
import { createTokenStore } from './tokenStore';

const HTML_HEADERS = { 'content-type': 'text/html' };

function buildProblem(status, code, details = {}) {
  return { status, data: JSON.stringify({ title: code, detail: 'ana@example.com', status, code, ...details }) };
}

function createClient(respond) {
  const secureStorage = createFakeStorage();
  secureStorage.items.set('sessionToken', 'first-token');
  const tokenStore = createTokenStore(secureStorage);
  const httpAdapter = jest.fn(async (config) => ({ config, headers: {}, ...(await respond()) }));
  const serverClock = createServerClock(createFakeStorage());
  const client = createApiClient({ apiUrl: 'https://api.jornada.test', serverClock, tokenStore, httpAdapter });
  return { client, httpAdapter, secureStorage, serverClock, tokenStore };
}

function getRequestError(respond, request = {}) {
  return createClient(respond)
    .client.sendRequest({ url: '/me', ...request })
    .catch((error) => error);
}

it('returns the parsed body', async () => {
  const { client } = createClient(() => ({ status: 200, data: '{"status":"ok"}' }));

  expect(await client.sendRequest({ url: '/healthz' })).toEqual({ status: 'ok' });
});

it('sends the stored token as a bearer header', async () => {
  const { client, httpAdapter } = createClient(() => ({ status: 204 }));

  await client.sendRequest({ url: '/me' });

  expect(httpAdapter.mock.calls[0][0].headers.Authorization).toBe('Bearer first-token');
});

it.each([
  ['a network error', () => Promise.reject(new Error('Network Error'))],
  ["a captive portal's page", () => ({ status: 200, data: '<html></html>', headers: HTML_HEADERS })],
  ["a proxy's 401", () => ({ status: 401, data: '<html></html>', headers: HTML_HEADERS })],
  ["a gateway's JSON error", () => ({ status: 403, data: '{"code":"blocked"}' })],
  ['an empty 502', () => ({ status: 502, data: '' })],
])('reports %s as an unreachable server', async (_, respond) => {
  expect(await getRequestError(respond)).toMatchObject({ code: 'serverUnreachable' });
});

it("rejects a captive portal's page in place of a file", async () => {
  const respond = () => ({ status: 200, data: new ArrayBuffer(8), headers: HTML_HEADERS });

  expect(await getRequestError(respond, { responseType: 'arraybuffer' })).toMatchObject({ code: 'serverUnreachable' });
});

it('reads the problem of a failed file request', async () => {
  const { status, data } = buildProblem(402, 'featureLocked');
  const respond = () => ({ status, data: Uint8Array.from(Buffer.from(data)).buffer });

  expect(await getRequestError(respond, { responseType: 'arraybuffer' })).toMatchObject({ code: 'featureLocked' });
});

it('exposes the field and limit of a problem', async () => {
  const error = await getRequestError(() => buildProblem(400, 'stopLimitExceeded', { field: 'stops', limit: 50 }));

  expect(error).toMatchObject({ code: 'stopLimitExceeded', status: 400, field: 'stops', limit: 50 });
});

it('exposes Retry-After in milliseconds', async () => {
  const error = await getRequestError(() => ({ ...buildProblem(429, 'rateLimited'), headers: { 'retry-after': '7' } }));

  expect(error.retryAfterMs).toBe(7000);
});

it("keeps the problem's detail out of the error message", async () => {
  const error = await getRequestError(() => buildProblem(400, 'invalidRequest'));

  expect(error.message).not.toContain('ana@example.com');
});

it.each([
  [503, 'serviceUnavailable', true],
  [500, 'internalError', true],
  [401, 'unauthenticated', false],
  [404, 'notFound', false],
])('treats %i %s as retryable: %s', async (status, code, expected) => {
  expect(isRetryableError(await getRequestError(() => buildProblem(status, code)))).toBe(expected);
});

it('sends nothing while secure storage is unreadable', async () => {
  const { client, httpAdapter, secureStorage } = createClient(() => ({ status: 204 }));
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(client.sendRequest({ url: '/me' })).rejects.toMatchObject({ code: 'tokenUnavailable' });

  expect(httpAdapter).not.toHaveBeenCalled();
});

it('reads secure storage again after a failed read', async () => {
  const { secureStorage, tokenStore } = createClient(() => ({ status: 204 }));
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(tokenStore.getToken()).rejects.toThrow();

  expect(await tokenStore.getToken()).toBe('first-token');
});

it('does not publish the 401 of a token that was replaced meanwhile', async () => {
  const { client, tokenStore } = createClient(async () => {
    await tokenStore.setToken('second-token');
    return buildProblem(401, 'unauthenticated');
  });
  const listener = jest.fn();
  client.subscribeToErrors(listener);

  await expect(client.sendRequest({ url: '/me' })).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(listener).not.toHaveBeenCalled();
});

describe('serverTime', () => {
  const serverTime = '2027-01-12T09:00:00Z';
  const serverTimeMs = Date.parse(serverTime);

  it('synchronizes the clock', async () => {
    jest.setSystemTime(serverTimeMs - 3_600_000);
    const { client, serverClock } = createClient(() => ({ status: 200, data: { serverTime } }));

    await client.sendRequest({ url: '/me' });

    expect(serverClock.getNowMs()).toBe(serverTimeMs);
  });

  it('does not set the clock back when the app was suspended for an hour during the request', async () => {
    jest.setSystemTime(serverTimeMs);
    const { client, serverClock } = createClient(() => {
      jest.setSystemTime(serverTimeMs + 3_600_000);
      return { status: 200, data: { serverTime } };
    });

    await client.sendRequest({ url: '/me' });

    expect(serverClock.getNowMs()).toBe(serverTimeMs + 3_600_000);
  });
});
