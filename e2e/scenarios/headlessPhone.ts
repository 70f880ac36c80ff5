import { randomUUID } from 'node:crypto';
import { Agent, type ClientRequest } from 'node:http';
import type { Socket } from 'node:net';

import { type AxiosAdapter, getAdapter } from 'axios';

import { createFakeBattery } from '@/dev/fakes/battery';
import { createFakeCamera } from '@/dev/fakes/camera';
import { createFakeConnectivity, type FakeConnectivity } from '@/dev/fakes/connectivity';
import { createFakeCrashReporter } from '@/dev/fakes/crashReporter';
import { createFakeLocation } from '@/dev/fakes/location';
import { createFakeNotifier } from '@/dev/fakes/notifier';
import { createFakeStorage } from '@/dev/fakes/storage';
import { createI18n } from '@/locales/i18n';
import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import { createTokenStore } from '@/services/api/tokenStore';
import { createServerClock } from '@/services/serverClock';
import { createTracker, type Tracker } from '@/services/tracking/tracker';
import type { Coordinate } from '@/types/api.gen';

import type { Fixtures, Member } from '../support';

/** The app's tracker in Node, without a browser, for workdays of thousands of points. */
export interface HeadlessPhone {
  apiClient: ApiClient;
  connectivity: FakeConnectivity;
  tracker: Tracker;
  /** Moves the phone's and the server's clock forward. */
  advanceClock: (durationMs: number) => Promise<void>;
  emitFix: (position: Coordinate) => Promise<void>;
  /** `byteCount` is what the sockets wrote and read, headers included. */
  getTraffic: () => { requestCount: number; byteCount: number };
  /** Also restores `Date.now`. */
  close: () => Promise<void>;
}

export async function createHeadlessPhone(
  { server, clock }: Pick<Fixtures, 'server' | 'clock'>,
  worker: Member,
): Promise<HeadlessPhone> {
  const getRealNowMs = Date.now;
  let nowMs = clock.getNow().getTime();
  Date.now = () => nowMs;

  const connectivity = createFakeConnectivity();
  const httpAgent = new Agent({ keepAlive: true });
  const sockets = new Set<Socket>();
  let requestCount = 0;
  const httpAdapter: AxiosAdapter = async (config) => {
    if (!connectivity.isOnline()) throw new Error('The phone is offline');
    const response = await getAdapter('http')({ ...config, httpAgent, proxy: false, maxRedirects: 0 });
    sockets.add((response.request as ClientRequest).socket as Socket);
    requestCount += 1;
    return response;
  };

  const keyValueStorage = createFakeStorage();
  const location = createFakeLocation();
  const tokenStore = createTokenStore(createFakeStorage());
  const apiClient = createApiClient({ apiUrl: server.url, tokenStore, httpAdapter });
  const tracker = createTracker({
    apiClient,
    battery: createFakeBattery(),
    camera: createFakeCamera(),
    connectivity,
    crashReporter: createFakeCrashReporter(),
    createUuid: randomUUID,
    i18n: createI18n('en'),
    keyValueStorage,
    location,
    notifier: createFakeNotifier(),
    serverClock: createServerClock(keyValueStorage),
  });
  await tokenStore.setToken(worker.token);
  await location.requestPermission();
  await tracker.attachMember(worker.membershipId);

  return {
    apiClient,
    connectivity,
    tracker,
    async advanceClock(durationMs) {
      nowMs += durationMs;
      await server.put('/dev/clock', { now: new Date(nowMs) });
    },
    emitFix: ({ lat, lon }) =>
      location.emitFixes([{ lat, lon, recordedAtMs: nowMs, accuracyM: 12.5, speedMps: 8.4, isMocked: false }]),
    getTraffic: () => ({
      requestCount,
      byteCount: [...sockets].reduce((sum, { bytesRead, bytesWritten }) => sum + bytesRead + bytesWritten, 0),
    }),
    async close() {
      await tracker.detachMember();
      httpAgent.destroy();
      Date.now = getRealNowMs;
    },
  };
}
