import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ChildApp } from './child/ChildApp';
import { JoinScreen } from './child/JoinScreen';
import { OnboardingApp } from './parent/onboarding/OnboardingApp';
import { useSignInLink } from './parent/onboarding/useSignInLink';
import { ParentApp } from './parent/ParentApp';
import { createRuntime, type Runtime } from './runtime';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { useObservable } from './storage/hooks';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { RecoveryScreen } from './ui/RecoveryScreen';
import { ThemeContext, useSystemTheme } from './ui/theme';

interface Props {
  services: Services;
  /** The runtime that background pushes load. Sharing it keeps one writer per database. */
  sharedRuntime?: Runtime;
}

export function App({ services, sharedRuntime }: Props): ReactElement {
  const theme = useSystemTheme();
  const runtime = useMemo(
    () => sharedRuntime ?? createRuntime(services),
    [services, sharedRuntime],
  );

  useEffect(() => {
    void runtime.load().then(() => services.lifecycle.hideSplashScreen());
    return () => {
      runtime
        .stop()
        .catch((error: unknown) => services.logger.logError('Stopping the runtime failed', error));
    };
  }, [runtime, services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <SafeAreaProvider>
          <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
          <ThemeContext value={theme}>
            <ErrorBoundary logger={services.logger}>
              <CurrentRole runtime={runtime} />
            </ErrorBoundary>
          </ThemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function CurrentRole({ runtime }: { runtime: Runtime }): ReactNode {
  const state = useObservable(runtime);
  const isSigningIn = state.status === 'onboarding' && state.session.status !== 'awaitingFamily';
  const link = useSignInLink(isSigningIn || state.status === 'loading');
  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      return <RecoveryScreen onRetry={() => void runtime.load()} />;
    case 'onboarding':
      return (
        <OnboardingApp installation={state.installation} session={state.session} link={link} />
      );
    case 'joining':
      return (
        <JoinScreen installation={state.installation} isRoleFixed={state.session.isRoleFixed} />
      );
    case 'child':
      return <ChildApp client={state.client} />;
    case 'parent':
      return <ParentApp client={state.client} />;
  }
}
