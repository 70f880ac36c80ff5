import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createApp } from '@/app/createApp';
import { consoleCrashReporter } from '@/dev/fakes/crashReporter';
import { createFakePush } from '@/dev/fakes/push';
import { TestLogins } from '@/dev/TestLogins';
import { createNativeProviderSignIn } from '@/services/native/providerSignIn';
import { createServices, type Services } from '@/services/services';

import { createBrowserBilling } from './browserBilling';
import { createBrowserConfig } from './browserConfig';
import { createBrowserLinking } from './browserLinking';
import { createBrowserSharing } from './browserSharing';
import { createBrowserStorage } from './browserStorage';
import { createSimulatedDevice } from './device/simulatedDevice';
import { createBrowserDocumentPicker } from './documentPicker';
import { createPreviewMap } from './map';
import { createPreviewNotifier } from './notifier';

function createPreviewServices(): Services {
  const storage = createBrowserStorage();
  return createServices({
    ...createSimulatedDevice(),
    billing: createBrowserBilling(storage),
    config: createBrowserConfig(),
    crashReporter: consoleCrashReporter,
    createPush: createFakePush,
    createUuid: randomUUID,
    documentPicker: createBrowserDocumentPicker(),
    keyValueStorage: storage,
    linking: createBrowserLinking(),
    map: createPreviewMap(),
    notifier: createPreviewNotifier(),
    providerSignIn: createNativeProviderSignIn(),
    secureStorage: storage,
    sharing: createBrowserSharing(),
    WelcomeAccessory: TestLogins,
  });
}

// A sign-in provider redirects its pop-up window to this page, which only hands the result to the opener.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(createApp(createPreviewServices()));
