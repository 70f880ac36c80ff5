import type { timesheets as english } from '../en/timesheets';

export const timesheets: typeof english = {};
