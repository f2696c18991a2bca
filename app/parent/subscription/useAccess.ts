import { useValue } from '../../storage/hooks';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';
import { useParentClient } from '../ParentClientContext';
import { ENTITLEMENT, getAccess, type Access } from './access';

export function useAccess(): Access {
  const { store } = useParentClient();
  return getAccess(useValue(store, ENTITLEMENT), useNow(MINUTE_MS));
}
