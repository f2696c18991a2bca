import { randomUUID } from 'node:crypto';
import { buildChoice, buildEntitlement, buildMenu, buildPhotoMenu } from '../../../test/builders';
import { buildJpeg } from '../../../test/server/buildImage';
import { createFamily, createPairedFamily, signIn } from '../../../test/server/families';
import { createPopulatedFamily } from '../../../test/server/routeExamples';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createTwoFamilies() {
  return { owner: await createPopulatedFamily(server), other: await createPairedFamily(server) };
}

test('a parent syncs nothing of another family', async () => {
  const { other } = await createTwoFamilies();

  expect(await other.parent.sync()).toMatchObject({
    family: { id: other.familyId },
    devices: [{ id: other.parent.id }, { id: other.child.id }],
    sentMenus: [],
  });
});

test('a tablet does not get the menu of another family', async () => {
  const { other } = await createTwoFamilies();

  expect(await other.child.getActiveMenu()).toBeNull();
});

test.each([
  ['revoking its tablet', ({ owner, other }) => other.parent.revokeDevice(owner.child.id)],
  ['revoking its phone', ({ owner, other }) => other.parent.revokeDevice(owner.parent.id)],
  ['cancelling its menu', ({ owner, other }) => other.parent.cancelMenu(owner.menu.id, 99)],
  [
    'sending its menu id',
    ({ owner, other }) => other.parent.sendMenu(buildMenu({ id: owner.menu.id })),
  ],
  ['changing a nickname', ({ other }) => other.parent.updateFamily({ childNickname: 'Jo' })],
  ['subscribing', ({ other }) => other.parent.write('PUT', '/entitlement', buildEntitlement())],
])('a family is unchanged by another parent %s', async (_description, sendWrite) => {
  const families = await createTwoFamilies();
  const stateBefore = await families.owner.parent.sync();

  await sendWrite(families);

  expect(await families.owner.parent.sync()).toEqual(stateBefore);
});

test.each([
  ['opens', ({ child }, menu) => child.openMenu(menu.id)],
  ['answers', ({ child }, menu) => child.submitChoice(menu.id, buildChoice(menu))],
  ['cancels', ({ parent }, menu) => parent.cancelMenu(menu.id)],
])('a menu is unchanged when another family %s its own with that id', async (_verb, sendWrite) => {
  const { owner, other } = await createTwoFamilies();

  await sendWrite(other, await other.parent.sendMenu(buildMenu({ id: owner.menu.id })));

  expect(await owner.parent.getMenuStatus(owner.menu.id)).toBe('sent');
});

test('a tablet cannot open the menu of another family', async () => {
  const { owner, other } = await createTwoFamilies();

  await expect(other.child.openMenu(owner.menu.id)).rejects.toThrow('not_found');
});

test('a tablet cannot answer the menu of another family', async () => {
  const { owner, other } = await createTwoFamilies();
  const choice = buildChoice(owner.menu);

  await expect(other.child.submitChoice(owner.menu.id, choice)).rejects.toThrow('not_found');
});

test.each(['parent', 'child'])('a %s cannot download the photo of another family', async (role) => {
  const { owner, other } = await createTwoFamilies();

  expect((await other[role].request('GET', `/images/${owner.photoId}`)).status).toBe(404);
});

test('an upload does not replace the photo of another family with that id', async () => {
  const { owner, other } = await createTwoFamilies();
  const { body } = await owner.child.request('GET', `/images/${owner.photoId}`);

  await other.parent.uploadPhoto(await buildJpeg(8, 8), owner.photoId);

  expect((await owner.child.request('GET', `/images/${owner.photoId}`)).body).toEqual(body);
});

test('a menu cannot refer to the photo of another family', async () => {
  const { owner, other } = await createTwoFamilies();

  await expect(other.parent.sendMenu(buildPhotoMenu(owner.photoId))).rejects.toThrow(
    'image_missing',
  );
});

test('a parent cannot create a family with the id of another', async () => {
  const { familyId } = await createFamily(server);
  const otherParent = await signIn(server);

  const response = await otherParent.request('POST', '/family', {
    id: familyId,
    childNickname: 'Jo',
  });

  expect(response.error).toMatchObject({ code: 'invalid_request', field: 'id' });
});

test('repeating the request id of another family does not reveal its pair code', async () => {
  const { owner, other } = await createTwoFamilies();
  const requestId = randomUUID();
  const code = await owner.parent.createPairCode(requestId);

  expect(await other.parent.createPairCode(requestId)).not.toBe(code);
});

test('a parent with no family cannot revoke the device of another', async () => {
  const { child } = await createPairedFamily(server);

  await expect((await signIn(server)).revokeDevice(child.id)).rejects.toThrow('family_required');
});
