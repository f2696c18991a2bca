import { useState } from 'react';
import * as v from 'valibot';
import { editPlate } from '../journal/editPlates';
import { getPlateKey, PlateSchema, type Plate } from '../journal/plate';
import { useParentClient } from '../ParentClientContext';

export interface PlateNote {
  text: string;
  /** Why text is not saved, or null. */
  error: string | null;
  canRetry: boolean;
  changeText(text: string): void;
}

/** Saves each valid change at once, so that closing the app loses nothing. */
export function usePlateNote(plate: Plate): PlateNote {
  const { store, services } = useParentClient();
  const [text, setText] = useState(plate.note);
  const [validationError, setValidationError] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveNote(note: string): Promise<void> {
    try {
      await editPlate(store, getPlateKey(plate), () => ({ note }));
      setHasSaveFailed(false);
    } catch (error) {
      services.logger.logError('Saving a plate note failed', error);
      setHasSaveFailed(true);
    }
  }

  return {
    text,
    error: validationError ?? (hasSaveFailed ? 'Couldn’t save this note.' : null),
    canRetry: hasSaveFailed && validationError === null,
    changeText(nextText) {
      const result = v.safeParse(PlateSchema.entries.note, nextText);
      setText(nextText);
      setValidationError(result.success ? null : result.issues[0].message);
      if (result.success) void saveNote(result.output);
    },
  };
}
