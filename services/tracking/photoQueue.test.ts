import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildItinerary, buildStop } from '@/dev/api/planningFixtures';
import { defineRoute, ProblemError } from '@/dev/api/route';
import {
  createPhoneOnShift,
  driveNorth,
  installShiftClock,
  MINUTE_MS,
  reconnectPhone,
  restartPhone,
  waitUntilIdle,
} from '@/dev/testing/testPhone';

installShiftClock();

async function createPhoneWithStops() {
  const phone = await createPhoneOnShift();
  const stops = [buildStop({ id: 'stop-1' }), buildStop({ id: 'stop-2' })];
  phone.api.data.itineraries = [buildItinerary({ stops })];
  return { phone, stops };
}

async function takePhoto({ camera, tracker }, stopId = 'stop-1') {
  const { fileName } = await camera.takePhoto();
  await tracker.getWorkday().addPhoto({ stopId, fileName });
  await waitUntilIdle();
}

it('deletes the file after its upload', async () => {
  const { phone, stops } = await createPhoneWithStops();
  await takePhoto(phone);

  expect(stops[0].hasPhoto).toBe(true);
  expect(phone.camera.files.size).toBe(0);
});

it('uploads points while a photo upload hangs', async () => {
  const { phone } = await createPhoneWithStops();
  phone.api.overrideRoute(defineRoute('put', '/stops/{stopId}/photo', () => new Promise(() => undefined)));
  await takePhoto(phone);

  await driveNorth(phone, 3);

  expect(phone.api.data.points.size).toBe(3);
});

it('uploads a photo taken offline after a restart', async () => {
  const { phone: firstRun, stops } = await createPhoneWithStops();
  firstRun.connectivity.setOnline(false);
  await takePhoto(firstRun);

  const phone = restartPhone(firstRun);
  await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
  await reconnectPhone(phone);

  expect(stops[0].hasPhoto).toBe(true);
});

it('keeps the location task open until the upload that it started has finished', async () => {
  const { phone: firstRun, stops } = await createPhoneWithStops();
  firstRun.connectivity.setOnline(false);
  await takePhoto(firstRun);
  const phone = restartPhone(firstRun);
  phone.connectivity.setOnline(true);
  const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 5000, stops[0]));
  phone.api.overrideRoute(defineRoute('put', '/stops/{stopId}/photo', respondSlowly));

  const photosAfterTask = driveNorth(phone, 1).then(() => phone.tracker.getSnapshot().queuedPhotos);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await photosAfterTask).toEqual([]);
});

it('keeps only the latest queued photo of a stop', async () => {
  const { phone } = await createPhoneWithStops();
  phone.connectivity.setOnline(false);
  await takePhoto(phone);
  await takePhoto(phone);

  expect([...phone.camera.files.keys()]).toEqual(['photo-2.jpg']);
});

describe('a photo that gets HTTP 500', () => {
  const failingRoute = defineRoute('put', '/stops/{stopId}/photo', ({ params }) => {
    if (params.stopId === 'stop-1') throw new ProblemError(500, 'internalError');
    return buildStop({ id: params.stopId });
  });

  it('does not block the other photos', async () => {
    const { phone } = await createPhoneWithStops();
    phone.api.overrideRoute(failingRoute);
    await takePhoto(phone, 'stop-1');
    await takePhoto(phone, 'stop-2');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.tracker.getSnapshot().queuedPhotos).toMatchObject([{ stopId: 'stop-1' }]);
  });

  it('does not block the other photos in the next runtime', async () => {
    const { phone: firstRun } = await createPhoneWithStops();
    firstRun.api.overrideRoute(failingRoute);
    await takePhoto(firstRun, 'stop-1');
    await takePhoto(firstRun, 'stop-2');

    const phone = restartPhone(firstRun);
    phone.api.overrideRoute(failingRoute);
    await driveNorth(phone, 1);

    expect(phone.tracker.getSnapshot().queuedPhotos).toMatchObject([{ stopId: 'stop-1' }]);
  });
});

it('removes a photo that the server rejects permanently', async () => {
  const { phone } = await createPhoneWithStops();
  phone.api.failRoute('put', '/stops/{stopId}/photo', new ProblemError(400, 'photoInvalid'));
  await takePhoto(phone);

  expect(phone.tracker.getSnapshot().queuedPhotos).toEqual([]);
});
