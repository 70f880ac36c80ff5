const FIRST_RETRY_DELAY_MS = 1000;

/**
 * Returns the delay after `failureCount` consecutive failures, from 1. It doubles up to `maxDelayMs`, and half of it is
 * random, so that phones do not all return at once after an outage.
 */
export function calculateRetryDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(maxDelayMs, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
