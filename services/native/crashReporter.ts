import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/services/crashReporter';
import { redactError } from '@/utils/redactError';

export function createNativeCrashReporter(): CrashReporter {
  // A build without Firebase files has no default app, and getCrashlytics would throw.
  if (getApps().length === 0) return { recordError: () => undefined };

  // getCrashlytics installs the global handler that reports fatal errors, so this wrapper runs before it.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { recordError: (error, context) => recordError(crashlytics, redactError(error), context) };
}
