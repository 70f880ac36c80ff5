import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 385;

/** Whether a line holds less text than usual, because the phone is small or its text size is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
