import { defineRoute, getServerTime, type Route } from './route';

export const meRoutes: Route[] = [
  defineRoute('get', '/me', ({ data }) => ({ ...data.account, serverTime: getServerTime(data) })),
  defineRoute('patch', '/me', ({ data, body }) => {
    data.account.user = { ...data.account.user, ...body };
    return data.account;
  }),
  defineRoute('delete', '/me', () => undefined),
  defineRoute('put', '/me/push-token', ({ data, body }) => {
    data.pushToken = body.pushToken;
  }),
  defineRoute('delete', '/me/membership', ({ data }) => {
    data.account = { ...data.account, membership: undefined, company: undefined };
  }),
];
