import type { routes as english } from '../en/routes';

export const routes: typeof english = {};
