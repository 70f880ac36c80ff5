import type { FeatureCollection } from 'geojson';

import type { LocationAccess, LocationProvider, LocationTaskHandler } from '@/services/location';
import type { Coordinate } from '@/types/api.gen';

import type { DeviceControls } from './deviceSettings';
import type { SettingsStore } from './settingsStore';
import { createStreetDriver } from './streetDriver';

const streets = require('../map/montevideo.gen.json') as FeatureCollection;

const FIX_INTERVAL_MS = 2000;
const DRIVING_SPEED_MPS = 9;
const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 3000;

type SimulatedLocation = LocationProvider & Pick<DeviceControls, 'isUpdatingLocation' | 'moveTo'>;

export function createSimulatedLocation({ getSettings, updateSettings }: SettingsStore): SimulatedLocation {
  let taskHandler: LocationTaskHandler | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let driveDistance: ((distanceM: number) => Coordinate) | undefined;

  function getAccess(): LocationAccess {
    const { permission, isPrecise, isLocationEnabled } = getSettings();
    const canAskAgain = permission === 'undetermined';
    return { permission: canAskAgain ? 'denied' : permission, canAskAgain, isPrecise, isLocationEnabled };
  }

  async function moveTo(position: Coordinate, speedMps: number | null = null): Promise<void> {
    updateSettings({ position });
    if (timer === undefined) return;
    const { permission, isPrecise, isLocationEnabled } = getAccess();
    const accuracyM = isPrecise ? PRECISE_ACCURACY_M : APPROXIMATE_ACCURACY_M;
    const fix = { ...position, recordedAtMs: Date.now(), accuracyM, speedMps, isMocked: false };
    if (permission !== 'denied' && isLocationEnabled) await taskHandler?.([fix]);
  }

  function emitNextFix(): void {
    const { movement, position } = getSettings();
    if (movement === 'parked') void moveTo(position, 0);
    if (movement === 'driving') {
      driveDistance ??= createStreetDriver(streets, position);
      void moveTo(driveDistance((DRIVING_SPEED_MPS * FIX_INTERVAL_MS) / 1000), DRIVING_SPEED_MPS);
    }
  }

  return {
    moveTo,
    isUpdatingLocation: () => timer !== undefined,
    getAccess: async () => getAccess(),
    openLocationSettings: async () => updateSettings({ isLocationEnabled: true }),
    defineTask(handler) {
      taskHandler = handler;
    },
    async requestPermission() {
      if (getAccess().canAskAgain) updateSettings({ permission: getSettings().promptAnswer });
    },
    async startUpdates() {
      timer ??= setInterval(emitNextFix, FIX_INTERVAL_MS);
    },
    async stopUpdates() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
