import { act, screen, waitFor } from '@testing-library/react-native';

import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildMap, buildMapWorker, buildNotification, buildPoint } from '@/dev/api/mapFixtures';
import { buildItinerary, buildStop } from '@/dev/api/planningFixtures';
import { ProblemError } from '@/dev/api/route';
import { setAppState } from '@/dev/testing/appState';
import { advanceTime, FRAME_DURATION_MS, TODAY, TOMORROW } from '@/dev/testing/clock';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const LATE_TARGET = { type: 'late', membershipId: WORKER_MEMBERSHIP_ID } as const;
const WORKER_DETAIL_ROUTE = { name: 'WorkerDetail', params: { membershipId: WORKER_MEMBERSHIP_ID } };

describe('connection', () => {
  it('shows the current pin on foreground after the socket dropped in the background', async () => {
    const { api, services } = await renderApp({
      data: { map: buildMap({ workers: [buildMapWorker()] }) },
    });
    await screen.findByTestId('map-marker');
    await setAppState('background');
    await act(() => services.events.disconnect());
    const lastPoint = buildPoint({ northM: 200 });
    api.data.map.workers = [buildMapWorker({ lastPoint })];

    await setAppState('active');
    await advanceTime(FRAME_DURATION_MS);

    expect(screen.getByTestId('map-marker')).toHaveProp('lat', lastPoint.lat);
    expect(services.events.isConnected()).toBe(true);
  });

  it("updates a worker's stops when the itinerary changes", async () => {
    const { api, services } = await renderApp({ role: 'worker' });
    await waitFor(() => expect(api.getRequests('get', '/itineraries/{membershipId}/{date}')).not.toEqual([]));
    api.data.itineraries = [buildItinerary({ stops: [buildStop()] })];

    services.events.emitEvent({ type: 'itineraryChanged', membershipId: WORKER_MEMBERSHIP_ID, date: TODAY });

    expect(await screen.findByText('Farmacia Central')).toBeOnTheScreen();
  });

  it('signs out and disconnects when the server rejects the session', async () => {
    const { api, services, store } = await renderApp();
    await screen.findByText('Live');
    api.failRoute('get', '/me', new ProblemError(401, 'unauthenticated'));

    await act(() => services.events.emitEvent({ type: 'sessionRejected' }));

    await waitFor(() => expect(store.getState().session.status).toBe('signedOut'));
    expect(services.events.isConnected()).toBe(false);
  });
});

describe('notifications', () => {
  it('stores the push token on the server', async () => {
    const { api } = await renderApp();

    await waitFor(() =>
      expect(api.getRequests('put', '/me/push-token')).toMatchObject([{ body: { pushToken: 'fake-push-token' } }]),
    );
  });

  it.each(['notificationsChanged', 'snapshotRequired'] as const)('are shown after %s', async (type) => {
    const { api, services } = await renderApp();
    await waitFor(() => expect(api.getRequests('get', '/notifications')).toHaveLength(1));
    api.data.undeliveredNotifications = [buildNotification()];

    services.events.emitEvent({ type });

    await waitFor(() => expect(services.notifier.shownNotifications).toMatchObject([{ title: 'Mateo arrived' }]));
  });

  it("open Worker detail on an admin's tap", async () => {
    const { navigation, services } = await renderApp();

    await act(() => services.notifier.openNotification(LATE_TARGET));

    expect(navigation.getCurrentRoute()).toMatchObject(WORKER_DETAIL_ROUTE);
  });

  it('open Worker detail when the tap launched the app', async () => {
    const services = createTestServices();
    services.notifier.openNotification(LATE_TARGET);

    const { navigation } = await renderApp({ services });

    await waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject(WORKER_DETAIL_ROUTE));
    expect(navigation.canGoBack()).toBe(true);
  });

  it.each([
    ['route', 'Today'],
    ['workdayReminder', 'Today'],
    ['shiftCorrected', 'MyHours'],
  ] as const)("of type %s open %s on a worker's tap", async (type, expectedName) => {
    const { navigation, services } = await renderApp({ role: 'worker', screen: 'Help' });

    await act(() => services.notifier.openNotification({ type }));

    expect(navigation.getCurrentRoute().name).toBe(expectedName);
  });

  it("of a route pass its date to Today on a worker's tap", async () => {
    const { navigation, services } = await renderApp({ role: 'worker' });

    await act(() => services.notifier.openNotification({ type: 'route', date: TOMORROW }));

    expect(navigation.getCurrentRoute().params).toEqual({ upcomingDate: TOMORROW });
  });
});
