import type { LocationFix } from '@/services/location';
import type { PointBatch } from '@/types/api.gen';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geo';

import { createTestAdapters, createTestServices, type TestAdapters, type TestServices } from './testServices';
import { buildAccount, SESSION_TOKEN, WORKER_MEMBERSHIP_ID } from '../api/accountFixtures';

// Drives the tracker without any screen. These helpers need `installShiftClock()`.

export const SHIFT_START_MS = Date.parse('2027-01-12T09:00:00Z');
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const ORIGIN = { lat: 40, lon: -3 };
const POINT_INTERVAL_MS = 30_000;
const DRIVING_SPEED_MPS = 10;

/** Starts the clock of each test in the file at SHIFT_START_MS. */
export function installShiftClock(): void {
  beforeEach(() => jest.setSystemTime(SHIFT_START_MS));
}

/** Builds a current fix `northM` metres north of 40,-3. */
export function buildFix(northM: number, overrides: Partial<LocationFix> = {}): LocationFix {
  const position = offsetCoordinate(ORIGIN, northM);
  return { ...position, recordedAtMs: Date.now(), accuracyM: 10, speedMps: null, isMocked: false, ...overrides };
}

/** Builds the current fix of a phone that has driven north at 10 m/s since the start of the shift. */
export function buildDrivingFix(): LocationFix {
  return buildFix(((Date.now() - SHIFT_START_MS) / 1000) * DRIVING_SPEED_MPS, { speedMps: DRIVING_SPEED_MPS });
}

export function getNorthM({ lat }: { lat: number }): number {
  return Math.sign(lat - ORIGIN.lat) * Math.round(calculateDistanceM(ORIGIN, { ...ORIGIN, lat }));
}

/** Moves the clock without running timers, as happens while the app is in the background. */
export function advanceClock(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Returns the services of a signed-in worker who has granted "Always". */
export async function createWorkerPhone(overrides: Partial<TestAdapters> = {}): Promise<TestServices> {
  const phone = createTestServices(overrides);
  phone.api.data.account = buildAccount({ role: 'worker' });
  await phone.tokenStore.setToken(SESSION_TOKEN);
  await phone.location.requestPermission();
  await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
  return phone;
}

/** Also starts a shift and waits until the server has it. */
export async function createPhoneOnShift(overrides: Partial<TestAdapters> = {}): Promise<TestServices> {
  const phone = await createWorkerPhone(overrides);
  await phone.tracker.getWorkday().startShift();
  await phone.tracker.synchronizeWithServer();
  return phone;
}

/** Runs the location task `pointCount` times, 30 s and 300 m apart. */
export async function driveNorth(phone: TestServices, pointCount: number): Promise<void> {
  for (let index = 0; index < pointCount; index += 1) {
    advanceClock(POINT_INTERVAL_MS);
    await phone.location.emitFixes([buildDrivingFix()]);
  }
}

export async function queuePointsOffline(phone: TestServices, pointCount: number): Promise<void> {
  phone.connectivity.setOnline(false);
  await driveNorth(phone, pointCount);
}

/** Lets every pending promise settle. */
export async function waitUntilIdle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export async function reconnectPhone(phone: TestServices): Promise<void> {
  phone.connectivity.setOnline(true);
  await waitUntilIdle();
}

/**
 * Returns a new runtime with the storage, permission, task registration and server of `phone`, whose own runtime
 * can no longer reach any of them. No member is attached yet, as when the system starts the app for its task.
 */
export function restartPhone(phone: TestServices, storedItems = phone.keyValueStorage.items): TestServices {
  // clearAllTimers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  phone.api.isReachable = false;
  const adapters = { ...createTestAdapters(), secureStorage: phone.secureStorage, camera: phone.camera };
  storedItems.forEach((value, key) => adapters.keyValueStorage.items.set(key, value));
  adapters.api.data = phone.api.data;
  adapters.connectivity.setOnline(phone.connectivity.isOnline());
  Object.assign(adapters.location, { access: phone.location.access, isUpdating: phone.location.isUpdating });
  return createTestServices(adapters);
}

export function getUploadedBatches({ api }: Pick<TestServices, 'api'>): PointBatch[] {
  return api.getRequests('post', '/points/batch').map(({ body }) => body as PointBatch);
}

/** Returns the times of the points that the server stores, in upload order. */
export function getStoredTimesMs({ api }: Pick<TestServices, 'api'>): number[] {
  return [...api.data.points.values()].map(({ recordedAt = '' }) => Date.parse(recordedAt));
}

/** Returns the times of the first `pointCount` points of `driveNorth`. */
export function getDrivingTimesMs(pointCount: number): number[] {
  return Array.from({ length: pointCount }, (_, index) => SHIFT_START_MS + (index + 1) * POINT_INTERVAL_MS);
}
