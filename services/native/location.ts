import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationAccess, LocationFix, LocationProvider } from '../location';

/** The system stores this name with a running task, so it must stay the same across app updates. */
const LOCATION_TASK_NAME = 'jornada-workday-location';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android applies timeInterval AND distanceInterval, and iOS ignores timeInterval, so distanceInterval must be 0.
  timeInterval: 3000,
  distanceInterval: 0,
  // iOS reports a fix every second. In the background they are delivered in groups, which saves task invocations.
  deferredUpdatesInterval: 5000,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

function toLocationFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  return {
    // iOS reports fractional milliseconds.
    recordedAtMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    isMocked: Boolean(mocked),
  };
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, isLocationEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const grantedPermission = background.granted ? 'always' : 'whileInUse';
  return {
    permission: foreground.granted ? grantedPermission : 'denied',
    canAskAgain: foreground.canAskAgain,
    // Approximate location also reports `granted`.
    isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
    isLocationEnabled,
  };
}

export function createNativeLocation(): LocationProvider {
  return {
    defineTask(handler) {
      // An error event, such as iOS's report of a revoked permission, has no locations.
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
        handler(data?.locations?.map(toLocationFix) ?? []),
      );
    },

    getAccess,

    async requestPermission() {
      const foreground = await Location.requestForegroundPermissionsAsync();
      if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
    },

    startUpdates: ({ title, body }) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...UPDATE_OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
      }),

    async stopUpdates() {
      // Stopping an unregistered task throws on Android.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },

    // iOS has no public link to its Location Services page.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
