import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { Fixtures } from '../support';

/** Replaces `Date.now` of the test process, which is the clock of every headless phone. */
export interface ManualClock {
  /** The lead of `Date.now` over the true time. */
  deviceOffsetMs: number;
  /** Returns the true time, which is also the server's. */
  getNowMs: () => number;
  advanceBy: (durationMs: number) => Promise<void>;
  /** Resolves once the server has the time of the last `advanceBy`. */
  waitForServer: () => Promise<void>;
  uninstall: () => void;
}

/** Starts at the next whole minute. */
export function installManualClock({ server, clock }: Pick<Fixtures, 'server' | 'clock'>): ManualClock {
  const getRealNowMs = Date.now;
  let nowMs = roundToNearestMinutes(clock.getNow(), { roundingMethod: 'ceil' }).getTime();
  const setServerClock = (): Promise<void> => server.put('/dev/clock', { now: new Date(nowMs) });
  let serverUpdate = setServerClock();

  const manualClock: ManualClock = {
    deviceOffsetMs: 0,
    getNowMs: () => nowMs,
    advanceBy(durationMs) {
      nowMs += durationMs;
      serverUpdate = setServerClock();
      return serverUpdate;
    },
    waitForServer: () => serverUpdate,
    uninstall() {
      Date.now = getRealNowMs;
    },
  };
  Date.now = () => nowMs + manualClock.deviceOffsetMs;
  return manualClock;
}
