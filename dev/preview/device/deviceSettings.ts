import type { Coordinate, LocationPermission } from '@/types/api.gen';

/** The sessionStorage key of the settings, as JSON. Missing fields take their defaults. */
export const DEVICE_SETTINGS_KEY = 'simulatedDevice';

export interface DeviceSettings {
  /** `undetermined` is a fresh install, where the prompt is answered with `promptAnswer`. */
  permission: LocationPermission | 'undetermined';
  promptAnswer: LocationPermission;
  isPrecise: boolean;
  isLocationEnabled: boolean;
  isOnline: boolean;
  isCameraAllowed: boolean;
  /** With `manual` the device emits fixes only through `moveTo`. */
  movement: 'driving' | 'parked' | 'manual';
  position: Coordinate;
  batteryPercent: number;
  isPanelVisible: boolean;
}

export const defaultDeviceSettings: DeviceSettings = {
  permission: 'undetermined',
  promptAnswer: 'always',
  isPrecise: true,
  isLocationEnabled: true,
  isOnline: true,
  isCameraAllowed: true,
  movement: 'driving',
  position: { lat: -34.9058, lon: -56.1913 },
  batteryPercent: 82,
  isPanelVisible: true,
};

/** `window.simulatedDevice`, for the panel and for Playwright. */
export interface DeviceControls {
  getSettings: () => DeviceSettings;
  updateSettings: (changes: Partial<DeviceSettings>) => void;
  subscribe: (listener: () => void) => () => void;
  isUpdatingLocation: () => boolean;
  /** Moves the device. If location updates are running, resolves after the location task handled the fix. */
  moveTo: (position: Coordinate) => Promise<void>;
}

declare global {
  interface Window {
    simulatedDevice: DeviceControls;
  }
}
