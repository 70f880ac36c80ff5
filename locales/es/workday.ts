import type { workday as english } from '../en/workday';

export const workday: typeof english = {};
