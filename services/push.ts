/** The channel that tells the app that the server holds undelivered notifications. */
export interface Push {
  /** Returns the token that the server stores for this device. */
  registerDevice: () => Promise<string>;
  /** Returns a function that removes `listener`. */
  onReceive: (listener: () => void) => () => void;
}
