import type { ServerEvent, SessionToken } from '@/types/api.gen';
import { calculateRetryDelayMs } from '@/utils/backoff';
import { createEmitter } from '@/utils/emitter';

import type { TokenStore } from './tokenStore';

const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 s.
const IDLE_TIMEOUT_MS = 60_000;
const MAX_RETRY_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** `connectionChanged` reports a change of `isConnected`. `sessionRejected`: the session or the membership ended. */
export type ClientEvent = ServerEvent | { type: 'connectionChanged' } | { type: 'sessionRejected' };

/** The WebSocket of `GET /events`. Between `connect` and `disconnect` it reconnects by itself. */
export interface EventClient {
  /** Opens a new connection at once, and closes the previous one. */
  connect: () => void;
  disconnect: () => void;
  isConnected: () => boolean;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (event: ClientEvent) => void) => () => void;
}

interface EventClientOptions {
  apiUrl: string;
  tokenStore: TokenStore;
}

export function createEventClient({ apiUrl, tokenStore }: EventClientOptions): EventClient {
  const { emit: emitEvent, subscribe } = createEmitter<ClientEvent>();
  let activeSocket: WebSocket | undefined;
  /** The timeout of `activeSocket`, or the retry delay while there is none. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isConnected = false;

  function setIsConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    emitEvent({ type: 'connectionChanged' });
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (activeSocket) {
      activeSocket.onopen = activeSocket.onmessage = activeSocket.onclose = null;
      activeSocket.close();
      activeSocket = undefined;
    }
    setIsConnected(false);
  }

  function scheduleRetry(): void {
    disconnect();
    failureCount += 1;
    restartTimer(connect, calculateRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS));
  }

  async function sendToken(socket: WebSocket): Promise<void> {
    const token = await tokenStore.getToken().catch(() => null);
    if (socket !== activeSocket) return;
    if (token) socket.send(JSON.stringify({ token } satisfies SessionToken));
    else scheduleRetry();
  }

  function connect(): void {
    disconnect();
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    activeSocket = socket;
    restartTimer(scheduleRetry, CONNECT_TIMEOUT_MS);

    socket.onopen = () => void sendToken(socket);
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      restartTimer(scheduleRetry, IDLE_TIMEOUT_MS);
      setIsConnected(true);
      emitEvent(JSON.parse(data as string) as ServerEvent);
    };
    socket.onclose = ({ code }) => {
      scheduleRetry();
      if (code === SESSION_ENDED_CLOSE_CODE) emitEvent({ type: 'sessionRejected' });
    };
  }

  return {
    connect,
    disconnect,
    isConnected: () => isConnected,
    subscribe,
  };
}
