import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Installation, OnboardingSession } from '../../session/installation';
import { BannerHost } from '../../ui/BannerHost';
import { FadeIn } from '../../ui/FadeIn';
import { CheckEmailScreen } from './CheckEmailScreen';
import { ChildProfileScreen } from './ChildProfileScreen';
import type { SignInLink } from './useSignInLink';
import { WelcomeScreen } from './WelcomeScreen';

interface Props {
  installation: Installation;
  session: OnboardingSession;
  link: SignInLink | null;
}

/** The screens of a device that has no family yet. The stored session decides which one shows. */
export function OnboardingApp({ installation, session, link }: Props): ReactElement {
  // Kept here, so that a mistyped address can be corrected after going back.
  const [emailText, setEmailText] = useState('email' in session ? session.email : '');
  return (
    <BannerHost>
      <FadeIn key={session.status} style={styles.screen}>
        {session.status === 'signedOut' && (
          <WelcomeScreen
            installation={installation}
            signOutReason={session.reason}
            link={link}
            emailText={emailText}
            onEmailChange={setEmailText}
          />
        )}
        {session.status === 'awaitingCode' && (
          <CheckEmailScreen installation={installation} email={session.email} link={link} />
        )}
        {session.status === 'awaitingFamily' && (
          <ChildProfileScreen installation={installation} email={session.email} />
        )}
      </FadeIn>
    </BannerHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
