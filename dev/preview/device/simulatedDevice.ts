import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { Battery } from '@/services/battery';
import type { Camera } from '@/services/camera';
import type { Connectivity } from '@/services/connectivity';
import type { LocationProvider } from '@/services/location';

import { mountDevicePanel } from './DevicePanel';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSimulatedCamera } from './simulatedCamera';
import { createSimulatedLocation } from './simulatedLocation';
import { createFakeConnectivity } from '../../fakes/connectivity';

interface SimulatedDevice {
  location: LocationProvider;
  battery: Battery;
  camera: Camera;
  connectivity: Connectivity;
  httpAdapter: AxiosAdapter;
}

/** Online while both the panel's switch and the browser are. */
function createSimulatedConnectivity(store: SettingsStore): Connectivity {
  const connectivity = createFakeConnectivity();
  const updateConnectivity = (): void => connectivity.setOnline(store.getSettings().isOnline && navigator.onLine);
  store.subscribe(updateConnectivity);
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  updateConnectivity();
  return connectivity;
}

/** Stands in for the phone's hardware, with switches in a panel and on `window.simulatedDevice`. */
export function createSimulatedDevice(): SimulatedDevice {
  const store = createSettingsStore();
  const location = createSimulatedLocation(store);
  const connectivity = createSimulatedConnectivity(store);
  const browserAdapter = getAdapter('xhr');

  window.simulatedDevice = { ...store, moveTo: location.moveTo, isUpdatingLocation: location.isUpdatingLocation };
  mountDevicePanel(store);

  return {
    location,
    connectivity,
    camera: createSimulatedCamera(store),
    battery: { getLevelPercent: async () => store.getSettings().batteryPercent },
    async httpAdapter(config) {
      if (!connectivity.isOnline()) throw new AxiosError('The simulated phone is offline', AxiosError.ERR_NETWORK);
      return browserAdapter(config);
    },
  };
}
