import type { Unsubscribe } from '../../app/services/Unsubscribe';

interface ListenerSet<Value, Result> {
  addListener(listener: (value: Value) => Result): Unsubscribe;
  notifyListeners(value: Value): Result[];
}

export function createListenerSet<Value = void, Result = void>(): ListenerSet<Value, Result> {
  const listeners = new Set<(value: Value) => Result>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: (value) => [...listeners].map((listener) => listener(value)),
  };
}
