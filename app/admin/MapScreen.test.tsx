import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildCompany, WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildMapWorker, buildPoint, buildPositionEvent } from '@/dev/api/mapFixtures';
import { buildPlace } from '@/dev/api/planningFixtures';
import { createFakeMap } from '@/dev/fakes/map';
import { advanceTime } from '@/dev/testing/clock';
import { pressButton, pressControl } from '@/dev/testing/queries';
import { renderApp, restartApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const MINUTE_MS = 60_000;
const PROGRESS = { stopCount: 8, doneCount: 2, failedCount: 0, lateCount: 0, missedCount: 0 };
const OFF_SHIFT_WORKER = { membershipId: 'membership-lucia', displayName: 'Lucía Pereira', status: 'offShift' };

function buildStaleWorker(overrides = {}) {
  const lastPoint = buildPoint({ northM: 2000, timeMs: Date.now() - 9 * MINUTE_MS });
  return buildMapWorker({ membershipId: 'membership-diego', displayName: 'Diego Ferreira', lastPoint, ...overrides });
}

function renderMap(workers, { places = [], hasMorePlaces = false, data = {}, ...options } = {}) {
  return renderApp({ ...options, data: { ...data, map: { workers, places, hasMorePlaces } } });
}

describe('pins', () => {
  it('show the name and fix age of each worker on shift', async () => {
    await renderMap([buildMapWorker({ lastPoint: buildPoint({ timeMs: Date.now() - 12_000 }) }), OFF_SHIFT_WORKER]);

    expect(await screen.findByTestId('map-marker')).toHaveTextContent('MSMateo12 s');
  });

  it('turn stale without a server update', async () => {
    const { api } = await renderMap([buildMapWorker()]);
    await screen.findByLabelText(/Position of Mateo Silva, On shift/);
    api.isReachable = false;

    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByLabelText('Position of Mateo Silva, Stale, 6 min ago')).toBeOnTheScreen();
  });

  it('appear with the first position of a shift', async () => {
    const { services } = await renderMap([{ ...buildMapWorker(), lastPoint: undefined }]);
    await screen.findByText('Started 10:20 · no position yet');

    services.events.emitEvent(buildPositionEvent({ lastPoint: buildPoint({ northM: 90_000 }) }));

    expect(await screen.findByLabelText(/Position of Mateo Silva/)).toBeOnTheScreen();
  });

  it('disappear when the worker starts a break', async () => {
    const { api, services } = await renderMap([buildMapWorker()]);
    services.events.emitEvent(buildPositionEvent());
    await advanceTime(1000);
    const breakFields = { status: 'onBreak', breakStartedAt: '2027-01-12T13:20:01Z', lastPoint: undefined };
    Object.assign(api.data.map.workers[0], breakFields);

    services.events.emitEvent({ type: 'workerChanged', membershipId: WORKER_MEMBERSHIP_ID });

    expect(await screen.findByLabelText('Mateo Silva, On break, Since 10:20 · location not shared')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-marker')).not.toBeOnTheScreen();
  });

  it('separate when their cluster is pressed', async () => {
    const neighbor = buildMapWorker({ membershipId: 'membership-2', lastPoint: buildPoint({ eastM: 100 }) });
    const { user } = await renderMap([buildMapWorker(), neighbor, buildStaleWorker()]);

    await user.press(await screen.findByLabelText('2 workers'));

    expect(screen.getAllByLabelText(/Position of Mateo Silva/)).toHaveLength(2);
  });

  it('at the same position open as a list', async () => {
    const { user } = await renderMap([buildMapWorker(), buildMapWorker({ membershipId: 'membership-2' })]);

    await user.press(await screen.findByLabelText('2 workers'));

    expect(screen.getByText('2 workers here')).toBeOnTheScreen();
  });

  it('return into view with "Show everyone" after a pan', async () => {
    const { user } = await renderMap([buildMapWorker()]);
    await screen.findByTestId('map-marker');
    await fireEvent(screen.getByTestId('map-view'), 'boundsChange', { south: 40, west: -4, north: 41, east: -3 });
    expect(screen.queryByTestId('map-marker')).not.toBeOnTheScreen();

    await user.press(screen.getByLabelText('Show everyone'));

    expect(screen.getByTestId('map-marker')).toBeOnTheScreen();
  });

  it('open Worker detail', async () => {
    const { user, navigation } = await renderMap([buildMapWorker()]);

    await user.press(await screen.findByLabelText(/Position of Mateo Silva/));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'WorkerDetail',
      params: { membershipId: WORKER_MEMBERSHIP_ID },
    });
  });
});

describe('zones', () => {
  it('are drawn with their radius', async () => {
    await renderMap([], { places: [buildPlace({ radiusM: 300 })] });

    expect(await screen.findByTestId('map-circle')).toHaveProp('radiusM', 300);
  });

  it('are loaded for the viewport when the snapshot has only some', async () => {
    await renderMap([], { hasMorePlaces: true, data: { places: [buildPlace({ radiusM: 400 })] } });

    expect(await screen.findByTestId('map-circle')).toHaveProp('radiusM', 400);
  });
});

describe('drawer', () => {
  it.each([
    [{ progress: { ...PROGRESS, predictedDelaySeconds: 840 } }, 'At risk, Stop 3 of 8 · about 14 min behind'],
    [{ progress: { ...PROGRESS, lateCount: 1 } }, 'Late, Stop 3 of 8 · 1 stop late'],
    [
      { status: 'offShift', progress: { ...PROGRESS, doneCount: 0, failedCount: 0, lateCount: 1 } },
      'Off shift, 8 stops planned · 1 stop late',
    ],
    [{ progress: { ...PROGRESS, doneCount: 8 } }, 'On shift, 8 of 8 stops done'],
    [{ currentVisit: { placeName: 'Depot', arrivedAt: '2027-01-12T13:16:00Z' } }, 'On shift, At Depot · 4 min'],
  ])('describes a worker with %j', async (overrides, expected) => {
    await renderMap([buildMapWorker(overrides)]);

    expect(await screen.findByLabelText(`Mateo Silva, ${expected}`)).toBeOnTheScreen();
  });

  it.each([
    [{ interruptionCause: 'lowBattery', batteryPercent: 3 }, 'Seen 9 min ago · battery 3%'],
    [{ interruptionCause: 'locationDisabled' }, 'Seen 9 min ago · location turned off'],
  ])('gives the cause of staleness for %j', async (overrides, expected) => {
    await renderMap([buildStaleWorker(overrides)]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('filters rows and pins by status', async () => {
    await renderMap([buildMapWorker(), buildStaleWorker(), OFF_SHIFT_WORKER]);

    await pressControl('radio', 'Stale 1');

    expect(screen.getAllByLabelText(/Diego Ferreira/)).toHaveLength(2);
    expect(screen.queryAllByLabelText(/Mateo Silva|Lucía Pereira/)).toHaveLength(0);
  });

  it('searches by name without accents', async () => {
    const { user } = await renderMap([buildMapWorker(), OFF_SHIFT_WORKER]);

    await user.press(await screen.findByLabelText('Search workers'));
    await user.type(screen.getByLabelText('Search by name'), 'lucia');

    expect(screen.getByText('Lucía Pereira')).toBeOnTheScreen();
    expect(screen.queryByText('Mateo Silva')).not.toBeOnTheScreen();
  });

  it('leads a new company to its first invite', async () => {
    const account = { ...buildAccount({ role: 'admin' }), company: buildCompany({ workerSeatCount: 0 }) };
    const { navigation } = await renderMap([], { data: { account } });

    await pressButton('Invite your first worker');

    expect(navigation.getCurrentRoute().name).toBe('Team');
  });

  it('works while the map has no tiles', async () => {
    await renderMap([buildMapWorker()], { services: createTestServices({ map: createFakeMap({ hasTiles: false }) }) });

    await advanceTime(15_000);

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Mateo Silva')).toBeOnTheScreen();
  });

  it('shows cached workers after a cold start without the server', async () => {
    const app = await renderMap([buildMapWorker()]);
    await screen.findByText('Mateo Silva');
    app.api.isReachable = false;

    await restartApp(app);

    expect(await screen.findByText("Can't reach server, retrying")).toBeOnTheScreen();
    expect(screen.getByText('Mateo Silva')).toBeOnTheScreen();
  });

  it('does not say Live while the map fails to load over an open socket', async () => {
    const services = createTestServices();
    services.api.isReachable = false;

    await renderMap([], { services });

    expect(await screen.findByText('Connecting')).toBeOnTheScreen();
    expect(services.events.isConnected()).toBe(true);
  });
});

it.each(['History', 'Timesheets', 'Plan', 'Settings'])('opens %s from the menu', async (name) => {
  const { user, navigation } = await renderMap([]);

  await user.press(screen.getByLabelText('Menu'));
  await pressButton(name);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));
});
