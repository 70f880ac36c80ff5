import { useCallback, useEffect, useState } from 'react';

import type { TimeRange } from '@/utils/timeline';

const FRAME_INTERVAL_MS = 100;
/** A replay lasts this long, unless that would be slower than MIN_SPEED times real time. */
const REPLAY_DURATION_MS = 45_000;
const MIN_SPEED = 60;

export interface Replay {
  /** Undefined until the user plays or seeks. */
  timeMs: number | undefined;
  isPlaying: boolean;
  seekTo: (timeMs: number) => void;
  togglePlayback: () => void;
}

/** The replay starts over when `trackKey` changes. */
export function useReplay(trackKey: string, range: TimeRange | undefined): Replay {
  const { startMs = 0, endMs = 0 } = range ?? {};
  const [storedState, setState] = useState<{ trackKey: string; timeMs: number; isPlaying: boolean }>();
  const state = range && storedState?.trackKey === trackKey ? storedState : undefined;
  const isPlaying = state?.isPlaying ?? false;

  useEffect(() => {
    if (!isPlaying) return;
    const stepMs = FRAME_INTERVAL_MS * Math.max(MIN_SPEED, (endMs - startMs) / REPLAY_DURATION_MS);
    const timer = setInterval(() => {
      setState((previous) => {
        const timeMs = Math.min(endMs, (previous?.timeMs ?? startMs) + stepMs);
        return { trackKey, timeMs, isPlaying: timeMs < endMs };
      });
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, trackKey, startMs, endMs]);

  const seekTo = useCallback(
    (timeMs: number) => setState({ trackKey, timeMs: Math.max(startMs, Math.min(endMs, timeMs)), isPlaying: false }),
    [trackKey, startMs, endMs],
  );

  function togglePlayback(): void {
    setState({ trackKey, timeMs: state && state.timeMs < endMs ? state.timeMs : startMs, isPlaying: !isPlaying });
  }

  return { timeMs: state?.timeMs, isPlaying, seekTo, togglePlayback };
}
