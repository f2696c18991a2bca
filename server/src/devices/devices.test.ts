import { buildMenu } from '../../../test/builders';
import {
  createFamily,
  createPairedFamily,
  pairTablet,
  signIn,
} from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('an unpaired tablet is no longer listed', async () => {
  const { parent, child } = await createPairedFamily(server);

  await parent.revokeDevice(child.id);

  expect(await parent.getDeviceIds('child')).toEqual([]);
});

test('a repeated unpairing succeeds and leaves a newer tablet paired', async () => {
  const { parent, child } = await createPairedFamily(server);
  await parent.revokeDevice(child.id);
  const newerTablet = await pairTablet(server, await parent.createPairCode());

  await parent.revokeDevice(child.id);

  expect(await parent.getDeviceIds('child')).toEqual([newerTablet.id]);
});

test('a parent can remove another phone', async () => {
  const { parent, email } = await createFamily(server);
  const otherPhone = await signIn(server, email);

  await parent.revokeDevice(otherPhone.id);

  await expect(otherPhone.sync()).rejects.toThrow('device_revoked');
});

test('removing a phone invalidates the pair code that it created', async () => {
  const { parent, email } = await createFamily(server);
  const otherPhone = await signIn(server, email);
  const code = await otherPhone.createPairCode();

  await parent.revokeDevice(otherPhone.id);

  await expect(pairTablet(server, code)).rejects.toThrow('code_invalid');
});

test('the tablet keeps its menu when the parent signs out', async () => {
  const { parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());

  await parent.revokeDevice(parent.id);

  expect(await child.getActiveMenu()).toEqual(menu);
});

test('a parent can sign out before creating a family', async () => {
  const parent = await signIn(server);

  await parent.revokeDevice(parent.id);

  await expect(parent.refreshToken()).rejects.toThrow('device_revoked');
});
