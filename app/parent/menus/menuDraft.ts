import { MenuSchema, SectionSchema, type MealSlot } from '@child-meal-menu/contracts/menu';
import * as v from 'valibot';
import type { Reader, Value } from '../../storage/definitions';
import { getLocalDate } from '../../time/calendarDate';
import { getKitchenItems, getMealDate, type MealDay } from './composeMenu';
import { addSection } from './editSections';
import { getDefaultSlot, getDefaultTitle } from './menuDefaults';
import { MENU_TEMPLATES, type MenuContent, type TemplateSection } from './menuTemplates';

/** The builder's input, not yet validated. A null field follows the clock until it is set. */
export interface MenuDraft {
  title: string | null;
  slot: MealSlot | null;
  /** A date, so that last night's draft for tomorrow is a draft for today in the morning. */
  mealDate: string | null;
  sections: TemplateSection[];
}

/** The draft id of the new menu. The edits to a saved menu use the id of that menu. */
export const NEW_DRAFT_ID = 'new';

export function getDraftValue(draftId: string): Value<MenuDraft | null> {
  return { id: `menuDraft-${draftId}`, defaultContent: null };
}

export function createDraft(content?: MenuContent): MenuDraft {
  return {
    title: content?.title ?? null,
    slot: content?.slot ?? null,
    mealDate: null,
    sections: content?.sections ?? addSection([]),
  };
}

/** Returns the stored draft or a new one, without the foods that have left the kitchen. */
export function loadDraft(reader: Reader, draftId: string): MenuDraft {
  const draft =
    reader.getValue(getDraftValue(draftId)) ??
    createDraft(reader.getRecord(MENU_TEMPLATES, draftId));
  const sections = draft.sections.map((section) => ({
    ...section,
    foodIds: getKitchenItems(reader, [section]).map((item) => item.id),
  }));
  return { ...draft, sections };
}

export function hasFoods({ sections }: Pick<MenuDraft, 'sections'>): boolean {
  return sections.some((section) => section.foodIds.length > 0);
}

/** Fills in the defaults and trims the text. Check the content with findContentError before use. */
export function resolveDraft(
  draft: MenuDraft,
  now: number,
): { content: MenuContent; mealDay: MealDay } {
  const mealDay = draft.mealDate && draft.mealDate > getLocalDate(now) ? 'tomorrow' : 'today';
  const slot = draft.slot ?? getDefaultSlot(now);
  const title = draft.title?.trim() || getDefaultTitle(slot, getMealDate(mealDay, now));
  const sections = draft.sections.map((section) => ({ ...section, name: section.name.trim() }));
  return { content: { title, slot, sections }, mealDay };
}

export function findTitleError(title: string): string | undefined {
  return v.safeParse(MenuSchema.entries.title, title).issues?.[0].message;
}

export function findSectionNameError(name: string): string | undefined {
  return v.safeParse(SectionSchema.entries.name, name).issues?.[0].message;
}

/** Returns what the parent must change before content can be saved, sent or shown. */
export function findContentError(content: MenuContent): string | null {
  if (!hasFoods(content)) return 'Add at least one food first.';
  if (findTitleError(content.title)) return 'Check the menu’s name first.';
  if (content.sections.some(({ name }) => findSectionNameError(name))) {
    return 'Check the section names first.';
  }
  return null;
}
