import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';

import { createI18n, selectLanguage } from '@/locales/i18n';

import { type ApiClient, createApiClient } from './api/apiClient';
import { createTokenStore, type TokenStore } from './api/tokenStore';
import type { Config } from './config';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { Linking } from './linking';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** What an entry point hands in: the parts that differ between a phone, the browser preview and a test. */
export interface Adapters {
  config: Config;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  /** Replaces the network transport of the API client. */
  httpAdapter?: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

/** The adapters and the long-lived objects built on them. None of it needs a React tree. */
export interface Services extends Adapters {
  apiClient: ApiClient;
  i18n: I18n;
  tokenStore: TokenStore;
}

export function createServices<Provided extends Adapters>(adapters: Provided): Provided & Services {
  const { config, httpAdapter, secureStorage } = adapters;
  const tokenStore = createTokenStore(secureStorage);
  const apiClient = createApiClient({ apiUrl: config.apiUrl, tokenStore, httpAdapter });
  const i18n = createI18n(selectLanguage(config.deviceLanguages));
  return { ...adapters, apiClient, i18n, tokenStore };
}
