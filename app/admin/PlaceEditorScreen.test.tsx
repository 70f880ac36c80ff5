import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlace } from '@/dev/api/planningFixtures';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

const COORDINATE = { lat: -34.9, lon: -56.18 };
const addresses = [
  { kind: 'address', name: 'Colonia 1680', address: 'Colonia 1680, Montevideo', ...COORDINATE },
  { kind: 'city', name: 'Salto', address: 'Salto, UY', lat: -31.38, lon: -57.96 },
];

function renderEditor(params) {
  return renderApp({
    screen: 'PlaceEditor',
    params,
    data: { addresses, places: params?.placeId ? [buildPlace()] : [] },
  });
}

it('creates a place from an address search', async () => {
  const { user, api } = await renderEditor();

  await user.paste(screen.getByLabelText('Search address or paste a link'), 'colonia');
  await pressButton(/Colonia 1680/);
  await pressButton('Save place');

  expect(await screen.findByText('Colonia 1680 saved')).toBeOnTheScreen();
  expect(api.data.places).toMatchObject([{ address: 'Colonia 1680, Montevideo', radiusM: 150, ...COORDINATE }]);
});

it('drops no pin for a city', async () => {
  const { user } = await renderEditor();

  await user.paste(screen.getByLabelText('Search address or paste a link'), 'salto');
  await pressButton(/Salto/);

  expect(screen.getByText('Press and hold to drop the pin')).toBeOnTheScreen();
});

it('drops the pin at a long press', async () => {
  await renderEditor();

  await fireEvent(screen.getByTestId('map-view'), 'longPress', COORDINATE);

  expect(screen.getByTestId('map-circle')).toHaveProp('center', COORDINATE);
});

it('redraws the circle when the radius slider moves', async () => {
  await renderEditor({ coordinate: COORDINATE });

  await fireEvent(screen.getByLabelText('Zone radius'), 'valueChange', 0);

  expect(screen.getByTestId('map-circle')).toHaveProp('radiusM', 50);
});

it('saves the alert, the contact phone and the access notes', async () => {
  const { user, api } = await renderEditor({ placeId: 'place-1' });

  await fireEvent(await screen.findByLabelText('Alert on arrival'), 'valueChange', true);
  await user.paste(screen.getByLabelText('Contact phone'), '099 123 456');
  await user.paste(screen.getByLabelText('Access notes'), 'Side door');
  await pressButton('Save place');

  await screen.findByText('Farmacia Central saved');
  expect(api.data.places).toEqual([
    buildPlace({ alertOnArrival: true, contactPhone: '099 123 456', accessNotes: 'Side door' }),
  ]);
});

it('requires a location and a name', async () => {
  const { api } = await renderEditor();

  await pressButton('Save place');

  expect(await screen.findByText('Enter a name for this place.')).toBeOnTheScreen();
  expect(screen.getByText('Search for the address, or press and hold on the map.')).toBeOnTheScreen();
  expect(api.data.places).toEqual([]);
});

it('rejects a name of 61 characters', async () => {
  const { user } = await renderEditor({ coordinate: COORDINATE });

  await user.paste(screen.getByLabelText('Name'), 'a'.repeat(61));
  await pressButton('Save place');

  expect(await screen.findByText('Use 60 characters or fewer')).toBeOnTheScreen();
});

it('keeps the form after a failed save', async () => {
  const { user, api } = await renderEditor({ coordinate: COORDINATE });
  await user.paste(screen.getByLabelText('Name'), 'Depot');

  api.isReachable = false;
  await pressButton('Save place');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot');
});

it.each([
  ['Keep editing', 'PlaceEditor'],
  ['Discard', 'Team'],
])('asks before leaving with edits, and "%s" leads to %s', async (answer, expectedScreen) => {
  const { user, navigation } = await renderEditor();
  await user.paste(screen.getByLabelText('Name'), 'Depot');

  await pressButton('Back');
  await pressButton(answer);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(expectedScreen));
});

it('deletes a place after confirmation', async () => {
  const { api } = await renderEditor({ placeId: 'place-1' });

  await pressButton('Delete place');
  await pressButton('Delete');

  expect(await screen.findByText('Farmacia Central deleted')).toBeOnTheScreen();
  expect(api.data.places).toEqual([]);
});
