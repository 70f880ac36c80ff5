import { useFormatters } from './useFormatters';
import { useServerNow } from './useServerNow';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current date in the company's time zone. */
export function useToday(): string {
  return useFormatters().getDate(useServerNow(REFRESH_INTERVAL_MS));
}
