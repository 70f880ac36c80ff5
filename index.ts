import { registerPhoneApp } from '@/app/registerPhoneApp';
import { createNativeServices } from '@/services/native/nativeServices';

registerPhoneApp(createNativeServices());
