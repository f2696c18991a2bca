import type { Menu, Selections } from '@child-meal-menu/contracts/menu';
import type { Value } from '../../storage/definitions';

export interface LocalSelection {
  menu: Menu;
  selections: Selections;
  isSubmitted: boolean;
}

/** While this is set, the phone shows only the child's menu, also after a restart. */
export const LOCAL_SELECTION: Value<LocalSelection | null> = {
  id: 'localSelection',
  defaultContent: null,
};
