import { MAX_NICKNAME_LENGTH } from '@child-meal-menu/contracts/family';
import type { ReactElement } from 'react';
import { TextField } from '../../ui/TextField';

interface Props {
  value: string;
  error: string | null;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

export function NicknameField(props: Props): ReactElement {
  return (
    <TextField
      label="Name or nickname"
      counterLimit={MAX_NICKNAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
