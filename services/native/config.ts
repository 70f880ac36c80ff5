import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { Config } from '@/services/config';
import type { ClientPlatform } from '@/types/api.gen';

/** Returns the API_URL that the app was built with. */
export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing: set API_URL when building the app');
  return apiUrl;
}

export function createNativeConfig(apiUrl: string): Config {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    appVersion: Constants.expoConfig?.version ?? '',
    platform: Platform.OS as ClientPlatform,
    deviceLanguages: getLocales().flatMap((locale) => locale.languageCode ?? []),
    deviceTimeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}
