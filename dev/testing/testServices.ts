import { randomUUID } from 'node:crypto';

import { createInMemoryApi, type InMemoryApi } from '@/dev/api/inMemoryApi';
import { createFakeBattery, type FakeBattery } from '@/dev/fakes/battery';
import { createFakeBilling, type FakeBilling } from '@/dev/fakes/billing';
import { createFakeCamera, type FakeCamera } from '@/dev/fakes/camera';
import { createFakeConnectivity, type FakeConnectivity } from '@/dev/fakes/connectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from '@/dev/fakes/crashReporter';
import { createFakeDocumentPicker, type FakeDocumentPicker } from '@/dev/fakes/documentPicker';
import { createFakeEventClient, type FakeEventClient } from '@/dev/fakes/eventClient';
import { createFakeLinking, type FakeLinking } from '@/dev/fakes/linking';
import { createFakeLocation, type FakeLocation } from '@/dev/fakes/location';
import { createFakeMap } from '@/dev/fakes/map';
import { createFakeNotifier, type FakeNotifier } from '@/dev/fakes/notifier';
import { createFakeProviderSignIn } from '@/dev/fakes/providerSignIn';
import { createFakePush } from '@/dev/fakes/push';
import { createFakeSharing, type FakeSharing } from '@/dev/fakes/sharing';
import { createFakeStorage, type FakeStorage } from '@/dev/fakes/storage';
import { type Adapters, createServices, type Services } from '@/services/services';

export interface TestAdapters extends Adapters {
  api: InMemoryApi;
  battery: FakeBattery;
  billing: FakeBilling;
  camera: FakeCamera;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  documentPicker: FakeDocumentPicker;
  events: FakeEventClient;
  keyValueStorage: FakeStorage;
  linking: FakeLinking;
  location: FakeLocation;
  notifier: FakeNotifier;
  secureStorage: FakeStorage;
  sharing: FakeSharing;
}

export type TestServices = TestAdapters & Services;

export function createTestAdapters(): TestAdapters {
  const connectivity = createFakeConnectivity();
  const api = createInMemoryApi(connectivity);
  const keyValueStorage = createFakeStorage();
  return {
    api,
    battery: createFakeBattery(),
    billing: createFakeBilling(keyValueStorage),
    camera: createFakeCamera(),
    config: {
      apiUrl: 'https://api.jornada.test',
      appVersion: '1.0.0',
      platform: 'ios',
      deviceLanguages: ['en'],
      deviceTimeZone: 'America/Montevideo',
    },
    connectivity,
    crashReporter: createFakeCrashReporter(),
    createPush: createFakePush,
    createUuid: randomUUID,
    documentPicker: createFakeDocumentPicker(),
    events: createFakeEventClient(),
    httpAdapter: api.httpAdapter,
    keyValueStorage,
    linking: createFakeLinking(),
    location: createFakeLocation(),
    map: createFakeMap(),
    notifier: createFakeNotifier(),
    providerSignIn: createFakeProviderSignIn(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
  };
}

/** Builds Services from fakes. Passing earlier services as `overrides` simulates a restart of the same phone. */
export function createTestServices(overrides: Partial<TestAdapters> = {}): TestServices {
  return createServices({ ...createTestAdapters(), ...overrides });
}
