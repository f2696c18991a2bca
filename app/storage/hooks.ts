import { useSyncExternalStore } from 'react';
import type { Identified, Reader, Table, Value } from './definitions';
import type { Observable } from './observable';
import type { Store } from './store';

export function useObservable<State>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.addListener, observable.getState);
}

/** Renders again after every change to store. For a component that combines several tables. */
export function useReader(store: Store): Reader {
  return useObservable(store);
}

/** Renders again only when table changes. */
export function useRecords<Item extends Identified>(
  store: Store,
  table: Table<Item>,
): readonly Item[] {
  return useSyncExternalStore(store.addListener, () => store.getRecords(table));
}

/** Renders again only when value changes. */
export function useValue<Content>(store: Store, value: Value<Content>): Content {
  return useSyncExternalStore(store.addListener, () => store.getValue(value));
}
