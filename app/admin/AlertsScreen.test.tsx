import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildAlert, buildMap, buildMapWorker } from '@/dev/api/mapFixtures';
import { ProblemError } from '@/dev/api/route';
import { pressControl } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const STOP_FIELDS = { placeName: 'Depot', dueAt: '2027-01-12T13:00:00Z' };

function renderAlerts(alertOverrides: object[], options = {}) {
  const alerts = alertOverrides.map((overrides, index) => buildAlert({ id: `alert-${index}`, ...overrides }));
  const map = buildMap({ workers: [buildMapWorker()] });
  return renderApp({ screen: 'Alerts', data: { alerts, map }, ...options });
}

it.each([
  ['Mateo started work, 8 stops planned', { type: 'shiftStart', plannedStopCount: 8 }],
  ['Mateo ended work, 8 h 12 · 61.4 km', { type: 'shiftEnd', workedSeconds: 29_520, distanceM: 61_400 }],
  ["Mateo's workday ended, ended automatically after 14 hours", { type: 'shiftEnd', shiftEndReason: 'maxDuration' }],
  ['Mateo arrived, Depot · on time', { type: 'arrival', ...STOP_FIELDS, isOnTime: true }],
  ['Mateo arrived, Depot · 20 min late', { type: 'arrival', ...STOP_FIELDS, isOnTime: false }],
  ['Mateo is late, Depot · due 10:00', { type: 'late', ...STOP_FIELDS }],
  [
    'Mateo was on time after all, Depot · due 10:00 · arrived 09:55',
    { type: 'late', ...STOP_FIELDS, isOnTime: true, reachedAt: '2027-01-12T12:55:00Z' },
  ],
  ['Mateo may be late, Depot · about 14 min', { type: 'latePredicted', ...STOP_FIELDS, delaySeconds: 840 }],
  [
    "Mateo couldn't deliver, Depot · Wrong address",
    { type: 'stopFailed', ...STOP_FIELDS, failureReason: 'wrongAddress' },
  ],
  [
    'No position from Mateo, For 15 minutes · weak GPS signal',
    { type: 'trackingInterrupted', interruptionCause: 'weakSignal' },
  ],
])('shows "%s"', async (expected, overrides) => {
  await renderAlerts([overrides]);

  expect(await screen.findByLabelText(`${expected}, 10:20, Unread`)).toBeOnTheScreen();
});

it("groups alerts by the company's date", async () => {
  await renderAlerts([{ createdAt: '2027-01-12T02:00:00Z' }]);

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

it('counts unread alerts in the header, the problem filter and the tab', async () => {
  await renderAlerts([{ type: 'late' }, { type: 'arrival' }, { type: 'late', readAt: '2027-01-12T13:00:00Z' }]);

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Problems 1' })).toBeOnTheScreen();
  expect(within(screen.getByRole('tab', { name: /Alerts/ })).getByText('2')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderAlerts([{ type: 'shiftStart' }, { type: 'arrival' }]);

  await pressControl('radio', 'Arrivals');

  expect(await screen.findByText('Mateo arrived')).toBeOnTheScreen();
  expect(screen.queryByText('Mateo started work')).not.toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const { api } = await renderAlerts(Array.from({ length: 60 }, () => ({})));
  const [firstRow] = await screen.findAllByText('Mateo started work');

  await fireEvent(firstRow, 'endReached');

  await waitFor(() => expect(api.getRequests('get', '/alerts').at(-1).query).toEqual({ cursor: '50' }));
});

it('marks all alerts as read', async () => {
  const { user } = await renderAlerts([{}, {}]);
  await screen.findByText('2 unread');

  await user.press(screen.getByLabelText('Mark all as read'));

  expect(await screen.findByText('All read')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/Unread$/)).toHaveLength(0);
});

it('opens Worker detail from an alert', async () => {
  const { navigation, user } = await renderAlerts([{ type: 'arrival' }]);

  await user.press(await screen.findByText('Mateo arrived'));

  expect(navigation.getCurrentRoute().name).toBe('WorkerDetail');
});

it('marks only the pressed alert as read', async () => {
  const { api, user } = await renderAlerts([{ type: 'shiftStart' }, { type: 'arrival' }]);

  await user.press(await screen.findByText('Mateo arrived'));

  expect(api.getRequests('post', '/alerts/read')).toMatchObject([{ body: { alertIds: ['alert-1'] } }]);
});

it('adds an alert when the server reports one', async () => {
  const { api, services } = await renderAlerts([]);
  await screen.findByText('No alerts yet');
  api.data.alerts = [buildAlert()];

  services.events.emitEvent({ type: 'alertsChanged' });

  expect(await screen.findByText('Mateo started work')).toBeOnTheScreen();
});

it('offers a retry when the first load fails', async () => {
  const services = createTestServices();
  const restoreRoute = services.api.failRoute('get', '/alerts', new ProblemError(400, 'invalidRequest'));
  const { user } = await renderAlerts([{}], { services });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  restoreRoute();

  await user.press(retryButton);

  expect(await screen.findByText('Mateo started work')).toBeOnTheScreen();
});

it('explains that arrival alerts need Pro', async () => {
  await renderAlerts([], { plan: 'free' });

  await pressControl('radio', 'Arrivals');

  expect(await screen.findByText('Arrival and late alerts come with Pro')).toBeOnTheScreen();
});

it('offers Open Settings while notifications are denied', async () => {
  const services = createTestServices();
  services.notifier.setPermission('denied');

  await renderAlerts([], { services });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('gives the full name of a worker who is no longer in the team', async () => {
  await renderAlerts([{ type: 'shiftStart', membershipId: 'removed', displayName: 'Mateo Rocha' }]);

  expect(await screen.findByText('Mateo Rocha started work')).toBeOnTheScreen();
});

it('describes a late alert of an earlier day in the past tense', async () => {
  await renderAlerts([{ type: 'late', ...STOP_FIELDS, createdAt: '2027-01-11T13:20:00Z' }]);

  expect(await screen.findByText('Mateo was running late')).toBeOnTheScreen();
});
