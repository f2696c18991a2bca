import type { FamilySetup } from '../dev/demo/FamilySetup';
import { signInParent } from '../dev/demo/headlessSession';
import { setUpFamily } from '../dev/demo/setUpFamily';
import { addCleanup } from './cleanup';
import { startTestServer, type TestServer } from './server/startTestServer';
import { createTestClock, createTestDevice } from './testDevice';

type TestFamily = Awaited<ReturnType<typeof createTestFamily>>;

/** Starts a server, a phone and a tablet that share one clock. All stop after the test. */
export async function createTestFamily(setup: FamilySetup = {}) {
  const clock = createTestClock();
  const server = await startTestServer({ clock });
  addCleanup(server.stop);
  const phone = createTestDevice({ name: 'phone', server, clock });
  const tablet = createTestDevice({ name: 'tablet', server, clock });
  const runtimes = { phone: phone.runtime, tablet: tablet.runtime };
  const clients = await setUpFamily(runtimes, setup, createCodeReader(server));
  return { server, clock, phone, tablet, ...clients };
}

/** Signs the family's parent in on another phone. */
export async function addParentPhone({ server, clock, parent }: TestFamily) {
  const phone = createTestDevice({ name: 'phone', server, clock });
  const account = { email: parent.email, nickname: 'Sam' };
  return { phone, parent: await signInParent(phone.runtime, account, createCodeReader(server)) };
}

function createCodeReader({ mailer }: TestServer) {
  return async (email: string) => mailer.getLastMessage(email).code;
}
