import { sql } from 'kysely';
import { buildChoice, buildMenu } from '../../../test/builders';
import { createPairedFamily } from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';
import { waitUntil } from '../../../test/server/waitUntil';
import { revokeDevice } from '../devices/revokeDevice';
import { writeToFamily } from './familyWrite';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function isLockAwaited() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length > 0;
}

test('a write is refused if its device is revoked while it waits for the lock', async () => {
  const { familyId, parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());

  const { pendingResponse } = await writeToFamily(server, familyId, async (write) => {
    const pendingResponse = child.request('PUT', `/menus/${menu.id}/choice`, buildChoice(menu));
    await waitUntil(isLockAwaited);
    await revokeDevice(write, child.id);
    return { pendingResponse };
  });

  expect((await pendingResponse).error?.code).toBe('device_revoked');
});
