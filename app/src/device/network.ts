export interface Network {
  isOnline(): boolean;
  /** Returns a function that removes the listener. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
