import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so the time that the app spends in the background counts too. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restartCountdown: () => void } {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.floor(Math.max(0, nowMs - startedAtMs) / 1000);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAtMs(Date.now()) };
}
