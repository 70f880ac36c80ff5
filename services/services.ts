import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';
import type { ComponentType } from 'react';

import { createI18n, selectLanguage } from '@/locales/i18n';

import { type ApiClient, createApiClient } from './api/apiClient';
import { createEventClient, type EventClient } from './api/eventClient';
import { createTokenStore, type TokenStore } from './api/tokenStore';
import type { Battery } from './battery';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Config } from './config';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DocumentPicker } from './documentPicker';
import type { Linking } from './linking';
import type { LocationProvider } from './location';
import type { MapService } from './map';
import type { Notifier } from './notifier';
import { createOfflineCache, type OfflineCache } from './offlineCache';
import type { ProviderSignIn } from './providerSignIn';
import type { Push } from './push';
import { createServerClock, type ServerClock } from './serverClock';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';
import { createTracker, type Tracker } from './tracking/tracker';

/** What an entry point hands in: the parts that differ between a phone, the browser preview and a test. */
export interface Adapters {
  battery: Battery;
  billing: Billing;
  camera: Camera;
  config: Config;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createPush: (events: EventClient) => Push;
  createUuid: () => string;
  documentPicker: DocumentPicker;
  /** Replaces the WebSocket client. */
  events?: EventClient;
  /** Replaces the network transport of the API client. */
  httpAdapter?: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  location: LocationProvider;
  map: MapService;
  notifier: Notifier;
  providerSignIn: ProviderSignIn;
  secureStorage: SecureStorage;
  sharing: Sharing;
  /** Rendered below the content of the Welcome screen. */
  WelcomeAccessory?: ComponentType;
}

/** The adapters and the long-lived objects built on them. None of it needs a React tree. */
export interface Services extends Adapters {
  apiClient: ApiClient;
  events: EventClient;
  i18n: I18n;
  offlineCache: OfflineCache;
  push: Push;
  serverClock: ServerClock;
  tokenStore: TokenStore;
  tracker: Tracker;
}

export function createServices<Provided extends Adapters>(adapters: Provided): Provided & Services {
  const { config, crashReporter, httpAdapter, keyValueStorage, secureStorage } = adapters;
  const { apiUrl } = config;
  const tokenStore = createTokenStore(secureStorage);
  const events = adapters.events ?? createEventClient({ apiUrl, tokenStore });
  const serverClock = createServerClock(keyValueStorage);
  const services = {
    ...adapters,
    apiClient: createApiClient({ apiUrl, serverClock, tokenStore, httpAdapter }),
    events,
    i18n: createI18n(selectLanguage(config.deviceLanguages)),
    offlineCache: createOfflineCache(keyValueStorage, crashReporter, config.appVersion),
    push: adapters.createPush(events),
    serverClock,
    tokenStore,
  };
  // createTracker defines the background location task, which must happen while the bundle is evaluated.
  return { ...services, tracker: createTracker(services) };
}
