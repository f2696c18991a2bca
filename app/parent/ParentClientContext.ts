import { createContext } from 'react';
import { useRequiredContext } from '../services/useRequiredContext';
import type { ParentClient } from './parentClient';

export const ParentClientContext = createContext<ParentClient | null>(null);

export function useParentClient(): ParentClient {
  return useRequiredContext(ParentClientContext, 'ParentClientContext');
}
