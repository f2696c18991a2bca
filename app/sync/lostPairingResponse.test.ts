import { loadRuntimeState } from '../../dev/demo/headlessSession';
import { waitForState } from '../../dev/demo/waitForState';
import { createFamily } from '../../test/server/families';
import { createTestFamily } from '../../test/testFamily';
import { createPairCode } from '../parent/pairing/createPairCode';
import { RETIRED_DEVICES, SESSION } from '../session/installation';
import { cancelJoining, pairTablet, startJoining } from '../session/pairTablet';

async function pairWithLostResponse() {
  const { server, tablet, parent } = await createTestFamily({ stage: 'signedIn' });
  const { installation } = await loadRuntimeState(tablet.runtime, 'onboarding');
  await startJoining(installation);
  tablet.services.network.addFault({ effect: 'dropResponse', requestCount: 1 });
  await pairTablet(installation, (await createPairCode(parent)).code);
  return { server, tablet, installation };
}

test('the tablet can still join another family', async () => {
  const { server, installation } = await pairWithLostResponse();
  const { familyId, parent } = await createFamily(server);

  await pairTablet(installation, await parent.createPairCode());

  expect(installation.store.getValue(SESSION)).toEqual({ status: 'child', familyId });
});

test('going back from Join deletes the credentials of the tablet', async () => {
  const { tablet, installation } = await pairWithLostResponse();

  await cancelJoining(installation);

  await waitForState(
    installation.store,
    (reader) => reader.getRecords(RETIRED_DEVICES).length === 0,
  );
  expect(tablet.services.secureStorage.secrets.size).toBe(0);
});
