import type { Alert, AlertCategory, AlertType, UnreadAlertCounts } from '@/types/api.gen';

import { defineRoute, type Route } from './route';

const PAGE_SIZE = 50;

const CATEGORIES: Record<AlertType, AlertCategory> = {
  shiftStart: 'shifts',
  shiftEnd: 'shifts',
  arrival: 'arrivals',
  late: 'problems',
  latePredicted: 'problems',
  stopFailed: 'problems',
  trackingInterrupted: 'problems',
};

function countUnreadAlerts(alerts: Alert[]): UnreadAlertCounts {
  const unreadAlerts = alerts.filter(({ readAt }) => readAt === undefined);
  return {
    unreadCount: unreadAlerts.length,
    unreadProblemCount: unreadAlerts.filter(({ type }) => CATEGORIES[type] === 'problems').length,
  };
}

export const alertRoutes: Route[] = [
  defineRoute('get', '/alerts', ({ data, query }) => {
    const alerts = data.alerts.filter(
      ({ type }) => query.category === undefined || CATEGORIES[type] === query.category,
    );
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      alerts: alerts.slice(startIndex, endIndex),
      nextCursor: endIndex < alerts.length ? String(endIndex) : undefined,
    };
  }),
  defineRoute('get', '/alerts/unread', ({ data }) => countUnreadAlerts(data.alerts)),
  defineRoute('post', '/alerts/read', ({ data, body }) => {
    for (const alert of data.alerts) {
      if (body.alertIds?.includes(alert.id) ?? true) alert.readAt ??= new Date().toISOString();
    }
    return countUnreadAlerts(data.alerts);
  }),
];
