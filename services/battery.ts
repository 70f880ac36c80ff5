export interface Battery {
  /** Returns an integer from 0 to 100, or null when the device does not report it. */
  getLevelPercent: () => Promise<number | null>;
}
