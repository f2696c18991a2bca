import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { MAX_PLATE_NOTE_LENGTH } from '../journal/plate';
import type { PlateNote } from './usePlateNote';

export function NoteField({ note }: { note: PlateNote }): ReactElement {
  return (
    <>
      <TextField
        label="Note"
        placeholder="Anything to remember? It saves as you type."
        value={note.text}
        onChangeText={note.changeText}
        error={note.error}
        counterLimit={MAX_PLATE_NOTE_LENGTH}
        multiline
      />
      {note.canRetry && (
        <Button label="Try again" variant="secondary" onPress={() => note.changeText(note.text)} />
      )}
    </>
  );
}
