import { loadRuntimeState } from '../../dev/demo/headlessSession';
import { waitUntil } from '../../test/server/waitUntil';
import { createTestFamily } from '../../test/testFamily';
import { createPairCode } from '../parent/pairing/createPairCode';
import { resetSession } from './endSession';
import { SESSION } from './installation';
import { cancelJoining, pairTablet, startJoining } from './pairTablet';
import { requestSignIn, verifySignIn } from './signIn';

const EMAIL = 'parent@example.com';

async function createPhoneAwaitingCode() {
  const { phone, server } = await createTestFamily({ stage: 'fresh' });
  const { installation } = await loadRuntimeState(phone.runtime, 'onboarding');
  await requestSignIn(installation, EMAIL);
  return { installation, code: server.mailer.getLastMessage(EMAIL).code };
}

/** Resolves once sendRequest has sent its request. The result delivers the response. */
async function holdResponse({ services: { network } }, sendRequest) {
  const requestCount = network.requests.length;
  const removeFault = network.addFault({ effect: 'holdResponse', requestCount: 1 });
  const request = sendRequest();
  await waitUntil(() => network.requests.length > requestCount);
  return async () => {
    removeFault();
    await request;
  };
}

test('a late response to Send a new email does not undo a sign-in', async () => {
  const { installation, code } = await createPhoneAwaitingCode();
  const deliverResponse = await holdResponse(installation, () =>
    requestSignIn(installation, EMAIL),
  );
  await verifySignIn(installation, code);

  await deliverResponse();

  expect(installation.store.getValue(SESSION)).toEqual({ status: 'awaitingFamily', email: EMAIL });
});

test('a late response to a sign-in code does not undo Change address', async () => {
  const { installation, code } = await createPhoneAwaitingCode();
  const deliverResponse = await holdResponse(installation, () => verifySignIn(installation, code));
  await resetSession(installation);

  await deliverResponse();

  expect(installation.store.getValue(SESSION)).toEqual({ status: 'signedOut' });
});

test('a late response to a family code does not fix the role after Back', async () => {
  const { tablet, parent } = await createTestFamily({ stage: 'signedIn' });
  const { installation } = await loadRuntimeState(tablet.runtime, 'onboarding');
  const { code } = await createPairCode(parent);
  await startJoining(installation);
  const deliverResponse = await holdResponse(installation, () => pairTablet(installation, code));
  await cancelJoining(installation);

  await deliverResponse();

  expect(installation.store.getValue(SESSION)).toEqual({ status: 'signedOut' });
});
