import type { Family } from '@child-meal-menu/contracts/family';
import { useReader } from '../../storage/hooks';
import { useParentClient } from '../ParentClientContext';
import { getFamily } from './family';

export function useFamily(): Family {
  return getFamily(useReader(useParentClient().store));
}
