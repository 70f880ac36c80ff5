import { defineRoute, type Route } from './route';

const PAGE_SIZE = 100;

export const notificationRoutes: Route[] = [
  defineRoute('get', '/notifications', ({ data }) => ({
    notifications: data.undeliveredNotifications.slice(0, PAGE_SIZE),
  })),
  defineRoute('post', '/notifications/delivered', ({ data, body }) => {
    data.undeliveredNotifications = data.undeliveredNotifications.filter(
      ({ id }) => !body.notificationIds.includes(id),
    );
  }),
];
