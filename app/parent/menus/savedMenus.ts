import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import type { Reader } from '../../storage/definitions';
import type { ParentClient } from '../parentClient';
import { getUniqueTitle } from './menuDefaults';
import {
  createDraft,
  getDraftValue,
  NEW_DRAFT_ID,
  resolveDraft,
  type MenuDraft,
} from './menuDraft';
import { MENU_TEMPLATES, MenuTemplateSchema, type MenuTemplate } from './menuTemplates';
import { SLOT_LABELS } from './slotLabels';

/** Returns the saved menus, most recently changed first. */
export function getSavedMenus(reader: Reader): MenuTemplate[] {
  return [...reader.getRecords(MENU_TEMPLATES)].sort(
    (left, right) => right.updatedAt - left.updatedAt,
  );
}

/** Replaces a draft with a saved menu. Its default title names no weekday, since it is reused. */
export function saveMenu(
  { store, services }: ParentClient,
  draftId: string,
  draft: MenuDraft,
): Promise<MenuTemplate> {
  const now = services.clock.now();
  const id = draftId === NEW_DRAFT_ID ? createUuid() : draftId;
  const { content, mealDay } = resolveDraft(draft, now);
  return store.write((transaction) => {
    const title =
      draft.title?.trim() ||
      getUniqueTitle(SLOT_LABELS[content.slot], getOtherTitles(transaction, id));
    const template = v.parse(MenuTemplateSchema, { ...content, id, title, updatedAt: now });
    transaction.setRecord(MENU_TEMPLATES, template);
    transaction.setValue(getDraftValue(draftId), null);
    // A saved menu has no date, but a Send straight after saving must still be for the chosen day.
    if (mealDay === 'tomorrow') {
      const { mealDate } = draft;
      transaction.setValue(getDraftValue(id), { ...createDraft(template), mealDate });
    }
    return template;
  });
}

export function duplicateSavedMenu(
  { store, services }: ParentClient,
  template: MenuTemplate,
): Promise<MenuTemplate> {
  const id = createUuid();
  return store.write((transaction) => {
    const copy = {
      id,
      title: getUniqueTitle(template.title, getOtherTitles(transaction, id)),
      slot: template.slot,
      sections: template.sections.map((section) => ({ ...section, id: createUuid() })),
      updatedAt: services.clock.now(),
    };
    transaction.setRecord(MENU_TEMPLATES, copy);
    return copy;
  });
}

export function deleteSavedMenu({ store }: ParentClient, templateId: string): Promise<void> {
  return store.write((transaction) => {
    transaction.deleteRecord(MENU_TEMPLATES, templateId);
    transaction.setValue(getDraftValue(templateId), null);
  });
}

export function restoreSavedMenu({ store }: ParentClient, template: MenuTemplate): Promise<void> {
  return store.write((transaction) => transaction.setRecord(MENU_TEMPLATES, template));
}

function getOtherTitles(reader: Reader, templateId: string): string[] {
  return reader
    .getRecords(MENU_TEMPLATES)
    .filter(({ id }) => id !== templateId)
    .map(({ title }) => title);
}
