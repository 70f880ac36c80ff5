import type { ClientPlatform } from '@/types/api.gen';

export interface Config {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** Selects the client IDs of the sign-in providers. */
  platform: ClientPlatform;
  /** The ISO 639 codes of the phone's languages, in order of preference. */
  deviceLanguages: string[];
  deviceTimeZone: string;
}
