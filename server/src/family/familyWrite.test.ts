import { buildChoice, buildMenu } from '../../../test/builders';
import { createPairedFamily } from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';
import { waitForBlockedQuery } from '../../../test/server/waitForBlockedQuery';
import { revokeDevice } from '../devices/revokeDevice';
import { writeToFamily } from './familyWrite';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a write is refused if its device is revoked while it waits for the lock', async () => {
  const { familyId, parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());

  const { pendingResponse } = await writeToFamily(server, familyId, async (write) => {
    const pendingResponse = child.request('PUT', `/menus/${menu.id}/choice`, buildChoice(menu));
    await waitForBlockedQuery(server);
    await revokeDevice(write, child.id);
    return { pendingResponse };
  });

  expect((await pendingResponse).error?.code).toBe('device_revoked');
});
