import { act } from '@testing-library/react-native';

// The test company's dates when a test starts. See `fakeTimers.now` in jest.config.js.
export const YESTERDAY = '2027-01-11';
export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';

/** Redux Toolkit notifies React of a response in the next animation frame. */
export const FRAME_DURATION_MS = 16;

/** Runs the timers that are due within `durationMs`, and renders their updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
