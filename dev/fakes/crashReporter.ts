import type { CrashReporter } from '@/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  reports: { error: unknown; context: string }[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: FakeCrashReporter['reports'] = [];
  return { reports, recordError: (error, context) => void reports.push({ error, context }) };
}

export const consoleCrashReporter: CrashReporter = {
  recordError: (error, context) => console.error(`Non-fatal error in ${context}:`, error),
};
