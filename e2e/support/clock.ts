import type { BrowserContext, Route } from '@playwright/test';

import type { DevServer } from './devServer';

/** Every test starts at 09:00 in Montevideo on this Tuesday. */
export const TEST_DATE = '2027-01-12';

/** Returns the RFC 3339 form of `localTime`, such as "10:30", in Montevideo. */
export function getTimestamp(localTime: string, date: string = TEST_DATE): string {
  return `${date}T${localTime}:00-03:00`;
}

/** The running clock that the server and the phones of a test share. */
export interface SharedClock {
  getNow(): Date;
  /** Jumps forward. A phone's timers that become due fire once. */
  advanceBy(durationMs: number): Promise<void>;
  advanceTo(timestamp: string): Promise<void>;
  addPhone(context: BrowserContext): Promise<void>;
}

export async function createSharedClock(server: DevServer, startTime: Date): Promise<SharedClock> {
  const contexts = new Set<BrowserContext>();
  let offsetMs = startTime.getTime() - Date.now();
  let pendingJump = Promise.resolve();
  const getNow = (): Date => new Date(Date.now() + offsetMs);

  async function moveClocks(durationMs: number): Promise<void> {
    offsetMs += durationMs;
    await Promise.all([...contexts].map((context) => context.clock.fastForward(durationMs)));
    await server.put('/dev/clock', { now: getNow() });
  }

  function advanceBy(durationMs: number): Promise<void> {
    pendingJump = moveClocks(durationMs);
    return pendingJump;
  }

  /** A response during a jump would synchronize the phone with the server's previous time. */
  async function delayRequestDuringJump(route: Route): Promise<void> {
    await pendingJump;
    await route.fallback();
  }

  await server.put('/dev/clock', { now: getNow() });
  return {
    getNow,
    advanceBy,
    advanceTo: (timestamp) => advanceBy(Date.parse(timestamp) - getNow().getTime()),
    async addPhone(context) {
      await context.clock.install({ time: getNow() });
      await context.route(`${server.url}/**`, delayRequestDuringJump);
      contexts.add(context);
      context.on('close', () => contexts.delete(context));
    },
  };
}
