import { useRef, useState } from 'react';
import { useReader } from '../../storage/hooks';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';
import type { MealDay } from '../menus/composeMenu';
import { getDraftValue, loadDraft, resolveDraft, type MenuDraft } from '../menus/menuDraft';
import { isSameContent, MENU_TEMPLATES, type MenuContent } from '../menus/menuTemplates';
import { useParentClient } from '../ParentClientContext';

export type UpdateDraft = (getChanges: (draft: MenuDraft) => Partial<MenuDraft>) => void;

export interface DraftEditor {
  draft: MenuDraft;
  content: MenuContent;
  mealDay: MealDay;
  /** Whether content equals the saved menu with the id of the draft. */
  isSaved: boolean;
  /** Whether the latest edit is in memory only. */
  hasWriteFailed: boolean;
  updateDraft: UpdateDraft;
}

/** Keeps the draft in React state, so that typing never waits for the disk, and stores each edit. */
export function useDraftEditor(draftId: string): DraftEditor {
  const { store, services } = useParentClient();
  const template = useReader(store).getRecord(MENU_TEMPLATES, draftId);
  const [draft, setDraft] = useState(() => loadDraft(store, draftId));
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // An Undo calls the updateDraft of an earlier render.
  const latestDraftRef = useRef(draft);
  const { content, mealDay } = resolveDraft(draft, useNow(MINUTE_MS));

  const updateDraft: UpdateDraft = (getChanges) => {
    const nextDraft = { ...latestDraftRef.current, ...getChanges(latestDraftRef.current) };
    latestDraftRef.current = nextDraft;
    setDraft(nextDraft);
    store
      .write((transaction) => transaction.setValue(getDraftValue(draftId), nextDraft))
      .then(() => setHasWriteFailed(false))
      .catch((error: unknown) => {
        services.logger.logError(`Writing draft ${draftId} failed`, error);
        setHasWriteFailed(true);
      });
  };

  const isSaved = template !== undefined && isSameContent(template, content);
  return { draft, content, mealDay, isSaved, hasWriteFailed, updateDraft };
}
