import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItinerary, buildPlace, buildStop } from '@/dev/api/planningFixtures';
import { ProblemError } from '@/dev/api/route';
import { buildShift } from '@/dev/api/trackingFixtures';
import { setAppState } from '@/dev/testing/appState';
import { TODAY } from '@/dev/testing/clock';
import { findButton, pressButton } from '@/dev/testing/queries';
import { restartApp } from '@/dev/testing/renderApp';
import { buildFix } from '@/dev/testing/testPhone';
import { createTestServices } from '@/dev/testing/testServices';
import { renderWorkerApp, startFirstWorkday } from '@/dev/testing/workerApp';
import { addDaysToDate } from '@/utils/dates';

function buildStops() {
  const bakery = buildPlace({ id: 'place-2', name: 'Panadería del Sol', address: 'Maldonado 1345' });
  return [buildStop(), buildStop({ id: 'stop-2', seq: 2, place: bakery, dueAt: '2027-01-12T12:45:00Z' })];
}

async function renderOnShift({ stops = buildStops(), promptAnswer = 'always', plan = 'pro' } = {}) {
  const app = await renderWorkerApp(stops, { plan });
  app.services.location.promptAnswer = promptAnswer;
  await startFirstWorkday();
  return app;
}

describe('off shift', () => {
  it('shows Not sharing', async () => {
    await renderWorkerApp(buildStops());

    expect(await screen.findByText('Not sharing')).toBeOnTheScreen();
  });

  it("lists today's stops with their due times", async () => {
    await renderWorkerApp(buildStops());

    expect(await findButton(/Panadería del Sol.*Maldonado 1345.*09:45/)).toBeOnTheScreen();
  });

  it('says when there are no stops', async () => {
    await renderWorkerApp([]);
    expect(await screen.findByText('No stops today')).toBeOnTheScreen();
  });

  it('offers Start workday when the stops fail to load', async () => {
    const services = createTestServices();
    services.api.failRoute('get', '/itineraries/{membershipId}/{date}', new ProblemError(500, 'internalError'));
    await renderWorkerApp([], { services });

    expect(await findButton('Try again')).toBeOnTheScreen();
    expect(await findButton('Start workday')).toBeEnabled();
  });
});

describe('starting', () => {
  it('discloses the use of background location', async () => {
    await renderWorkerApp([]);

    await pressButton('Start workday');

    expect(await screen.findByText(/even when the app is closed/)).toBeOnTheScreen();
  });

  it('shows no system prompt when the disclosure is declined', async () => {
    const { services } = await renderWorkerApp([]);
    await pressButton('Start workday');

    await pressButton('Not now');

    expect(services.location.access.canAskAgain).toBe(true);
  });

  it.each([
    ['ios', /choose "Always"/],
    ['android', /choose "Allow all the time"/],
  ])('names the background permission as %s does', async (platform, expected) => {
    const { services } = await renderWorkerApp([]);
    jest.replaceProperty(services.config, 'platform', platform);
    await pressButton('Start workday');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shares location after the permission is granted', async () => {
    const { api } = await renderOnShift();

    expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
    expect(api.data.shifts).toHaveLength(1);
  });

  it('creates no shift when the permission is denied', async () => {
    const { api } = await renderOnShift({ promptAnswer: 'denied' });
    await findButton('Open Settings');

    expect(api.data.shifts).toEqual([]);
  });

  it('leads to the system settings when the permission is denied', async () => {
    const { services } = await renderOnShift({ promptAnswer: 'denied' });

    await pressButton('Open Settings');

    expect(services.linking.openedUrls).toEqual(['app-settings:']);
  });

  it('starts with a banner when only "While using" is granted', async () => {
    await renderOnShift({ promptAnswer: 'whileInUse' });

    expect(await screen.findByText(/Sharing may stop with the screen off/)).toBeOnTheScreen();
    expect(screen.getByText('Sharing location')).toBeOnTheScreen();
  });

  it("continues another phone's workday as a new shift", async () => {
    const { api } = await renderWorkerApp([], { data: { shifts: [buildShift()] } });
    await pressButton('Continue on this phone');
    await pressButton('Agree and continue');

    expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
    expect(api.data.shifts).toHaveLength(2);
  });
});

describe('on shift', () => {
  it('counts the points that wait while offline', async () => {
    const { services } = await renderOnShift();
    await act(async () => {
      services.connectivity.setOnline(false);
      await services.location.emitFixes([buildFix(0)]);
    });

    expect(screen.getByText('Offline · 1 point waiting')).toBeOnTheScreen();
  });

  it.each([
    [{ permission: 'whileInUse' }, /Choose "Always" in Settings/],
    [{ permission: 'denied' }, /Allow location for Jornada/],
    [{ isPrecise: false }, /Turn on precise location/],
    [{ isLocationEnabled: false }, /Turn it on to keep sharing/],
  ])('shows the remedy for %j on the next foreground', async (changes, remedy) => {
    const { services } = await renderOnShift();
    Object.assign(services.location.access, changes);
    await setAppState('active');

    expect(await screen.findByText(remedy)).toBeOnTheScreen();
  });

  it('stops sharing during a break', async () => {
    const { services } = await renderOnShift();
    await pressButton('Break');

    expect(services.location.isUpdating).toBe(false);
  });

  it('shares again after a break', async () => {
    const { services } = await renderOnShift();
    await pressButton('Break');
    await pressButton('Resume');

    expect(services.location.isUpdating).toBe(true);
  });

  it('offers no break on Free', async () => {
    await renderOnShift({ stops: [], plan: 'free' });
    await findButton('End workday');

    expect(screen.queryByRole('button', { name: 'Break' })).not.toBeOnTheScreen();
  });

  it('counts the open stops before ending', async () => {
    await renderOnShift();

    await pressButton('End workday');

    expect(screen.getByText(/You still have 2 stops/)).toBeOnTheScreen();
  });

  it('ends after a confirmation', async () => {
    const { api } = await renderOnShift();
    await pressButton('End workday');

    await pressButton('End now');

    expect(await screen.findByText('Not sharing')).toBeOnTheScreen();
    expect(api.data.shifts[0].state).toBe('ended');
  });

  it('says that an admin ended the workday as soon as the server announces it', async () => {
    const { api, services } = await renderOnShift();
    Object.assign(api.data.shifts[0], { state: 'ended', endReason: 'admin', endedAt: new Date().toISOString() });
    await act(() => services.events.emitEvent({ type: 'workerChanged' }));

    expect(await screen.findByText('An administrator ended your workday.')).toBeOnTheScreen();
  });
});

describe('the next stop', () => {
  it('is marked done with one tap', async () => {
    const stops = buildStops();
    await renderOnShift({ stops });
    await pressButton('Mark done');

    expect(stops.map(({ state }) => state)).toEqual(['done', 'pending']);
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('shows its instructions', async () => {
    await renderOnShift({ stops: [buildStop({ instructions: '3 boxes' })] });
    expect(await screen.findByText('3 boxes')).toBeOnTheScreen();
  });

  it.each([
    ['shows a future', 600_000, 1],
    ['omits a past', -600_000, 0],
  ])('%s arrival estimate', async (_, offsetMs, expectedCount) => {
    const estimatedArrivalAt = new Date(Date.now() + offsetMs).toISOString();
    const { services } = await renderOnShift({ stops: [buildStop({ estimatedArrivalAt })] });
    await act(() => services.location.emitFixes([buildFix(0)]));

    expect(screen.queryAllByText(/ETA/)).toHaveLength(expectedCount);
  });

  it('is replaced by a notice after the last one', async () => {
    await renderOnShift({ stops: [buildStop()] });
    await pressButton('Mark done');

    expect(await screen.findByText('All stops finished')).toBeOnTheScreen();
  });

  it('is open again after Undo', async () => {
    const stops = buildStops();
    await renderOnShift({ stops });
    await pressButton('Mark done');
    await waitFor(() => expect(stops[0].state).toBe('done'));

    await pressButton('Undo');

    expect(stops[0].state).toBe('pending');
    expect(screen.getByText('0 / 2')).toBeOnTheScreen();
  });

  it('is the stop where the worker has arrived', async () => {
    const stops = buildStops();
    Object.assign(stops[1], { state: 'arrived', arrivedAt: new Date().toISOString() });
    await renderOnShift({ stops });
    await pressButton('Mark done');

    expect(stops.map(({ state }) => state)).toEqual(['pending', 'done']);
  });

  it('stays done in an offline restart when the connection dropped before the tap', async () => {
    const app = await renderOnShift();
    await act(() => app.services.connectivity.setOnline(false));
    await pressButton('Mark done');

    await restartApp(app);

    expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
  });

  it('stays done in an offline restart when the connection dropped after the tap', async () => {
    const app = await renderOnShift();
    await pressButton('Mark done');
    await act(() => app.services.connectivity.setOnline(false));

    await restartApp(app);

    expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
  });

  it('keeps its estimate and At risk in an offline restart', async () => {
    const app = await renderOnShift({
      stops: [buildStop({ isAtRisk: true, estimatedArrivalAt: '2027-01-12T13:29:00Z' })],
    });
    await act(() => app.services.connectivity.setOnline(false));

    await restartApp(app);

    expect(await findButton(/At risk.*Av. Uruguay 1120.*arrives about 10:29/)).toBeOnTheScreen();
  });
});

describe('coming days', () => {
  function renderWithRoute(dayOffset, options = {}) {
    const itineraries = [buildItinerary({ date: addDaysToDate(TODAY, dayOffset), stops: buildStops() })];
    return renderWorkerApp([], { data: { itineraries }, ...options });
  }

  it("lists tomorrow's stops", async () => {
    await renderWithRoute(1);
    await pressButton(/2 stops tomorrow/);

    expect(await screen.findByText('Panadería del Sol')).toBeOnTheScreen();
  });

  it('steps to a later date', async () => {
    await renderWithRoute(2);
    await pressButton('Coming days');
    await pressButton('Next day');

    expect(await screen.findByText('Panadería del Sol')).toBeOnTheScreen();
  });

  it('opens the date of the upcomingDate parameter', async () => {
    await renderWithRoute(3, { screen: 'Today', params: { upcomingDate: addDaysToDate(TODAY, 3) } });
    expect(await screen.findByText('Panadería del Sol')).toBeOnTheScreen();
  });
});
