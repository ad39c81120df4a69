/** The system's view of the network and the app's visibility. Subscriptions return their cleanup. */
export interface Connectivity {
  /** A hint only: requests are attempted whatever it says. */
  isOnline(): boolean;
  onOnlineChange(listener: (isOnline: boolean) => void): () => void;
  onForeground(listener: () => void): () => void;
}
