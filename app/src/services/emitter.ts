export interface Emitter<Arguments extends unknown[]> {
  emit(...eventArguments: Arguments): void;
  /** Returns a function that removes the listener. */
  subscribe(listener: (...eventArguments: Arguments) => void): () => void;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...eventArguments: Arguments) => void>();

  return {
    emit(...eventArguments) {
      listeners.forEach((listener) => listener(...eventArguments));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
