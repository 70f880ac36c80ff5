import { getBatteryLevelAsync } from 'expo-battery';

import type { Battery } from '../battery';

export function createNativeBattery(): Battery {
  return {
    async getLevelPercent() {
      // The level is a fraction from 0 to 1, or -1 when it is unknown.
      const level = await getBatteryLevelAsync();
      return level >= 0 && level <= 1 ? Math.round(level * 100) : null;
    },
  };
}
