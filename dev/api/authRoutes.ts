import { SESSION_TOKEN, SIGN_IN_CODE } from './accountFixtures';
import { defineRoute, ProblemError, type Route } from './route';

export const authRoutes: Route[] = [
  defineRoute('post', '/auth/code', () => undefined),
  defineRoute('post', '/auth/verify', ({ body }) => {
    if (body.code !== SIGN_IN_CODE) throw new ProblemError(400, 'signInCodeInvalid');
    return { token: SESSION_TOKEN };
  }),
  defineRoute('get', '/auth/providers', ({ data }) => ({ providers: data.authProviders })),
  defineRoute('post', '/auth/nonce', () => ({ nonce: 'server-nonce' })),
  defineRoute('post', '/auth/provider', () => ({ token: SESSION_TOKEN })),
  defineRoute('delete', '/auth/session', () => undefined),
];
