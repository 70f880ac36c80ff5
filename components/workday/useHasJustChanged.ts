import { motion } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/**
 * Whether `value` changed so recently that the second tap of a double tap may still arrive, and would press the button
 * that replaced the first one. A change from undefined does not count.
 */
export function useHasJustChanged(value: string | boolean | undefined): boolean {
  const settledValue = useDebouncedValue(value, motion.doubleTapIntervalMs);
  return settledValue !== undefined && settledValue !== value;
}
