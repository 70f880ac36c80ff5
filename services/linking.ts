export interface Linking {
  /** Opens `url` in the app that handles it. Rejects if no app does. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns the link that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each link opened while the app runs. Returns the function that unsubscribes it. */
  subscribe(listener: (url: string) => void): () => void;
}
