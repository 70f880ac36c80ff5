import { buildNotification } from '@/dev/api/mapFixtures';
import { ProblemError } from '@/dev/api/route';
import { createTestServices } from '@/dev/testing/testServices';

import { showUndeliveredNotifications } from './notifications';

function createServicesWithNotifications(count: number) {
  const services = createTestServices();
  services.api.data.undeliveredNotifications = Array.from({ length: count }, (_, index) =>
    buildNotification({ id: `notification-${index}` }),
  );
  return services;
}

it('shows a notification and acknowledges it', async () => {
  const services = createServicesWithNotifications(1);

  await showUndeliveredNotifications(services);

  expect(services.notifier.shownNotifications).toMatchObject([{ title: 'Mateo arrived', body: 'Farmacia Central' }]);
  expect(services.api.data.undeliveredNotifications).toEqual([]);
});

it('shows a notification once when two calls overlap', async () => {
  const services = createServicesWithNotifications(1);

  await Promise.all([showUndeliveredNotifications(services), showUndeliveredNotifications(services)]);

  expect(services.notifier.shownNotifications).toHaveLength(1);
});

it('shows a notification once when its acknowledgement fails before a restart', async () => {
  const services = createServicesWithNotifications(1);
  const restoreRoute = services.api.failRoute(
    'post',
    '/notifications/delivered',
    new ProblemError(503, 'serviceUnavailable'),
  );
  await expect(showUndeliveredNotifications(services)).rejects.toMatchObject({ code: 'serviceUnavailable' });
  restoreRoute();

  await showUndeliveredNotifications(createTestServices(services));

  expect(services.notifier.shownNotifications).toHaveLength(1);
  expect(services.api.data.undeliveredNotifications).toEqual([]);
});

it('does not acknowledge a notification that could not be shown', async () => {
  const services = createServicesWithNotifications(1);
  jest.spyOn(services.notifier, 'showNotification').mockRejectedValue(new Error('native failure'));

  await expect(showUndeliveredNotifications(services)).rejects.toThrow('native failure');

  expect(services.api.data.undeliveredNotifications).toHaveLength(1);
});

it('leaves notifications undelivered without the permission, so that the server emails late alerts', async () => {
  const services = createServicesWithNotifications(1);
  services.notifier.setPermission('denied');

  await showUndeliveredNotifications(services);

  expect(services.api.data.undeliveredNotifications).toHaveLength(1);
});

it('acknowledges a notification when storage is full', async () => {
  const services = createServicesWithNotifications(1);
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await showUndeliveredNotifications(services);

  expect(services.api.data.undeliveredNotifications).toEqual([]);
});

it('continues after a full page', async () => {
  const services = createServicesWithNotifications(130);

  await showUndeliveredNotifications(services);

  expect(services.notifier.shownNotifications).toHaveLength(130);
});
