import type { Unsubscribe } from '../services/Unsubscribe';

/** In-memory state that components read with useObservable. */
export interface Observable<State> {
  getState: () => State;
  addListener: (listener: () => void) => Unsubscribe;
}

interface MutableObservable<State> extends Observable<State> {
  setState: (state: State) => void;
}

export function createObservable<State>(initialState: State): MutableObservable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      [...listeners].forEach((listener) => listener());
    },
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
