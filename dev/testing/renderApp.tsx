import { createNavigationContainerRef, type InitialState, type NavigationContainerRef } from '@react-navigation/native';
import { cleanup, configure, render } from '@testing-library/react-native';

import { createApp } from '@/app/createApp';
import { buildAccount, SESSION_TOKEN } from '@/dev/api/accountFixtures';
import type { ApiData } from '@/dev/api/apiData';
import type { InMemoryApi } from '@/dev/api/inMemoryApi';
import { baseApi } from '@/store/baseApi';
import { type AppStore, createStore } from '@/store/createStore';
import type { Plan, Role } from '@/types/api.gen';
import type { RootStackParams, ScreenName, ScreenParams } from '@/types/navigation';

import { advanceTime, FRAME_DURATION_MS } from './clock';
import { user } from './queries';
import { createTestServices, type TestServices } from './testServices';

export interface RenderOptions<Name extends ScreenName> {
  /** Who is signed in. The default is `admin`. */
  role?: Role | 'noCompany' | 'signedOut';
  /** The default is `pro`. */
  plan?: Plan;
  /** The default is the role's home. */
  screen?: Name;
  params?: ScreenParams[Name];
  /** Replaces parts of the in-memory API's data. */
  data?: Partial<ApiData>;
  services?: TestServices;
}

export interface RenderedApp {
  api: InMemoryApi;
  navigation: NavigationContainerRef<RootStackParams>;
  services: TestServices;
  store: AppStore;
  user: typeof user;
}

const TAB_NAMES: ScreenName[] = ['Routes', 'Places', 'Map', 'Team', 'Alerts', 'MyHours', 'Today', 'Profile'];

// The default of 1 s is shorter than the app's first retry delay.
configure({ asyncUtilTimeout: 10_000 });

const launchedServices: TestServices[] = [];
let runningApp: RenderedApp | undefined;

/** Starts the whole app, signed in, against the in-memory API. */
export async function renderApp<Name extends ScreenName>(options: RenderOptions<Name> = {}): Promise<RenderedApp> {
  const { role = 'admin', plan, data, services = createTestServices() } = options;
  const account = buildAccount({ role: role === 'admin' || role === 'worker' ? role : undefined, plan });
  Object.assign(services.api.data, { account }, data);
  if (role !== 'signedOut') {
    await services.tokenStore.setToken(SESSION_TOKEN);
    services.offlineCache.updateEntries(services.api.data.account, {});
    await services.offlineCache.saveEntries();
  }
  return launchApp(services, buildNavigationState({ ...options, role }));
}

/** Ends the running app and cold-starts it from the same storage, on the role's home. */
export async function restartApp({ services }: RenderedApp): Promise<RenderedApp> {
  await stopApp();
  return launchApp(createTestServices(services));
}

async function launchApp(services: TestServices, initialState?: InitialState): Promise<RenderedApp> {
  const store = createStore(services);
  const App = createApp(services, store);
  const navigation = createNavigationContainerRef<RootStackParams>();
  launchedServices.push(services);
  runningApp = { api: services.api, navigation, services, store, user };
  await render(<App initialNavigationState={initialState} navigationRef={navigation} />);
  // Lets the stored session and the first responses load, so the first screen has its data on return.
  await advanceTime(FRAME_DURATION_MS);
  return runningApp;
}

/** Unmounts the app and clears the timers that would outlive the test. */
async function stopApp(): Promise<void> {
  if (!runningApp) return;
  const { services, store } = runningApp;
  runningApp = undefined;
  await cleanup();
  store.dispatch(baseApi.util.resetApiState());
  await services.offlineCache.saveEntries();
}

/** A pushed screen lies on the role's lightest tab, so that going back works. */
function buildNavigationState({ role, screen, params }: RenderOptions<ScreenName>): InitialState | undefined {
  if (!screen) return undefined;
  const route = { name: screen, params };
  if (role === 'signedOut') return { routes: [{ name: 'Welcome' }, route] };
  if (role === 'noCompany') return { routes: [{ name: 'CompanyChoice' }, route] };

  const [name, baseTab] = role === 'admin' ? ['AdminTabs', 'Team'] : ['WorkerTabs', 'Profile'];
  if (TAB_NAMES.includes(screen)) return { routes: [{ name, state: { routes: [route] } }] };
  return { routes: [{ name, state: { routes: [{ name: baseTab }] } }, route] };
}

afterEach(async () => {
  await stopApp();
  // Not part of stopApp, because detaching changes the stored workday that restartApp must find.
  for (const { tracker } of launchedServices.splice(0)) await tracker.detachMember();
});
