import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { LogBox } from 'react-native';

import { registerPhoneApp } from '@/app/registerPhoneApp';
import { createNativeConfig } from '@/services/native/config';
import { createNativeKeyValueStorage } from '@/services/native/keyValueStorage';
import { createNativeServices } from '@/services/native/nativeServices';

import { BILLING_OUTCOMES, createFakeBilling } from './fakes/billing';
import { consoleCrashReporter } from './fakes/crashReporter';
import { createFakePush } from './fakes/push';
import { TestLogins } from './TestLogins';

// @gorhom/bottom-sheet and react-native-sortables pass dependency arrays to Reanimated's hooks.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

// The dev server runs on the same machine as the bundler.
const bundlerHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const billing = createFakeBilling(createNativeKeyValueStorage());

void registerDevMenuItems(
  BILLING_OUTCOMES.map((outcome) => ({
    name: `Sandbox purchases: ${outcome}`,
    callback: () => {
      billing.outcome = outcome;
    },
  })),
);

const services = createNativeServices({
  billing,
  config: createNativeConfig(`http://${bundlerHost}:8080`),
  crashReporter: consoleCrashReporter,
  createPush: createFakePush,
  WelcomeAccessory: TestLogins,
});

registerPhoneApp(services);
