import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlace } from '@/dev/api/planningFixtures';
import { defineRoute, ProblemError } from '@/dev/api/route';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const pharmacy = buildPlace();
const bakery = buildPlace({ id: 'place-2', name: 'Panadería del Sol', address: 'Maldonado 1345', lat: -34.91 });

function renderPlaces(options = {}) {
  return renderApp({ screen: 'Places', data: { places: [pharmacy, bakery] }, ...options });
}

it('lists each place with its address and radius', async () => {
  await renderPlaces();

  expect(await screen.findByRole('button', { name: /Panadería del Sol/ })).toHaveTextContent(/Maldonado 1345 · 150 m/);
});

it('filters the list by the search text', async () => {
  const { user } = await renderPlaces();

  await user.paste(await screen.findByLabelText('Search places'), 'panaderia');

  await waitFor(() => expect(screen.queryByText('Farmacia Central')).not.toBeOnTheScreen());
  expect(screen.getByText('Panadería del Sol')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const services = createTestServices();
  services.api.overrideRoute(
    defineRoute('get', '/places', ({ query }) =>
      query.cursor ? { places: [bakery], totalCount: 2 } : { places: [pharmacy], totalCount: 2, nextCursor: 'page-2' },
    ),
  );
  await renderPlaces({ services });

  await fireEvent(await screen.findByText('Farmacia Central'), 'endReached');

  expect(await screen.findByText('Panadería del Sol')).toBeOnTheScreen();
});

it('starts a new place at a long press on the map', async () => {
  const { navigation } = await renderPlaces();
  await pressButton('Show map');

  await fireEvent(screen.getByTestId('map-view'), 'longPress', { lat: -34.9, lon: -56.16 });

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PlaceEditor',
    params: { coordinate: { lat: -34.9, lon: -56.16 } },
  });
});

it('explains an empty list', async () => {
  await renderPlaces({ data: { places: [] } });

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

it('keeps the list on screen while the server is unreachable', async () => {
  const { api, services } = await renderPlaces();
  await screen.findByText('Farmacia Central');

  api.isReachable = false;
  await act(() => services.events.emitEvent({ type: 'placesChanged' }));

  expect(await screen.findByText("Can't reach server, retrying")).toBeOnTheScreen();
  expect(screen.getByText('Farmacia Central')).toBeOnTheScreen();
});

it('retries a failed first load', async () => {
  const services = createTestServices();
  const restoreRoute = services.api.failRoute('get', '/places', new ProblemError(400, 'invalidRequest'));
  const { user } = await renderPlaces({ services });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  restoreRoute();
  await user.press(retryButton);

  expect(await screen.findByText('Farmacia Central')).toBeOnTheScreen();
});

it('requests no places on the Free plan', async () => {
  const { api } = await renderPlaces({ plan: 'free' });

  expect(screen.getByRole('heading', { name: 'Places' })).toBeOnTheScreen();
  expect(api.getRequests('get', '/places')).toEqual([]);
});
