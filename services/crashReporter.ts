export interface CrashReporter {
  /** Reports a non-fatal error and never throws. `context` is a fixed label, such as `flushOutbox`. */
  recordError(error: unknown, context: string): void;
}
