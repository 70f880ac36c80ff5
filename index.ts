import '@/services/native/intlPolyfills';

import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { createNativeServices } from '@/services/native/nativeServices';

registerRootComponent(createApp(createNativeServices()));
