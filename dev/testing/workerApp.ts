import type { Stop } from '@/types/api.gen';
import type { ScreenName } from '@/types/navigation';

import { TODAY } from './clock';
import { pressButton } from './queries';
import { renderApp, type RenderedApp, type RenderOptions } from './renderApp';
import { buildItinerary } from '../api/planningFixtures';

/** Starts the app as a worker whose itinerary for today has `stops`. */
export function renderWorkerApp<Name extends ScreenName>(
  stops: Stop[],
  options: RenderOptions<Name> = {},
): Promise<RenderedApp> {
  const itineraries = [buildItinerary({ date: TODAY, stops })];
  return renderApp({ role: 'worker', ...options, data: { itineraries, ...options.data } });
}

/** Taps Start workday on Today and accepts the disclosure. */
export async function startFirstWorkday(): Promise<void> {
  await pressButton('Start workday');
  await pressButton('Agree and continue');
}
