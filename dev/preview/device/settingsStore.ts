import { createEmitter } from '@/utils/emitter';

import { defaultDeviceSettings, DEVICE_SETTINGS_KEY, type DeviceControls, type DeviceSettings } from './deviceSettings';

export type SettingsStore = Pick<DeviceControls, 'getSettings' | 'updateSettings' | 'subscribe'>;

/** The settings survive a reload, as a phone's survive a restart of the app. */
export function createSettingsStore(): SettingsStore {
  const changes = createEmitter();
  const storedSettings = JSON.parse(sessionStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}') as Partial<DeviceSettings>;
  let settings = { ...defaultDeviceSettings, ...storedSettings };

  return {
    getSettings: () => settings,
    subscribe: changes.subscribe,
    updateSettings(changedSettings) {
      settings = { ...settings, ...changedSettings };
      sessionStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
      changes.emit();
    },
  };
}
