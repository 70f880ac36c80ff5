import { createInMemoryApi, type InMemoryApi } from '@/dev/api/inMemoryApi';
import { createFakeConnectivity, type FakeConnectivity } from '@/dev/fakes/connectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from '@/dev/fakes/crashReporter';
import { createFakeLinking, type FakeLinking } from '@/dev/fakes/linking';
import { createFakeSharing, type FakeSharing } from '@/dev/fakes/sharing';
import { createFakeStorage, type FakeStorage } from '@/dev/fakes/storage';
import { type Adapters, createServices, type Services } from '@/services/services';

export interface TestAdapters extends Adapters {
  api: InMemoryApi;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  keyValueStorage: FakeStorage;
  linking: FakeLinking;
  secureStorage: FakeStorage;
  sharing: FakeSharing;
}

export type TestServices = TestAdapters & Services;

export function createTestAdapters(): TestAdapters {
  const connectivity = createFakeConnectivity();
  const api = createInMemoryApi(connectivity);
  return {
    api,
    config: {
      apiUrl: 'https://api.jornada.test',
      appVersion: '1.0.0',
      platform: 'ios',
      deviceLanguages: ['en'],
      deviceTimeZone: 'America/Montevideo',
    },
    connectivity,
    crashReporter: createFakeCrashReporter(),
    httpAdapter: api.httpAdapter,
    keyValueStorage: createFakeStorage(),
    linking: createFakeLinking(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(),
  };
}

/** Builds Services from fakes. Passing earlier services as `overrides` simulates a restart of the same phone. */
export function createTestServices(overrides: Partial<TestAdapters> = {}): TestServices {
  return createServices({ ...createTestAdapters(), ...overrides });
}
