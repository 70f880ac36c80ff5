export { expect } from '@playwright/test';

export type { Member, Session } from './accounts';
export { captureScreen } from './captureScreen';
export { getTimestamp, type SharedClock, TEST_DATE } from './clock';
export { clearFaults, injectFault } from './faults';
export { type Fixtures, test } from './fixtures';
