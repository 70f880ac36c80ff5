import { calculateRetryDelayMs } from '@/utils/backoff';

import { ApiError } from '../api/apiError';
import type { Connectivity } from '../connectivity';

export const MAX_RETRY_DELAY_MS = 60_000;

/** Runs one pass over a queue at a time, and repeats it with backoff after a failure. */
export class RetryLoop {
  private failureCount = 0;
  private failedAtMs = 0;
  private retryDelayMs = 0;
  private isPassRequested = false;
  private isStopped = false;
  private activeRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribeFromConnectivity: () => void;

  constructor(
    private readonly runPass: () => Promise<{ hasDeferredEntries: boolean }>,
    private readonly connectivity: Connectivity,
  ) {
    this.unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
      if (isOnline) void this.runNow();
    });
  }

  /**
   * Runs a pass unless the backoff is in effect. It compares times because timers pause in the background, and it
   * ignores connectivity because that can be outdated there. Never rejects.
   */
  async runIfDue(): Promise<void> {
    if (Math.abs(Date.now() - this.failedAtMs) >= this.retryDelayMs) await this.runNow();
  }

  /** Resolves after a pass that started after this call, or after a failure. Never rejects. */
  runNow(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isPassRequested = true;
    this.activeRun ??= this.runRequestedPasses();
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.unsubscribeFromConnectivity();
  }

  private async runRequestedPasses(): Promise<void> {
    try {
      while (this.isPassRequested && !this.isStopped) {
        this.isPassRequested = false;
        clearTimeout(this.timer);
        const { hasDeferredEntries } = await this.runPass();
        this.failureCount = 0;
        this.retryDelayMs = 0;
        if (hasDeferredEntries) this.scheduleRun(MAX_RETRY_DELAY_MS);
      }
    } catch (error) {
      this.failureCount += 1;
      this.failedAtMs = Date.now();
      const retryAfterMs = (error instanceof ApiError && error.retryAfterMs) || 0;
      const backoffMs = calculateRetryDelayMs(this.failureCount, MAX_RETRY_DELAY_MS);
      this.retryDelayMs = Math.min(retryAfterMs + backoffMs, MAX_RETRY_DELAY_MS);
      this.scheduleRun(this.retryDelayMs);
    }
    this.activeRun = null;
  }

  private scheduleRun(delayMs: number): void {
    if (!this.isStopped && this.connectivity.isOnline()) this.timer = setTimeout(() => void this.runNow(), delayMs);
  }
}
