import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { buildAccount, SESSION_TOKEN, WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { createInMemoryApi } from '@/dev/api/inMemoryApi';
import {
  advanceClock,
  buildFix,
  getStoredTimesMs,
  getUploadedBatches,
  installShiftClock,
  MINUTE_MS,
  SHIFT_START_MS,
  waitUntilIdle,
} from '@/dev/testing/testPhone';
import { createTestServices } from '@/dev/testing/testServices';
import { getInterruptionCause } from '@/services/tracking/interruption';

import { createNativeBattery } from './battery';
import { createNativeConnectivity } from './connectivity';
import { createNativeKeyValueStorage } from './keyValueStorage';
import { createNativeLocation } from './location';
import { createNativeSecureStorage } from './secureStorage';

// The tracker runs on the native adapters with no screen mounted. Only the libraries below them are replaced.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: async () => 0.724 }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
  };
});

const IOS_FIX_INTERVAL_MS = 1000;

/** The state of the operating system. `answer` is the user's answer to the permission prompts. */
let system;

function getForegroundPermission() {
  const details =
    Platform.OS === 'android'
      ? { android: { accuracy: system.isPrecise ? 'fine' : 'coarse' } }
      : { ios: { accuracy: system.isPrecise ? 'full' : 'reduced' } };
  const granted = system.prompts.includes('foreground') && system.answer !== 'denied';
  return { granted, canAskAgain: system.prompts.length === 0, ...details };
}

function getBackgroundPermission() {
  return { granted: system.prompts.includes('background') && system.answer === 'always' };
}

installShiftClock();

beforeEach(async () => {
  await AsyncStorage.clear();
  system = { answer: 'always', isPrecise: true, prompts: [], task: null, northM: 0 };

  Location.getForegroundPermissionsAsync.mockImplementation(async () => getForegroundPermission());
  Location.getBackgroundPermissionsAsync.mockImplementation(async () => getBackgroundPermission());
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    system.prompts.push('foreground');
    return getForegroundPermission();
  });
  Location.requestBackgroundPermissionsAsync.mockImplementation(async () => {
    system.prompts.push('background');
    return getBackgroundPermission();
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async (name) => system.task?.name === name);
  Location.startLocationUpdatesAsync.mockImplementation(async (name, options) => {
    system.task = { name, options, reportedNorthM: -Infinity };
  });
  Location.stopLocationUpdatesAsync.mockImplementation(async (name) => {
    if (system.task?.name !== name) throw new Error(`Task '${name}' not found`);
    system.task = null;
  });
});

/** Evaluates the bundle, as the system does for a launch and for a background event. */
function launchRuntime(serverData) {
  const connectivity = createNativeConnectivity();
  const api = createInMemoryApi(connectivity);
  api.data = serverData ?? { ...api.data, account: buildAccount({ role: 'worker', plan: 'free' }) };
  return createTestServices({
    api,
    httpAdapter: api.httpAdapter,
    battery: createNativeBattery(),
    connectivity,
    keyValueStorage: createNativeKeyValueStorage(),
    location: createNativeLocation(),
    secureStorage: createNativeSecureStorage(),
  });
}

async function startWorkday() {
  const phone = launchRuntime();
  await phone.tokenStore.setToken(SESSION_TOKEN);
  await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
  await phone.location.requestPermission();
  await phone.tracker.getWorkday().startShift();
  await waitUntilIdle();
  return phone;
}

function invokeTask(taskName, body) {
  const [, executeTask] = TaskManager.defineTask.mock.calls.findLast(([name]) => name === taskName);
  return executeTask(body);
}

function buildLocationEvent(speed) {
  const { lat, lon } = buildFix(system.northM);
  const coords = { latitude: lat, longitude: lon, accuracy: system.isPrecise ? 10 : 3000, speed };
  const timestamp = Date.now() + (Platform.OS === 'ios' ? 0.25 : 0);
  return { data: { locations: [{ coords, timestamp, mocked: false }] }, error: null };
}

/** Moves the phone and delivers fixes as the platform does for the requested options. */
async function moveNorth(speedMps, durationMs) {
  const intervalMs = (Platform.OS === 'android' && system.task?.options.timeInterval) || IOS_FIX_INTERVAL_MS;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
    advanceClock(intervalMs);
    system.northM += (speedMps * intervalMs) / 1000;
    const { task } = system;
    if (task && system.northM - task.reportedNorthM >= task.options.distanceInterval) {
      task.reportedNorthM = system.northM;
      await invokeTask(task.name, buildLocationEvent(speedMps));
    }
  }
}

async function setAirplaneMode(isEnabled) {
  const [handleChange] = NetInfo.addEventListener.mock.lastCall;
  handleChange({ isConnected: !isEnabled });
  await waitUntilIdle();
}

function getIntervalsMs(timesMs) {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

describe('acceptance checks', () => {
  it('2: a worker who grants Always and starts has a shift and a point on the server within 60 s', async () => {
    const phone = await startWorkday();
    await moveNorth(0, MINUTE_MS);

    expect(phone.api.data.shifts).toMatchObject([{ state: 'active' }]);
    expect([...phone.api.data.points.values()][0]).toMatchObject({ lat: 40, lon: -3, accuracyM: 10 });
  });

  it('4: moving 1 km after the end stores no point', async () => {
    const phone = await startWorkday();
    const taskName = system.task.name;
    await phone.tracker.getWorkday().endShift();

    await moveNorth(10, 100_000);
    // The system can still deliver an event that it queued before the end.
    await invokeTask(taskName, buildLocationEvent(10));

    expect(system.task).toBeNull();
    expect(phone.api.data.points.size).toBe(0);
  });

  it('5: ten minutes in airplane mode upload in time order with no gap', async () => {
    const phone = await startWorkday();
    await moveNorth(10, MINUTE_MS);
    await setAirplaneMode(true);
    await moveNorth(10, 10 * MINUTE_MS);
    expect(getStoredTimesMs(phone).at(-1)).toBeLessThanOrEqual(SHIFT_START_MS + MINUTE_MS);

    await setAirplaneMode(false);

    const intervalsMs = getIntervalsMs([SHIFT_START_MS, ...getStoredTimesMs(phone), Date.now() + 1]);
    expect(Math.min(...intervalsMs)).toBeGreaterThan(0);
    expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(6000);
  });

  it('10: a denied permission creates no shift and starts no task', async () => {
    system.answer = 'denied';
    const phone = await startWorkday();

    expect(phone.api.data.shifts).toEqual([]);
    expect(system.task).toBeNull();
    expect(phone.tracker.getSnapshot().access).toMatchObject({ permission: 'denied', canAskAgain: false });
  });
});

it('records a point every 30 s while still, with a provider that obeys the distance filter', async () => {
  const phone = await startWorkday();
  await moveNorth(0, 10 * MINUTE_MS);

  expect(getIntervalsMs(getStoredTimesMs(phone))).toEqual(Array(19).fill(30_000));
});

it('records no point with approximate location, and names that as the cause', async () => {
  system.isPrecise = false;
  const phone = await startWorkday();
  await moveNorth(10, MINUTE_MS);

  expect(phone.api.data.points.size).toBe(0);
  expect(getInterruptionCause(phone.tracker.getSnapshot(), Date.now())).toBe('approximateLocation');
});

it('records in a runtime that the system started only for the task', async () => {
  const { api } = await startWorkday();
  const backgroundRuntime = launchRuntime(api.data);
  await moveNorth(0, MINUTE_MS);

  expect(getUploadedBatches(backgroundRuntime).flatMap(({ points }) => points)).toHaveLength(2);
});

it('requests updates that continue, visibly, with the screen off', async () => {
  await startWorkday();

  expect(system.task.options).toMatchObject({
    accuracy: Location.Accuracy.High,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Sharing your location', killServiceOnDestroy: false },
  });
});

it.each([
  ['always', ['foreground', 'background']],
  ['denied', ['foreground']],
])('with the answer %s, prompts for %j', async (answer, expectedPrompts) => {
  system.answer = answer;
  await startWorkday();

  expect(system.prompts).toEqual(expectedPrompts);
});

it('records with "While using" and reports that permission', async () => {
  system.answer = 'whileInUse';
  const phone = await startWorkday();
  await moveNorth(0, 3000);

  expect(getUploadedBatches(phone).at(-1)).toMatchObject({
    points: [{ lat: 40 }],
    deviceStatus: { permission: 'whileInUse' },
  });
});

it('reports the battery level as a whole percentage', async () => {
  const phone = await startWorkday();

  expect(getUploadedBatches(phone).at(-1).deviceStatus.batteryPercent).toBe(72);
});

it('reports the device status when the task receives an error instead of fixes', async () => {
  const phone = await startWorkday();
  system.answer = 'denied';

  await invokeTask(system.task.name, { data: null, error: { code: 1, message: 'kCLErrorDenied' } });

  expect(getUploadedBatches(phone).at(-1).deviceStatus.permission).toBe('denied');
});

it('does not stop a task that is not registered', async () => {
  await expect(createNativeLocation().stopUpdates()).resolves.toBeUndefined();
});
