import { screen } from '@testing-library/react-native';

import type { Stop } from '@/types/api.gen';
import type { ScreenName } from '@/types/navigation';
import { getLocalDate } from '@/utils/dates';

import { renderApp, type RenderedApp, type RenderOptions } from './renderApp';
import { buildCompany } from '../api/accountFixtures';
import { buildItinerary } from '../api/planningFixtures';

export function getCompanyToday(): string {
  return getLocalDate(Date.now(), buildCompany().timeZone);
}

/** Starts the app as a worker whose itinerary for today has `stops`. */
export function renderWorkerApp<Name extends ScreenName>(
  stops: Stop[],
  options: RenderOptions<Name> = {},
): Promise<RenderedApp> {
  const itineraries = [buildItinerary({ date: getCompanyToday(), stops })];
  return renderApp({ role: 'worker', ...options, data: { itineraries, ...options.data } });
}

/** Taps Start workday on Today and accepts the disclosure. */
export async function startFirstWorkday({ user }: RenderedApp): Promise<void> {
  await user.press(await screen.findByRole('button', { name: 'Start workday' }));
  await user.press(await screen.findByRole('button', { name: 'Agree and continue' }));
}
