import type { Battery } from '@/services/battery';

export interface FakeBattery extends Battery {
  levelPercent: number | null;
}

export function createFakeBattery(): FakeBattery {
  const battery: FakeBattery = { levelPercent: 80, getLevelPercent: async () => battery.levelPercent };
  return battery;
}
