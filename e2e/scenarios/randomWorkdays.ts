import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import type { Coordinate } from '@/types/api.gen';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geo';

import { expect, type Fixtures } from '../support';
import { NETWORK_STATES, type NetworkState } from './headlessPhone';
import type { HeadlessFixtures } from './headlessTest';
import { DEPOT } from './shifts';
import { WorkdayModel } from './workdayModel';

// The worker drives north, one position for each fix, so a position identifies its fix.
const POSITION_SPACING_M = 500;

// No step is longer than 5 hours. Whether a long break starts a new shift, and with it a new 14-hour limit, depends on
// the order of job runs and uploads, so only `exceedLimit` reaches that limit.
const MAX_PLANNED_SHIFT_MS = 9 * millisecondsInHour;

type Step =
  | { type: 'drive'; fixCount: number; intervalMinutes: number }
  | { type: 'switchOff'; minutes: number }
  | { type: 'setNetwork'; network: NetworkState }
  | { type: 'toggleWork' | 'endShift' | 'exceedLimit' | 'completeStop' | 'restartApp' | 'runJobs' };

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 30,
    arbitrary: fc.record({
      type: fc.constant('drive'),
      fixCount: fc.integer({ min: 1, max: 20 }),
      intervalMinutes: fc.constantFrom(1, 1, 4, 13),
    }),
  },
  { weight: 7, arbitrary: fc.record({ type: fc.constant('switchOff'), minutes: fc.constantFrom(20.5, 130.5, 240.5) }) },
  {
    weight: 14,
    arbitrary: fc.record({ type: fc.constant('setNetwork'), network: fc.constantFrom(...NETWORK_STATES) }),
  },
  { weight: 20, arbitrary: fc.constant({ type: 'toggleWork' }) },
  { weight: 3, arbitrary: fc.constant({ type: 'endShift' }) },
  { weight: 1, arbitrary: fc.constant({ type: 'exceedLimit' }) },
  { weight: 4, arbitrary: fc.constant({ type: 'completeStop' }) },
  { weight: 7, arbitrary: fc.constant({ type: 'restartApp' }) },
  { weight: 14, arbitrary: fc.constant({ type: 'runJobs' }) },
);

export function getPosition(positionIndex: number): Coordinate {
  return offsetCoordinate(DEPOT, positionIndex * POSITION_SPACING_M);
}

export function getPositionIndex(position: Coordinate): number {
  return Math.round(calculateDistanceM(DEPOT, position) / POSITION_SPACING_M);
}

/** Plays random steps on a phone and on a model, then ends the workday and uploads what is left. */
export async function playRandomWorkdays(
  { manualClock, phone, server }: Pick<HeadlessFixtures & Fixtures, 'manualClock' | 'phone' | 'server'>,
  { seed, stepCount, stopIds }: { seed: number; stepCount: number; stopIds: string[] },
): Promise<{ model: WorkdayModel; doneTimesMs: number[] }> {
  const { getNowMs } = manualClock;
  const model = new WorkdayModel();
  const doneTimesMs: number[] = [];
  let positionIndex = 0;

  async function advanceMinutes(minutes: number): Promise<void> {
    await manualClock.advanceBy(minutes * millisecondsInMinute);
    model.applyLimits(getNowMs());
  }

  async function openApp(): Promise<void> {
    await advanceMinutes(1);
    await phone.openApp();
  }

  async function driveNorth(fixCount: number, intervalMinutes: number): Promise<void> {
    for (let index = 0; index < fixCount; index += 1) {
      await advanceMinutes(intervalMinutes);
      positionIndex += 1;
      model.addFix(positionIndex, getNowMs());
      await phone.emitFix(getPosition(positionIndex));
    }
  }

  async function toggleWork(): Promise<void> {
    await openApp();
    const workday = phone.tracker.getWorkday();
    if (model.status === 'offShift') {
      model.startShift(getNowMs());
      await workday.startShift();
    } else if (model.status === 'working') {
      model.stopWork('onBreak', getNowMs());
      await workday.pauseShift();
    } else {
      model.resumeWork(getNowMs());
      await workday.resumeShift();
    }
  }

  async function endShift(): Promise<void> {
    await openApp();
    model.stopWork('offShift', getNowMs());
    await phone.tracker.getWorkday().endShift();
  }

  async function completeStop(): Promise<void> {
    const stopId = stopIds.at(doneTimesMs.length);
    if (!stopId) return;
    await openApp();
    doneTimesMs.push(getNowMs());
    await phone.tracker.getWorkday().recordStopAction({ type: 'completeStop', stopId });
  }

  async function playStep(step: Step): Promise<void> {
    switch (step.type) {
      case 'drive':
        return driveNorth(step.fixCount, step.intervalMinutes);
      case 'switchOff':
        await phone.restartApp();
        await phone.location.stopUpdates();
        await advanceMinutes(step.minutes);
        await server.runJobs();
        return openApp();
      case 'setNetwork':
        return phone.setNetwork(step.network);
      case 'toggleWork':
        return toggleWork();
      case 'endShift':
        return endShift();
      case 'exceedLimit':
        await endShift();
        await toggleWork();
        return driveNorth(67, 13);
      case 'completeStop':
        return completeStop();
      case 'restartApp':
        return phone.restartApp();
      case 'runJobs':
        return server.runJobs();
    }
  }

  for (const [index, step] of fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true }).entries()) {
    if (model.status !== 'offShift' && getNowMs() - model.startedAtMs > MAX_PLANNED_SHIFT_MS) await endShift();
    await playStep(step);
    expect(phone.location.isUpdating, `location updates after step ${index}`).toBe(model.status === 'working');
  }
  phone.setNetwork('online');
  await endShift();
  expect(await phone.tracker.endWorkdayAndFlush()).toEqual({ unsentCount: 0 });
  await server.runJobs();
  return { model, doneTimesMs };
}
