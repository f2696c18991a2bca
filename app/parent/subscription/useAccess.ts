import { useValue } from '../../storage/hooks';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';
import { useParentClient } from '../ParentClientContext';
import { ENTITLEMENT, IS_GRACE_EXHAUSTED, readAccess, type Access } from './access';

export function useAccess(): Access {
  const { store } = useParentClient();
  // Subscribes to the two values that readAccess reads, and to no other change of the store.
  useValue(store, ENTITLEMENT);
  useValue(store, IS_GRACE_EXHAUSTED);
  return readAccess(store, useNow(MINUTE_MS));
}
