import { createFakeStorage } from '@/dev/fakes/storage';

import { createEventClient } from './eventClient';
import { createTokenStore } from './tokenStore';

let sockets: FakeSocket[] = [];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();
  url: string;

  constructor(url: string) {
    this.url = url;
    sockets.push(this);
  }

  receiveEvent(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

async function connectClient() {
  const tokenStore = createTokenStore(createFakeStorage());
  await tokenStore.setToken('token-1');
  const client = createEventClient({ apiUrl: 'https://api.jornada.test', tokenStore });
  const listener = jest.fn();
  client.subscribe(listener);
  client.connect();
  return { client, listener };
}

/** Closes the newest socket and returns the time until the client opens the next one. */
function measureRetryDelayMs() {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeSocket;
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('sends the token as the first message and not in the URL', async () => {
  await connectClient();

  sockets[0].onopen();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets[0].url).toBe('wss://api.jornada.test/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"token-1"}']]);
});

it('is connected from the first server event', async () => {
  const { client } = await connectClient();
  expect(client.isConnected()).toBe(false);

  sockets[0].receiveEvent('snapshotRequired');

  expect(client.isConnected()).toBe(true);
});

it('doubles the retry delay up to 30 s', async () => {
  await connectClient();

  expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the retry delay after a server event', async () => {
  await connectClient();
  measureRetryDelayMs();
  measureRetryDelayMs();

  sockets.at(-1).receiveEvent('snapshotRequired');

  expect(measureRetryDelayMs()).toBe(1000);
});

it('keeps a connection that receives heartbeats', async () => {
  await connectClient();

  for (let count = 0; count < 10; count++) {
    sockets[0].receiveEvent('heartbeat');
    jest.advanceTimersByTime(25_000);
  }

  expect(sockets).toHaveLength(1);
});

it('replaces a connection that misses two heartbeats', async () => {
  await connectClient();
  sockets[0].receiveEvent('heartbeat');

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('replaces a connection that never opens', async () => {
  await connectClient();

  jest.advanceTimersByTime(16_000);

  expect(sockets).toHaveLength(2);
});

it('reports close code 4401 as sessionRejected', async () => {
  const { listener } = await connectClient();

  sockets[0].onclose({ code: 4401 });

  expect(listener).toHaveBeenCalledWith({ type: 'sessionRejected' });
});

it('ignores events of a replaced socket', async () => {
  const { client, listener } = await connectClient();
  client.connect();

  sockets[0].receiveEvent('alertsChanged');

  expect(listener).not.toHaveBeenCalled();
});

it('does not reconnect after disconnect', async () => {
  const { client } = await connectClient();
  sockets[0].onclose({ code: 1006 });

  client.disconnect();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
