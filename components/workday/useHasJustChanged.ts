import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Whether `value` changed so recently that the second tap of a double tap may still arrive, and would press the button
 * that replaced the first one. A change from undefined does not count.
 */
export function useHasJustChanged(value: string | boolean | undefined): boolean {
  const settledValue = useDebouncedValue(value, DOUBLE_TAP_INTERVAL_MS);
  return settledValue !== undefined && settledValue !== value;
}
