import { calculateRetryDelayMs } from '@/utils/backoff';

import { ApiError } from '../api/apiError';
import type { Connectivity } from '../connectivity';
import { hasElapsed, NO_BACKOFF, type Throttles } from './throttles';

export const MAX_RETRY_DELAY_MS = 60_000;

interface RetryLoopDependencies {
  connectivity: Connectivity;
  throttles: Throttles;
}

/** Runs one pass over a queue at a time, and repeats it with backoff after a failure. */
export class RetryLoop {
  private isPassRequested = false;
  private isStopped = false;
  private activeRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribeFromConnectivity: () => void;

  constructor(
    private readonly dependencies: RetryLoopDependencies,
    private readonly backoffKey: 'outboxBackoff' | 'photoBackoff',
    private readonly runPass: () => Promise<{ hasDeferredEntries: boolean }>,
  ) {
    this.unsubscribeFromConnectivity = dependencies.connectivity.subscribe((isOnline) => {
      if (isOnline) void this.runNow();
    });
  }

  get isRunning(): boolean {
    return this.activeRun !== null;
  }

  /**
   * Runs a pass unless the backoff is in effect. It compares times because timers pause in the background, and it
   * ignores connectivity because that can be outdated there. Never rejects.
   */
  async runIfDue(): Promise<void> {
    const { failedAtMs, delayMs } = this.dependencies.throttles.values[this.backoffKey];
    if (hasElapsed(failedAtMs, delayMs)) await this.runNow();
  }

  /** Resolves after a pass that started after this call, or after a failure. Never rejects. */
  runNow(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isPassRequested = true;
    this.activeRun ??= this.runRequestedPasses();
    return this.activeRun;
  }

  /** Replaces the scheduled pass. While offline there is none, because reconnecting runs one. */
  scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStopped || !this.dependencies.connectivity.isOnline()) return;
    this.timer = setTimeout(() => void this.runNow(), delayMs);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.unsubscribeFromConnectivity();
  }

  private async runRequestedPasses(): Promise<void> {
    const { throttles } = this.dependencies;
    try {
      while (this.isPassRequested && !this.isStopped) {
        this.isPassRequested = false;
        clearTimeout(this.timer);
        const { hasDeferredEntries } = await this.runPass();
        const { failureCount } = throttles.values[this.backoffKey];
        if (failureCount > 0) void throttles.updateValues({ [this.backoffKey]: NO_BACKOFF });
        if (hasDeferredEntries) this.scheduleRun(MAX_RETRY_DELAY_MS);
      }
    } catch (error) {
      const failureCount = throttles.values[this.backoffKey].failureCount + 1;
      const retryAfterMs = (error instanceof ApiError && error.retryAfterMs) || 0;
      const backoffMs = calculateRetryDelayMs(failureCount, MAX_RETRY_DELAY_MS);
      const delayMs = Math.min(retryAfterMs + backoffMs, MAX_RETRY_DELAY_MS);
      void throttles.updateValues({ [this.backoffKey]: { failureCount, failedAtMs: Date.now(), delayMs } });
      this.scheduleRun(delayMs);
    }
    this.activeRun = null;
  }
}
