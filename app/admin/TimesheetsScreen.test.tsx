import { screen } from '@testing-library/react-native';

import { ProblemError } from '@/dev/api/route';
import { buildTimesheetRow } from '@/dev/api/trackingFixtures';
import { findButton, pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

function renderTimesheets(rowOverrides = {}, plan = 'pro') {
  const row = buildTimesheetRow({ shiftCount: 5, workedSeconds: 38.5 * 3600, distanceM: 212_000, ...rowOverrides });
  return renderApp({ screen: 'Timesheets', plan, data: { timesheetRows: [row] } });
}

it("shows a worker's hours, breaks, distance, stops and on-time rate", async () => {
  await renderTimesheets({ breakSeconds: 5400, stopCount: 40, doneStopCount: 38, onTimeRate: 0.9 });

  expect(await findButton(/38 h 30.*212 km · 1 h 30 on break.*38 of 40 stops · 90% on time/)).toBeOnTheScreen();
});

it('flags a worker with an auto-ended shift', async () => {
  await renderTimesheets({ autoEndedShiftCount: 1 });
  expect(await findButton(/Mateo Silva.*Auto-ended/)).toBeOnTheScreen();
});

it('loads the previous week', async () => {
  const { api } = await renderTimesheets();
  await pressButton('Previous period');

  expect(api.getRequests('get', '/timesheets').at(-1).query).toEqual({ from: '2027-01-04', to: '2027-01-10' });
});

it('shares the export of the period as a file', async () => {
  const { services } = await renderTimesheets();
  await pressButton('Export');
  await pressButton(/CSV/);

  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName: 'timesheets_2027-01-11_2027-01-17.csv', mimeType: 'text/csv' },
  ]);
});

it('shows why an export failed', async () => {
  const { api } = await renderTimesheets();
  api.failRoute('get', '/timesheets/export', new ProblemError(500, 'internalError'));
  await pressButton('Export');
  await pressButton(/Excel/);

  expect(await screen.findByText('Something went wrong on our side. Try again in a moment.')).toBeOnTheScreen();
});

it('is locked on Free, without a request', async () => {
  const { api } = await renderTimesheets({}, 'free');

  expect(await findButton('See plans')).toBeOnTheScreen();
  expect(api.getRequests('get', '/timesheets')).toEqual([]);
});
