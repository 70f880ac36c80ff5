import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/dev/api/accountFixtures';
import { buildPlace, buildStop } from '@/dev/api/planningFixtures';
import { TODAY } from '@/dev/testing/clock';
import { findButton, pressButton, pressControl } from '@/dev/testing/queries';
import { renderWorkerApp, startFirstWorkday } from '@/dev/testing/workerApp';

async function renderStop({ stopId = 'stop-1', data = {} } = {}) {
  const place = buildPlace({ contactPhone: '+598 2900 1234', accessNotes: 'Side door' });
  const stop = buildStop({ place, instructions: '3 boxes' });
  const params = { stopId, date: TODAY };
  return { stop, ...(await renderWorkerApp([stop], { screen: 'StopDetail', params, data })) };
}

it('shows the address, due time, instructions and access notes', async () => {
  await renderStop();

  for (const text of ['Av. Uruguay 1120', 'Due 09:15', '3 boxes', 'Side door']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it.each([
  ['Open in maps', 'https://maps.apple.com/?daddr=-34.903100,-56.193500'],
  ['Call', 'tel:+59829001234'],
])('%s opens %s', async (name, expectedUrl) => {
  const { services } = await renderStop();
  await pressButton(name);

  expect(services.linking.openedUrls).toEqual([expectedUrl]);
});

it('starts the workday of a worker who is off shift', async () => {
  await renderStop();
  await startFirstWorkday();

  expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
});

it('resumes the workday of a worker who is on a break', async () => {
  const app = await renderWorkerApp([buildStop()]);
  await startFirstWorkday();
  await pressButton('Break');
  await pressButton(/Pending/);
  await screen.findByText(/You're on a break/);

  await pressButton('Resume');

  expect(app.services.location.isUpdating).toBe(true);
});

it('shows the stop as done while offline', async () => {
  const { services, user } = await renderStop();
  const doneButton = await findButton('Mark done');
  await act(() => services.connectivity.setOnline(false));
  await user.press(doneButton);

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('reopens a finished stop', async () => {
  const { stop } = await renderStop();
  await pressButton('Mark done');
  await waitFor(() => expect(stop.state).toBe('done'));

  await pressButton('Reopen stop');

  expect(stop.state).toBe('pending');
});

it("requires a reason for Couldn't deliver", async () => {
  const { stop } = await renderStop();
  await pressButton("Couldn't deliver");
  await pressButton('Report to administrator');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  expect(stop.state).toBe('pending');
});

it('reports a failed delivery with its reason and details', async () => {
  const { stop, user } = await renderStop();
  await pressButton("Couldn't deliver");
  await pressControl('radio', /It was closed/);
  await user.paste(screen.getByLabelText('Details (optional)'), 'Opens at 14:00');
  await pressButton('Report to administrator');

  expect(stop).toMatchObject({ state: 'failed', failureReason: 'closed', note: 'Opens at 14:00' });
});

it('saves a note', async () => {
  const { stop, user } = await renderStop();
  await pressButton(/Add a note/);
  await user.paste(screen.getByLabelText('Note'), 'Left with Marta');
  await pressButton('Save note');

  expect(stop.note).toBe('Left with Marta');
  expect(await screen.findByText('Left with Marta')).toBeOnTheScreen();
});

it('asks before discarding a typed note', async () => {
  const { user } = await renderStop();
  await pressButton(/Add a note/);
  await user.paste(screen.getByLabelText('Note'), 'Left with');
  await user.press((await screen.findAllByRole('button', { name: 'Close' })).at(-1));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe('a photo taken offline', () => {
  async function takePhotoOffline() {
    const app = await renderStop();
    await act(() => app.services.connectivity.setOnline(false));
    await pressButton(/Take a photo/);
    return app;
  }

  it('is shown as waiting', async () => {
    await takePhotoOffline();

    expect(await screen.findByText(/waiting to be sent/)).toBeOnTheScreen();
  });

  it('is sent on reconnect', async () => {
    const { services } = await takePhotoOffline();

    await act(() => services.connectivity.setOnline(true));

    expect(await screen.findByText('Photo sent')).toBeOnTheScreen();
  });
});

it('offers Open Settings when the camera is denied', async () => {
  const { services } = await renderStop();
  services.camera.nextStatus = 'denied';
  await pressButton(/Take a photo/);

  expect(await findButton('Open Settings')).toBeOnTheScreen();
});

it('offers no photo without photo storage', async () => {
  await renderStop({ data: { account: { ...buildAccount({ role: 'worker' }), hasPhotoStorage: false } } });
  await findButton(/Add a note/);

  expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
});

it('explains a stop that is no longer on the route', async () => {
  await renderStop({ stopId: 'removed-stop' });
  expect(await screen.findByText('This stop is no longer on your route')).toBeOnTheScreen();
});
