export interface Connectivity {
  /** Whether the phone has a network connection. An unknown state counts as online. */
  isOnline(): boolean;
  /** Calls `listener` on every change and returns the function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
