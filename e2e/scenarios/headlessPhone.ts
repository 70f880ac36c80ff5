import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { type AxiosAdapter, getAdapter } from 'axios';

import { ProblemError } from '@/dev/api/route';
import { createFakeBattery } from '@/dev/fakes/battery';
import { createFakeCamera } from '@/dev/fakes/camera';
import { createFakeConnectivity, type FakeConnectivity } from '@/dev/fakes/connectivity';
import { createFakeCrashReporter } from '@/dev/fakes/crashReporter';
import { createFakeLocation, type FakeLocation } from '@/dev/fakes/location';
import { createFakeNotifier } from '@/dev/fakes/notifier';
import { createFakeStorage, type FakeStorage } from '@/dev/fakes/storage';
import { createI18n } from '@/locales/i18n';
import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import { createTokenStore, type TokenStore } from '@/services/api/tokenStore';
import { createServerClock } from '@/services/serverClock';
import { createTracker, type Tracker } from '@/services/tracking/tracker';
import type { Coordinate } from '@/types/api.gen';
import { offsetCoordinate } from '@/utils/geo';

import type { Member } from '../support';
import type { ManualClock } from './manualClock';
import { DEPOT } from './shifts';

const POINT_INTERVAL_MS = 30_000;
const POINT_SPACING_M = 100;

export const NETWORK_STATES = ['online', 'offline', 'losingResponses', 'overloaded', 'failingIngest'] as const;

/** `losingResponses` drops every third response after the server handled the request. `failingIngest` is HTTP 500. */
export type NetworkState = (typeof NETWORK_STATES)[number];

/** What a restart of the app replaces. */
interface Runtime {
  apiClient: ApiClient;
  connectivity: FakeConnectivity;
  keyValueStorage: FakeStorage;
  location: FakeLocation;
  tracker: Tracker;
}

/** The app's tracker in Node, without a browser, for workdays of thousands of points. */
export interface HeadlessPhone extends Runtime {
  tokenStore: TokenStore;
  /** Whether fixes carry the true time instead of the device's. */
  hasSatelliteTime: boolean;
  emitFix: (position: Coordinate) => Promise<void>;
  /** Advances the clock by `durationMs`, with a fix every 30 s and 100 m. */
  driveNorth: (durationMs: number) => Promise<void>;
  setNetwork: (network: NetworkState) => void;
  /** Brings the app to the foreground. */
  openApp: () => Promise<void>;
  /** Kills the app. The location task stays registered, and continues in a runtime without screens. */
  restartApp: () => Promise<void>;
  close: () => Promise<void>;
}

function createRuntime(apiUrl: string, tokenStore: TokenStore, httpAdapter: AxiosAdapter, previous?: Runtime): Runtime {
  const connectivity = createFakeConnectivity();
  const keyValueStorage = createFakeStorage();
  const location = createFakeLocation();
  location.access.permission = 'always';
  if (previous) {
    connectivity.setOnline(previous.connectivity.isOnline());
    previous.keyValueStorage.items.forEach((value, key) => keyValueStorage.items.set(key, value));
    location.isUpdating = previous.location.isUpdating;
  }

  const serverClock = createServerClock(keyValueStorage);
  const apiClient = createApiClient({ apiUrl, serverClock, tokenStore, httpAdapter });
  const services = { apiClient, connectivity, keyValueStorage, location };
  const tracker = createTracker({
    ...services,
    battery: createFakeBattery(),
    camera: createFakeCamera(),
    crashReporter: createFakeCrashReporter(),
    createUuid: randomUUID,
    i18n: createI18n('en'),
    notifier: createFakeNotifier(),
    serverClock,
  });
  return { ...services, tracker };
}

export async function createHeadlessPhone(apiUrl: string, clock: ManualClock, worker: Member): Promise<HeadlessPhone> {
  const httpAgent = new Agent({ keepAlive: true });
  const tokenStore = createTokenStore(createFakeStorage());
  let network: NetworkState = 'online';
  let responseCount = 0;
  let northM = 0;

  function getInjectedError(url?: string): ProblemError | undefined {
    if (network === 'overloaded') return new ProblemError(503, 'serviceUnavailable');
    return network === 'failingIngest' && url === '/points/batch' ? new ProblemError(500, 'internalError') : undefined;
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    if (network === 'offline') throw new Error('The phone is offline');
    const problem = getInjectedError(config.url)?.problem;
    if (problem) return { config, status: problem.status, statusText: '', headers: {}, data: problem };

    await clock.waitForServer();
    const response = await getAdapter('http')({ ...config, httpAgent, proxy: false, maxRedirects: 0 });
    responseCount += 1;
    if (network === 'losingResponses' && responseCount % 3 === 0) throw new Error('The response was lost');
    return response;
  };

  const phone: HeadlessPhone = {
    ...createRuntime(apiUrl, tokenStore, httpAdapter),
    tokenStore,
    hasSatelliteTime: false,
    emitFix({ lat, lon }) {
      const recordedAtMs = phone.hasSatelliteTime ? clock.getNowMs() : Date.now();
      return phone.location.emitFixes([{ lat, lon, recordedAtMs, accuracyM: 12.5, speedMps: 8.4, isMocked: false }]);
    },
    async driveNorth(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += POINT_INTERVAL_MS) {
        await clock.advanceBy(POINT_INTERVAL_MS);
        northM += POINT_SPACING_M;
        await phone.emitFix(offsetCoordinate(DEPOT, northM));
      }
    },
    setNetwork(value) {
      network = value;
      phone.connectivity.setOnline(network !== 'offline');
    },
    openApp: () => phone.tracker.attachMember(worker.membershipId),
    restartApp() {
      const killedTracker = phone.tracker;
      Object.assign(phone, createRuntime(apiUrl, tokenStore, httpAdapter, phone));
      // This only cancels requests and timers: the new runtime has a copy of the storage from before it.
      return killedTracker.detachMember();
    },
    async close() {
      await phone.tracker.detachMember();
      httpAgent.destroy();
    },
  };
  await tokenStore.setToken(worker.token);
  await phone.openApp();
  return phone;
}
