import type { i18n as I18n } from 'i18next';

import type { ApiClient } from '../api/apiClient';
import type { Battery } from '../battery';
import type { Camera } from '../camera';
import type { Connectivity } from '../connectivity';
import type { CrashReporter } from '../crashReporter';
import type { LocationProvider } from '../location';
import type { Notifier } from '../notifier';
import type { ServerClock } from '../serverClock';
import type { KeyValueStorage } from '../storage';

export interface TrackerDependencies {
  apiClient: ApiClient;
  battery: Battery;
  camera: Camera;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  createUuid: () => string;
  i18n: I18n;
  keyValueStorage: KeyValueStorage;
  location: LocationProvider;
  notifier: Notifier;
  serverClock: ServerClock;
}
