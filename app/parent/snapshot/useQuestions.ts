import { useState } from 'react';
import * as v from 'valibot';
import { useParentClient } from '../ParentClientContext';
import { QUESTIONS_DRAFT, QuestionsSchema } from './snapshotQuestions';

interface Questions {
  text: string;
  validationError: string | null;
  hasSaveFailed: boolean;
  changeText(text: string): void;
}

/** Saves each change at once. */
export function useQuestions(): Questions {
  const { store, services } = useParentClient();
  const [text, setText] = useState(() => store.getValue(QUESTIONS_DRAFT));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveDraft(draft: string): Promise<void> {
    try {
      await store.write((transaction) => transaction.setValue(QUESTIONS_DRAFT, draft));
      setHasSaveFailed(false);
    } catch (error) {
      services.logger.logError('Saving the Snapshot questions failed', error);
      setHasSaveFailed(true);
    }
  }

  return {
    text,
    validationError: v.safeParse(QuestionsSchema, text).issues?.[0].message ?? null,
    hasSaveFailed,
    changeText(nextText) {
      setText(nextText);
      void saveDraft(nextText);
    },
  };
}
