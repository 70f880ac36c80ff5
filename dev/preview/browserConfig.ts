import { version } from '@/package.json';
import type { Config } from '@/services/config';

const API_URL_KEY = 'preview/apiUrl';

export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** The `apiUrl` query parameter selects the server and is kept across reloads. */
export function createBrowserConfig(): Config {
  const apiUrl =
    getQueryParameter('apiUrl') ?? sessionStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:8080`;
  sessionStorage.setItem(API_URL_KEY, apiUrl);
  return {
    apiUrl,
    appVersion: version,
    platform: 'web',
    deviceLanguages: navigator.languages.map((languageTag) => languageTag.split('-')[0]),
    deviceTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
