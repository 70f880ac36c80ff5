import type { Coordinate } from '@/types/api.gen';
import { calculateDistanceM } from '@/utils/geo';

import type { LocationFix } from '../location';

const SAMPLE_INTERVAL_MS = 30_000;
const SAMPLE_DISTANCE_M = 50;
const MAX_ACCURACY_M = 100;

// A receiver at rest drifts further than the accuracy that it reports, so the position error has a lower bound.
const MIN_STATIONARY_ERROR_M = 40;
const MIN_MOVING_ERROR_M = 10;

const MAX_PLAUSIBLE_SPEED_MPS = 55;
const MAX_UNCONFIRMED_DISTANCE_M = 1000;
const JUMP_CONFIRMATION_COUNT = 2;

export interface SampledPoint extends Coordinate {
  recordedAtMs: number;
  accuracyM: number;
  speedMps: number | null;
}

/** Plain data, because it is stored between invocations of the location task. */
export interface SamplerState {
  /** The newest fix that passed the jump filter. */
  lastFix: SampledPoint | null;
  /** A position jump, followed by the fixes that agree with it so far. */
  unconfirmedFixes: SampledPoint[];
  lastPoint: SampledPoint | null;
  /** Whether `lastPoint` has other coordinates than the point before it. */
  isMoving: boolean;
}

/** Inclusive. */
export interface TimeInterval {
  fromMs: number;
  toMs: number;
}

interface SampleResult {
  points: SampledPoint[];
  state: SamplerState;
}

export const initialSamplerState: SamplerState = {
  lastFix: null,
  unconfirmedFixes: [],
  lastPoint: null,
  isMoving: false,
};

function roundNumber(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** Returns null for a fix that must not become a point. Every comparison is false for NaN. */
function normalizeFix(fix: LocationFix, { fromMs, toMs }: TimeInterval): SampledPoint | null {
  const { recordedAtMs, lat, lon, accuracyM, speedMps } = fix;
  const isInsideInterval = recordedAtMs >= fromMs && recordedAtMs <= toMs;
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  const isAccurate = accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
  if (!isInsideInterval || !hasPosition || !isAccurate || fix.isMocked) return null;

  return {
    recordedAtMs,
    lat: roundNumber(lat, 6),
    lon: roundNumber(lon, 6),
    accuracyM: roundNumber(accuracyM, 1),
    speedMps: speedMps !== null && speedMps >= 0 ? roundNumber(speedMps, 1) : null,
  };
}

function isJump(from: SampledPoint, to: SampledPoint): boolean {
  const elapsedSeconds = (to.recordedAtMs - from.recordedAtMs) / 1000;
  const plausibleDistanceM = Math.min(MAX_PLAUSIBLE_SPEED_MPS * elapsedSeconds, MAX_UNCONFIRMED_DISTANCE_M);
  return calculateDistanceM(from, to) > plausibleDistanceM + from.accuracyM + to.accuracyM;
}

/** Returns the fixes that `fix` makes trustworthy: itself, none while a jump is unconfirmed, or the held ones. */
function filterJumps(state: SamplerState, fix: SampledPoint): SampledPoint[] {
  const { lastFix, unconfirmedFixes } = state;
  const jump = unconfirmedFixes.at(0);

  if (jump && lastFix && calculateDistanceM(jump, fix) < calculateDistanceM(lastFix, fix)) {
    const confirmations = [...unconfirmedFixes.slice(1), fix];
    if (confirmations.length < JUMP_CONFIRMATION_COUNT) {
      state.unconfirmedFixes = [jump, ...confirmations];
      return [];
    }
    state.lastFix = jump;
    state.unconfirmedFixes = [];
    return [jump, ...confirmations.flatMap((confirmation) => filterJumps(state, confirmation))];
  }

  if (lastFix && isJump(lastFix, fix)) {
    state.unconfirmedFixes = [fix];
    return [];
  }
  state.lastFix = fix;
  state.unconfirmedFixes = [];
  return [fix];
}

/** Applies "30 s or 50 m". Inside the position error, the 30 s point repeats the previous coordinates. */
function selectPoint(state: SamplerState, fix: SampledPoint): SampledPoint | null {
  const { lastPoint } = state;
  if (!lastPoint) {
    state.lastPoint = fix;
    return fix;
  }

  const minErrorM = state.isMoving && fix.speedMps !== 0 ? MIN_MOVING_ERROR_M : MIN_STATIONARY_ERROR_M;
  const distanceM = calculateDistanceM(lastPoint, fix);
  const hasMoved = distanceM > Math.max(minErrorM, fix.accuracyM);
  const isDueByDistance = hasMoved && distanceM >= SAMPLE_DISTANCE_M;
  const isDueByTime = fix.recordedAtMs - lastPoint.recordedAtMs >= SAMPLE_INTERVAL_MS;
  if (!isDueByDistance && !isDueByTime) return null;

  state.isMoving = hasMoved;
  state.lastPoint = hasMoved ? fix : { ...fix, lat: lastPoint.lat, lon: lastPoint.lon };
  return state.lastPoint;
}

/** Selects the fixes to record. Pure: the same fixes give the same points however they are split into calls. */
export function sampleFixes(previousState: SamplerState, fixes: LocationFix[], interval: TimeInterval): SampleResult {
  const state = { ...previousState };
  const points: SampledPoint[] = [];
  const usableFixes = fixes.flatMap((fix) => normalizeFix(fix, interval) ?? []);

  for (const fix of usableFixes.sort((a, b) => a.recordedAtMs - b.recordedAtMs)) {
    const newestFix = state.unconfirmedFixes.at(-1) ?? state.lastFix;
    if (newestFix && fix.recordedAtMs <= newestFix.recordedAtMs) continue;

    for (const trustedFix of filterJumps(state, fix)) {
      const point = selectPoint(state, trustedFix);
      if (point) points.push(point);
    }
  }
  return { points, state };
}
