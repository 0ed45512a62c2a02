export type Unsubscribe = () => void;

export interface Emitter<Payload> {
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
  emit: (payload: Payload) => void;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (payload) => [...listeners].forEach((listener) => listener(payload)),
  };
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function startInterval(callback: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}
