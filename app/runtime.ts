import { openChildClient, type ChildClient } from './child/childClient';
import { openParentClient, type ParentClient } from './parent/parentClient';
import type { Services } from './services/Services';
import { readCredentials } from './session/credentials';
import { endSession, erasePendingStorage } from './session/endSession';
import {
  DEVICE_ID,
  SESSION,
  type Installation,
  type JoiningSession,
  type OnboardingSession,
  type Session,
} from './session/installation';
import { startInstallation, type RunningInstallation } from './session/startInstallation';
import { createObservable, type Observable } from './storage/observable';
import { createSerialQueue } from './storage/serialQueue';

export type RuntimeState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'onboarding'; installation: Installation; session: OnboardingSession }
  | { status: 'joining'; installation: Installation; session: JoiningSession }
  | { status: 'parent'; client: ParentClient }
  | { status: 'child'; client: ChildClient };

/** The app without its screens. It opens the client of the stored session, and follows its changes. */
export interface Runtime extends Observable<RuntimeState> {
  /** Starts, or retries after a failure. Resolves when the state matches the session, or is failed. */
  load(): Promise<void>;
  /** Closes all storage and connections. load starts again. */
  stop(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const { getState, setState, addListener } = createObservable<RuntimeState>({ status: 'loading' });
  const runSerially = createSerialQueue();
  let installation: RunningInstallation | null = null;
  let loadedSession: Session | null = null;

  async function closeClient(): Promise<void> {
    const state = getState();
    loadedSession = null;
    if ('client' in state) await state.client.close();
  }

  async function loadSession(): Promise<void> {
    if (!installation) return;
    const session = installation.store.getValue(SESSION);
    if (session === loadedSession) return;
    await closeClient();
    await erasePendingStorage(installation);
    setState(await openSession(installation, session));
    loadedSession = session;
  }

  function handleFailure(error: unknown): void {
    services.logger.logError('Loading the stored session failed', error);
    setState({ status: 'failed' });
  }

  function followSession(): void {
    runSerially(loadSession).catch(handleFailure);
  }

  function load(): Promise<void> {
    return runSerially(async () => {
      installation ??= await startInstallation(services, followSession);
      await loadSession();
    }).catch(handleFailure);
  }

  // A push can launch the app in the background while the keychain is still locked.
  services.lifecycle.addForegroundListener((isForeground) => {
    if (isForeground && getState().status === 'failed') void load();
  });

  return {
    getState,
    addListener,
    load,
    stop: () =>
      runSerially(async () => {
        await closeClient();
        setState({ status: 'loading' });
        await installation?.close();
        installation = null;
      }),
  };
}

async function openSession(installation: Installation, session: Session): Promise<RuntimeState> {
  if (session.status === 'joining') return { status: 'joining', installation, session };
  if (session.status !== 'parent' && session.status !== 'child') {
    return { status: 'onboarding', installation, session };
  }
  const credentials = await readCredentials(installation);
  if (!credentials) {
    await endSession(installation, installation.store.getValue(DEVICE_ID));
    return openSession(installation, installation.store.getValue(SESSION));
  }
  return session.status === 'parent'
    ? { status: 'parent', client: await openParentClient(installation, session, credentials) }
    : { status: 'child', client: await openChildClient(installation, session, credentials) };
}
