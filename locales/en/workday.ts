export const workday = {};
