import { EmailSchema } from '@child-meal-menu/contracts/session';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { Installation } from '../../session/installation';
import { requestSignIn } from '../../session/signIn';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { describeRequestError } from './signInMessages';
import { useFieldSubmit } from './useFieldSubmit';

export interface EmailFormProps {
  installation: Installation;
  emailText: string;
  onEmailChange(text: string): void;
  buttonVariant?: 'primary' | 'secondary';
}

export function EmailForm({
  installation,
  emailText,
  onEmailChange,
  buttonVariant,
}: EmailFormProps): ReactElement {
  const { submit, isBusy, error, clearError } = useFieldSubmit({
    schema: EmailSchema,
    onSubmit: (email) => requestSignIn(installation, email),
    describeError: describeRequestError,
  });
  return (
    <>
      <TextField
        label="Your email"
        icon={Mail}
        placeholder="name@example.com"
        value={emailText}
        error={error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          onEmailChange(text);
          clearError();
        }}
        onSubmitEditing={() => submit(emailText)}
      />
      <Button
        label="Email me a sign-in link"
        variant={buttonVariant}
        isBusy={isBusy}
        onPress={() => submit(emailText)}
      />
    </>
  );
}
