import { screen } from '@testing-library/react-native';

import { WORKER_MEMBERSHIP_ID as membershipId } from '@/dev/api/accountFixtures';
import { buildHistory, buildMap, buildMapWorker, buildPoint, buildPositionEvent } from '@/dev/api/mapFixtures';
import { buildItinerary, buildStop } from '@/dev/api/planningFixtures';
import { buildShift } from '@/dev/api/trackingFixtures';
import { TODAY, YESTERDAY } from '@/dev/testing/clock';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

function renderWorkerDetail({
  startedAt = '2027-01-12T11:02:00Z',
  date = TODAY,
  stops = [],
  overrides = {},
  plan = 'pro',
} = {}) {
  const points = [buildPoint({ timeMs: Date.now() - 35_000 }), buildPoint({ northM: 50, timeMs: Date.now() - 5000 })];
  const history = buildHistory({
    shifts: [buildShift({ startedAt, distanceM: 14_600 })],
    segments: [{ shiftId: 'shift-1', points }],
  });
  const workers = [
    buildMapWorker({ shiftStartedAt: startedAt, lastPoint: points[1], batteryPercent: 72, ...overrides }),
  ];
  return renderApp({
    plan,
    screen: 'WorkerDetail',
    params: { membershipId },
    data: {
      map: buildMap({ workers }),
      histories: { [`${membershipId}/${date}`]: history },
      itineraries: [buildItinerary({ stops })],
    },
  });
}

it('shows the start time and totals of the current shift', async () => {
  await renderWorkerDetail();

  for (const text of ['Started 08:02 · updated 5 s ago', '2 h 18', '14.6 km', '72%']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it("shows the state of each of today's stops", async () => {
  const stops = [buildStop({ state: 'done' }), buildStop({ id: 'stop-2', isAtRisk: true })];

  await renderWorkerDetail({ stops });

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('At risk')).toBeOnTheScreen();
  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

it('hides earlier done stops until they are requested', async () => {
  const stops = ['done', 'done', 'done', 'late'].map((state, index) => buildStop({ id: `stop-${index}`, state }));
  await renderWorkerDetail({ stops });
  expect(await screen.findAllByText('Done')).toHaveLength(1);

  await pressButton('Show 2 done earlier');

  expect(screen.getAllByText('Done')).toHaveLength(3);
});

it('extends the track as positions arrive', async () => {
  const { services } = await renderWorkerDetail();
  await screen.findByText('14.6 km');

  services.events.emitEvent(buildPositionEvent({ lastPoint: buildPoint({ northM: 150 }), distanceM: 14_700 }));

  expect(await screen.findByText('14.7 km')).toBeOnTheScreen();
  expect(screen.getByTestId('map-polyline').props.coordinates).toHaveLength(3);
});

it('shows the track of a shift that started before midnight', async () => {
  await renderWorkerDetail({ startedAt: '2027-01-12T02:00:00Z', date: YESTERDAY });

  expect(await screen.findByTestId('map-polyline')).toBeOnTheScreen();
});

it('explains why a worker is stale', async () => {
  await renderWorkerDetail({ overrides: { status: 'stale', interruptionCause: 'locationDisabled' } });

  expect(await screen.findByText(/Location is turned off on Mateo's phone/)).toBeOnTheScreen();
});

it('requests no itinerary on Free', async () => {
  const { api } = await renderWorkerDetail({ plan: 'free' });

  expect(await screen.findByText('Routes come with Pro')).toBeOnTheScreen();
  expect(api.getRequests('get', '/itineraries/{membershipId}/{date}')).toEqual([]);
});

it('leads from the locked route to Plan', async () => {
  const { navigation, user } = await renderWorkerDetail({ plan: 'free' });

  await user.press(await screen.findByText('Routes come with Pro'));

  expect(navigation.getCurrentRoute().name).toBe('Plan');
});

it.each([
  ['Assign route', 'RoutePlanner'],
  ['History', 'History'],
])('"%s" opens %s for the worker and today', async (label, name) => {
  const { navigation } = await renderWorkerDetail();

  await pressButton(label);

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { membershipId, date: TODAY } });
});

it('says when the worker has left the team', async () => {
  await renderApp({ screen: 'WorkerDetail', params: { membershipId } });

  expect(await screen.findByText('This person is no longer on your team')).toBeOnTheScreen();
});
