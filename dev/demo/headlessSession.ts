import type { ChildClient } from '../../app/child/childClient';
import { createPairCode } from '../../app/parent/pairing/createPairCode';
import type { ParentClient } from '../../app/parent/parentClient';
import type { Runtime, RuntimeState } from '../../app/runtime';
import { pairTablet, startJoining } from '../../app/session/pairTablet';
import { createFamily, requestSignIn, verifySignIn } from '../../app/session/signIn';

export type ReadSignInCode = (email: string) => Promise<string>;

/** Waits until runtime has opened its stored session, which must have expectedStatus. */
export async function loadRuntimeState<Status extends RuntimeState['status']>(
  runtime: Runtime,
  expectedStatus: Status,
): Promise<Extract<RuntimeState, { status: Status }>> {
  await runtime.load();
  const state = runtime.getState();
  if (state.status !== expectedStatus) {
    throw new Error(`Runtime status must be ${expectedStatus}, received ${state.status}`);
  }
  return state as Extract<RuntimeState, { status: Status }>;
}

/** Creates the family too, unless email already has one. */
export async function signInParent(
  phone: Runtime,
  { email, nickname }: { email: string; nickname: string },
  readSignInCode: ReadSignInCode,
): Promise<ParentClient> {
  const { installation } = await loadRuntimeState(phone, 'onboarding');
  await requestSignIn(installation, email);
  await verifySignIn(installation, await readSignInCode(email));
  await phone.load();
  if (phone.getState().status === 'onboarding') {
    await createFamily(installation, nickname);
  }
  return (await loadRuntimeState(phone, 'parent')).client;
}

export async function pairChild(tablet: Runtime, parent: ParentClient): Promise<ChildClient> {
  const { installation } = await loadRuntimeState(tablet, 'onboarding');
  const { code } = await createPairCode(parent);
  await startJoining(installation);
  await pairTablet(installation, code);
  await parent.syncNow();
  return (await loadRuntimeState(tablet, 'child')).client;
}
