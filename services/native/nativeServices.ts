import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { createSocketPush } from '@/services/api/socketPush';
import { type Adapters, createServices, type Services } from '@/services/services';

import { createNativeBattery } from './battery';
import { createUnavailableBilling } from './billing';
import { createNativeCamera } from './camera';
import { createNativeConfig, getConfiguredApiUrl } from './config';
import { createNativeConnectivity } from './connectivity';
import { createNativeCrashReporter } from './crashReporter';
import { createNativeDocumentPicker } from './documentPicker';
import { createNativeKeyValueStorage } from './keyValueStorage';
import { createNativeLinking } from './linking';
import { createNativeLocation } from './location';
import { createNativeMap } from './map';
import { createNativeNotifier } from './notifier';
import { createNativeProviderSignIn } from './providerSignIn';
import { createNativeSecureStorage } from './secureStorage';
import { createNativeSharing } from './sharing';

export function createNativeServices(overrides: Partial<Adapters> = {}): Services {
  return createServices({
    crashReporter: overrides.crashReporter ?? createNativeCrashReporter(),
    config: overrides.config ?? createNativeConfig(getConfiguredApiUrl()),
    battery: createNativeBattery(),
    billing: createUnavailableBilling(),
    camera: createNativeCamera(),
    connectivity: createNativeConnectivity(),
    createPush: createSocketPush,
    createUuid: randomUUID,
    documentPicker: createNativeDocumentPicker(),
    keyValueStorage: createNativeKeyValueStorage(),
    linking: createNativeLinking(),
    location: createNativeLocation(),
    map: createNativeMap({ hasIosGoogleMapsKey: Constants.expoConfig?.extra?.hasIosGoogleMapsKey === true }),
    notifier: createNativeNotifier(),
    providerSignIn: createNativeProviderSignIn(),
    secureStorage: createNativeSecureStorage(),
    sharing: createNativeSharing(),
    ...overrides,
  });
}
