import type { Page } from '@playwright/test';

import type { DeviceSettings } from '@/dev/preview/device/deviceSettings';
import type { Coordinate, LatestShift, LocationPoint, PointList } from '@/types/api.gen';
import { interpolateCoordinate } from '@/utils/geo';

import { expect, type Fixtures, type Member, type SharedClock } from '../support';

const FIX_INTERVAL_MS = 30_000;

export function updateDevice(page: Page, changes: Partial<DeviceSettings>): Promise<void> {
  return page.evaluate((settings) => window.simulatedDevice.updateSettings(settings), changes);
}

export function moveDevice(page: Page, { lat, lon }: Coordinate): Promise<void> {
  return page.evaluate((position) => window.simulatedDevice.moveTo(position), { lat, lon });
}

/** Drives straight to `destination` in `fixCount` steps of 30 s. */
export async function driveTo(
  page: Page,
  clock: SharedClock,
  destination: Coordinate,
  fixCount: number,
): Promise<void> {
  const origin = await page.evaluate(() => window.simulatedDevice.getSettings().position);
  for (let step = 1; step <= fixCount; step += 1) {
    await clock.advanceBy(FIX_INTERVAL_MS);
    await moveDevice(page, interpolateCoordinate(origin, destination, step / fixCount));
  }
}

/** Taps Start workday on a phone that has not shown the disclosure yet, and accepts it. */
export async function requestFirstWorkday(page: Page, t: Fixtures['t']): Promise<void> {
  await page.getByRole('button', { name: t('workday:start') }).click();
  await page.getByRole('button', { name: t('workday:disclosure.accept') }).click();
}

export async function startFirstWorkday(page: Page, t: Fixtures['t']): Promise<void> {
  await requestFirstWorkday(page, t);
  await expect(page.getByRole('heading', { name: t('workday:status.sharing') })).toBeVisible();
}

export async function endWorkday(page: Page, t: Fixtures['t']): Promise<void> {
  await page.getByRole('button', { name: t('workday:end') }).click();
  await page.getByRole('button', { name: t('workday:endConfirmation.confirm') }).click();
  await expect(page.getByRole('heading', { name: t('workday:status.notSharing') })).toBeVisible();
}

/** Returns the points that the server stores for the worker's latest shift. */
export async function listStoredPoints(worker: Member): Promise<LocationPoint[]> {
  const { shift } = await worker.get<LatestShift>('/me/shift');
  return shift ? (await worker.get<PointList>(`/shifts/${shift.id}/points`)).points : [];
}
