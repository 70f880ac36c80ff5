import { act, screen } from '@testing-library/react-native';

import { buildItinerary, buildPlace, buildStop } from '@/dev/api/planningFixtures';
import { ProblemError } from '@/dev/api/route';
import { buildShift } from '@/dev/api/trackingFixtures';
import { setAppState } from '@/dev/testing/appState';
import { findButton } from '@/dev/testing/queries';
import { restartApp } from '@/dev/testing/renderApp';
import { buildFix } from '@/dev/testing/testPhone';
import { createTestServices } from '@/dev/testing/testServices';
import { getCompanyToday, renderWorkerApp, startFirstWorkday } from '@/dev/testing/workerApp';
import { addDaysToDate } from '@/utils/dates';

function buildStops() {
  const bakery = buildPlace({ id: 'place-2', name: 'Panadería del Sol', address: 'Maldonado 1345' });
  return [buildStop(), buildStop({ id: 'stop-2', seq: 2, place: bakery, dueAt: '2027-01-12T12:45:00Z' })];
}

async function renderOnShift({ stops = buildStops(), promptAnswer = 'always', plan = 'pro' } = {}) {
  const app = await renderWorkerApp(stops, { plan });
  app.services.location.promptAnswer = promptAnswer;
  await startFirstWorkday(app);
  return app;
}

describe('off shift', () => {
  it("shows Not sharing and today's stops with their due times", async () => {
    await renderWorkerApp(buildStops());

    expect(await screen.findByText('Not sharing')).toBeOnTheScreen();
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
  it('shows no system prompt when the disclosure is declined', async () => {
    const { services, user } = await renderWorkerApp([]);
    await user.press(await findButton('Start workday'));
    expect(await screen.findByText(/even when the app is closed/)).toBeOnTheScreen();

    await user.press(await findButton('Not now'));
    expect(services.location.access.canAskAgain).toBe(true);
  });

  it.each([
    ['ios', /choose "Always"/],
    ['android', /choose "Allow all the time"/],
  ])('names the background permission as %s does', async (platform, expected) => {
    const { services, user } = await renderWorkerApp([]);
    jest.replaceProperty(services.config, 'platform', platform);
    await user.press(await findButton('Start workday'));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shares location after the permission is granted', async () => {
    const { api } = await renderOnShift();

    expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
    expect(api.data.shifts).toHaveLength(1);
  });

  it('creates no shift and offers Open Settings when the permission is denied', async () => {
    const { api, services, user } = await renderOnShift({ promptAnswer: 'denied' });
    await user.press(await findButton('Open Settings'));

    expect(api.data.shifts).toEqual([]);
    expect(services.linking.openedUrls).toEqual(['app-settings:']);
  });

  it('starts with a banner when only "While using" is granted', async () => {
    await renderOnShift({ promptAnswer: 'whileInUse' });

    expect(await screen.findByText(/Sharing may stop with the screen off/)).toBeOnTheScreen();
    expect(screen.getByText('Sharing location')).toBeOnTheScreen();
  });

  it("continues another phone's workday as a new shift", async () => {
    const { api, user } = await renderWorkerApp([], { data: { shifts: [buildShift()] } });
    await user.press(await findButton('Continue on this phone'));
    await user.press(await findButton('Agree and continue'));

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
    const { services, user } = await renderOnShift();
    await user.press(await findButton('Break'));

    expect(services.location.isUpdating).toBe(false);
  });

  it('shares again after a break', async () => {
    const { services, user } = await renderOnShift();
    await user.press(await findButton('Break'));
    await user.press(await findButton('Resume'));

    expect(services.location.isUpdating).toBe(true);
  });

  it('offers no break on Free', async () => {
    await renderOnShift({ stops: [], plan: 'free' });
    await findButton('End workday');

    expect(screen.queryByRole('button', { name: 'Break' })).toBeNull();
  });

  it('ends after a confirmation that counts the open stops', async () => {
    const { api, user } = await renderOnShift();
    await user.press(await findButton('End workday'));
    expect(screen.getByText(/You still have 2 stops/)).toBeOnTheScreen();

    await user.press(await findButton('End now'));
    expect(await screen.findByText('Not sharing')).toBeOnTheScreen();
    expect(api.data.shifts[0].state).toBe('ended');
  });

  it('says that an admin ended the workday as soon as the server announces it', async () => {
    const { api, services } = await renderOnShift();
    Object.assign(api.data.shifts[0], { state: 'ended', endReason: 'admin', endedAt: new Date().toISOString() });
    await act(async () => services.events.emitEvent({ type: 'workerChanged' }));

    expect(await screen.findByText('An administrator ended your workday.')).toBeOnTheScreen();
  });
});

describe('the next stop', () => {
  it('is marked done with one tap', async () => {
    const stops = buildStops();
    const { user } = await renderOnShift({ stops });
    await user.press(await findButton('Mark done'));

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
    const { user } = await renderOnShift({ stops: [buildStop()] });
    await user.press(await findButton('Mark done'));

    expect(await screen.findByText('All stops finished')).toBeOnTheScreen();
  });

  it('is open again after Undo', async () => {
    const stops = buildStops();
    const { user } = await renderOnShift({ stops });
    await user.press(await findButton('Mark done'));
    await user.press(await findButton('Undo'));

    expect(stops[0].state).toBe('pending');
    expect(screen.getByText('0 / 2')).toBeOnTheScreen();
  });

  it('is the stop where the worker has arrived', async () => {
    const stops = buildStops();
    Object.assign(stops[1], { state: 'arrived', arrivedAt: new Date().toISOString() });
    const { user } = await renderOnShift({ stops });
    await user.press(await findButton('Mark done'));

    expect(stops.map(({ state }) => state)).toEqual(['pending', 'done']);
  });

  it.each(['before', 'after'])(
    'stays done in an offline restart when the connection dropped %s the tap',
    async (order) => {
      const app = await renderOnShift();
      const disconnectPhone = () => act(async () => app.services.connectivity.setOnline(false));
      if (order === 'before') await disconnectPhone();
      await app.user.press(await findButton('Mark done'));
      await disconnectPhone();

      await restartApp(app);

      expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
    },
  );

  it('keeps its estimate and At risk in an offline restart', async () => {
    const app = await renderOnShift({
      stops: [buildStop({ isAtRisk: true, estimatedArrivalAt: '2027-01-12T12:29:00Z' })],
    });
    await act(async () => app.services.connectivity.setOnline(false));

    await restartApp(app);

    expect(await findButton(/At risk.*Av. Uruguay 1120.*arrives about 09:29/)).toBeOnTheScreen();
  });
});

describe('coming days', () => {
  function renderWithRoute(dayOffset, options = {}) {
    const itineraries = [buildItinerary({ date: addDaysToDate(getCompanyToday(), dayOffset), stops: buildStops() })];
    return renderWorkerApp([], { data: { itineraries }, ...options });
  }

  it("lists tomorrow's stops", async () => {
    const { user } = await renderWithRoute(1);
    await user.press(await findButton(/2 stops tomorrow/));

    expect(await screen.findByText('Panadería del Sol')).toBeOnTheScreen();
  });

  it('steps to a later date', async () => {
    const { user } = await renderWithRoute(2);
    await user.press(await findButton('Coming days'));
    await user.press(await findButton('Next day'));

    expect(await screen.findByText('Panadería del Sol')).toBeOnTheScreen();
  });

  it('opens the date of the upcomingDate parameter', async () => {
    await renderWithRoute(3, { screen: 'Today', params: { upcomingDate: addDaysToDate(getCompanyToday(), 3) } });
    expect(await screen.findByText('Panadería del Sol')).toBeOnTheScreen();
  });
});
