import type { Menu, Selections } from '@child-meal-menu/contracts/menu';
import type { Value } from '../../storage/definitions';

export interface LocalSelection {
  menu: Menu;
  selections: Selections;
  isSubmitted: boolean;
  /** The draft that menu came from. It is kept until the child answers. */
  draftId?: string;
}

/** While this is set, the phone shows only the child's menu, also after a restart. */
export const LOCAL_SELECTION: Value<LocalSelection | null> = {
  id: 'localSelection',
  defaultContent: null,
};
