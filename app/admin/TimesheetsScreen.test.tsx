import { screen } from '@testing-library/react-native';

import { ProblemError } from '@/dev/api/route';
import { buildTimesheetRow } from '@/dev/api/trackingFixtures';
import { findButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { getCompanyToday } from '@/dev/testing/workerApp';
import { addDaysToDate } from '@/utils/dates';
import { getWeekPeriod } from '@/utils/periods';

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
  const { api, user } = await renderTimesheets();
  await user.press(await findButton('Previous period'));

  const expectedPeriod = getWeekPeriod(addDaysToDate(getCompanyToday(), -7));
  expect(api.getRequests('get', '/timesheets').at(-1).query).toEqual(expectedPeriod);
});

it('shares the export of the period as a file', async () => {
  const { services, user } = await renderTimesheets();
  await user.press(await findButton('Export'));
  await user.press(await findButton(/CSV/));

  const { from, to } = getWeekPeriod(getCompanyToday());
  expect(services.sharing.sharedFiles).toMatchObject([
    { fileName: `timesheets_${from}_${to}.csv`, mimeType: 'text/csv' },
  ]);
});

it('shows why an export failed', async () => {
  const { api, services, user } = await renderTimesheets();
  api.failRoute('get', '/timesheets/export', new ProblemError(500, 'internalError'));
  await user.press(await findButton('Export'));
  await user.press(await findButton(/Excel/));

  expect(await screen.findByText(services.i18n.t('errors:internalError'))).toBeOnTheScreen();
});

it('is locked on Free, without a request', async () => {
  const { api } = await renderTimesheets({}, 'free');

  expect(await findButton('See plans')).toBeOnTheScreen();
  expect(api.getRequests('get', '/timesheets')).toEqual([]);
});
