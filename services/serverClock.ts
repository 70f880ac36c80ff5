import { createEmitter } from '@/utils/emitter';

import type { KeyValueStorage } from './storage';

const OFFSET_KEY = 'tracking/v1/clockOffsetMs';
const TOLERANCE_MS = 1000;
const MAX_FIX_DELIVERY_DELAY_MS = 30_000;

/** The device's clock, corrected by its offset from the server's. */
export interface ServerClock {
  /** Resolves once the stored offset is in use. */
  waitUntilLoaded: () => Promise<void>;
  /** Never goes backward, unless the server's time says so. */
  getNowMs: () => number;
  getOffsetMs: () => number;
  /** Converts the time of a location fix. The result is at most `getNowMs()`. */
  correctFixTime: (fixTimeMs: number) => number;
  /** `serverTime` comes from a response that has just arrived, `roundTripMs` after its request. */
  synchronize: (serverTime: string, roundTripMs: number) => void;
  /** Moves the clock forward to `recordedAtMs`, a time that an earlier run recorded, until the server answers. */
  advanceTo: (recordedAtMs: number) => void;
  /** Calls `listener` after `synchronize` moved the clock noticeably. Returns the function that unsubscribes it. */
  subscribe: (listener: () => void) => () => void;
}

export function createServerClock(storage: KeyValueStorage): ServerClock {
  const corrections = createEmitter<void>();
  let offsetMs = 0;
  let latestMs = 0;
  let isSynchronized = false;

  // Without the stored offset the clock is still usable, and the next response restores it.
  const loading = storage.getItem(OFFSET_KEY).then(
    (storedOffset) => {
      if (isSynchronized) return;
      offsetMs = Number(storedOffset) || 0;
      latestMs = 0;
    },
    () => undefined,
  );

  function setNowMs(nowMs: number): void {
    offsetMs = nowMs - Date.now();
    latestMs = nowMs;
    storage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => undefined);
  }

  function getNowMs(): number {
    const nowMs = Date.now() + offsetMs;
    const wasDeviceClockSetBack = nowMs < latestMs;
    if (wasDeviceClockSetBack) setNowMs(latestMs);
    else latestMs = nowMs;
    return latestMs;
  }

  return {
    waitUntilLoaded: () => loading,
    getNowMs,
    getOffsetMs: () => offsetMs,
    subscribe: corrections.subscribe,

    correctFixTime(fixTimeMs) {
      const nowMs = getNowMs();
      // Some Android receivers report satellite time, which needs no offset. It shows as a fix that is ahead of the
      // device's clock, or that is current only by the server's.
      const deviceAgeMs = Date.now() - fixTimeMs;
      const isCurrent = (ageMs: number): boolean => Math.abs(ageMs) <= MAX_FIX_DELIVERY_DELAY_MS;
      const hasSatelliteTime = !isCurrent(deviceAgeMs) && (deviceAgeMs < 0 || isCurrent(nowMs - fixTimeMs));
      return Math.min(hasSatelliteTime ? fixTimeMs : fixTimeMs + offsetMs, nowMs);
    },

    synchronize(serverTime, roundTripMs) {
      const serverTimeMs = Date.parse(serverTime);
      if (Number.isNaN(serverTimeMs)) return;
      isSynchronized = true;
      // The server read its clock at some moment of the round trip. An offset that agrees with that is kept, so neither
      // a slow response nor jitter sets the clock back.
      const leadMs = getNowMs() - serverTimeMs;
      if (leadMs >= 0 && leadMs <= roundTripMs + TOLERANCE_MS) return;
      setNowMs(serverTimeMs);
      if (Math.abs(leadMs) > TOLERANCE_MS) corrections.emit();
    },

    advanceTo(recordedAtMs) {
      if (!isSynchronized && getNowMs() < recordedAtMs) setNowMs(recordedAtMs);
    },
  };
}
