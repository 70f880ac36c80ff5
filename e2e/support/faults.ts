import type { Page } from '@playwright/test';

import type { Problem } from '@/types/api.gen';

const INTERNAL_ERROR: Problem = { title: 'Internal Server Error', status: 500, code: 'internalError', detail: '' };

/** `hang` shows loading and submitting states, `unreachable` the offline state and `serverError` the error state. */
type Fault = 'hang' | 'unreachable' | 'serverError';

/** Applies `fault` to the API requests whose path starts with `pathPrefix`, until `clearFaults`. */
export async function injectFault(page: Page, pathPrefix: string, fault: Fault): Promise<void> {
  await page.route(
    (url) => url.origin !== process.env.PREVIEW_URL && url.pathname.startsWith(pathPrefix),
    async (route) => {
      if (fault === 'unreachable') await route.abort();
      if (fault === 'serverError') {
        await route.fulfill({ status: 500, contentType: 'application/problem+json', json: INTERNAL_ERROR });
      }
    },
  );
}

export async function clearFaults(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
