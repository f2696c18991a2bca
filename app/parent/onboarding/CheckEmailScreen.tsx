import { normalizeCode } from '@child-meal-menu/contracts/codes';
import { SIGN_IN_CODE_LENGTH, SignInCodeSchema } from '@child-meal-menu/contracts/session';
import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { resetSession } from '../../session/endSession';
import type { Installation } from '../../session/installation';
import { requestSignIn, verifySignIn } from '../../session/signIn';
import { parseSignInLink } from '../../session/signInLink';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { EnvelopeIllustration } from './EnvelopeIllustration';
import { Introduction } from './Introduction';
import { describeRequestError, describeVerifyError, type CodeSource } from './signInMessages';
import { useFieldSubmit } from './useFieldSubmit';
import { useSignInLinkHandler, type SignInLink } from './useSignInLink';

interface Props {
  installation: Installation;
  email: string;
  link: SignInLink | null;
}

export function CheckEmailScreen({ installation, email, link }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const showBanner = useBanner();
  const [codeText, setCodeText] = useState('');
  const sourceRef = useRef<CodeSource>('typed');

  const { submit, isBusy, error, clearError } = useFieldSubmit({
    schema: SignInCodeSchema,
    async onSubmit(code) {
      if ((await verifySignIn(installation, code)) === 'restarted') {
        announceNewEmail('That code no longer works, so we sent a new email.');
      }
    },
    describeError: (failure) => describeVerifyError(failure, sourceRef.current),
  });
  const resendEmail = useAction(() =>
    requestSignIn(installation, email).then(
      () => announceNewEmail('We sent a new email.'),
      (failure: unknown) => showBanner({ message: describeRequestError(failure) }),
    ),
  );
  const changeEmail = useAction(() => resetSession(installation));
  useHardwareBack(changeEmail.run);
  useSignInLinkHandler(link, (code) => submitCode(code, 'link'));

  function announceNewEmail(message: string): void {
    setCodeText('');
    clearError();
    showBanner({ message });
  }

  function submitCode(code: string, source: CodeSource): void {
    sourceRef.current = source;
    setCodeText(code);
    submit(code);
  }

  /** Accepts a pasted link too, and submits a code as soon as it is complete. */
  function updateCodeText(text: string): void {
    const code = parseSignInLink(text.trim()) ?? text;
    setCodeText(code);
    clearError();
    if (normalizeCode(code).length === SIGN_IN_CODE_LENGTH) submitCode(code, 'typed');
  }

  return (
    <Screen header={<NavigationHeader onBack={changeEmail.run} />}>
      <Introduction
        illustration={<EnvelopeIllustration width={height / 5.5} />}
        title="Check your email"
        message={`Open the link that we sent to ${email}, or type the code.`}
      />
      <TextField
        label="Sign-in code"
        placeholder={`${SIGN_IN_CODE_LENGTH} characters`}
        value={codeText}
        error={error}
        isProminent={codeText !== ''}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={updateCodeText}
        onSubmitEditing={() => submitCode(codeText, 'typed')}
      />
      <Button label="Sign in" isBusy={isBusy} onPress={() => submitCode(codeText, 'typed')} />
      <ButtonRow>
        <Button
          label="Send a new email"
          variant="text"
          isCompact
          isBusy={resendEmail.isBusy}
          onPress={resendEmail.run}
        />
        <Button label="Change address" variant="text" isCompact onPress={changeEmail.run} />
      </ButtonRow>
    </Screen>
  );
}
