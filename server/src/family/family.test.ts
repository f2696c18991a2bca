import { buildEmail, buildEntitlement, buildMenu } from '../../../test/builders';
import { createFamily, signIn } from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a new family has speech off and no subscription', async () => {
  const parent = await signIn(server);

  const id = await parent.createFamily(' Zoë 小明 ');

  expect(await parent.sync()).toMatchObject({
    family: { id, childNickname: 'Zoë 小明', isSpeechEnabled: false },
    entitlement: { status: 'none' },
  });
});

test('a parent cannot sync before creating a family', async () => {
  await expect((await signIn(server)).sync()).rejects.toThrow('family_required');
});

test('two phones that create a family at once get the same one', async () => {
  const email = buildEmail();
  const phones = [await signIn(server, email), await signIn(server, email)];

  const [firstId, secondId] = await Promise.all(phones.map((phone) => phone.createFamily()));

  expect(firstId).toBe(secondId);
});

test('a phone that signed in earlier joins the family that another phone creates', async () => {
  const email = buildEmail();
  const earlierPhone = await signIn(server, email);

  const familyId = await (await signIn(server, email)).createFamily();

  expect((await earlierPhone.sync()).family.id).toBe(familyId);
});

test('an update changes only the fields that it names', async () => {
  const { parent } = await createFamily(server);
  await parent.updateFamily({ isSpeechEnabled: true });

  await parent.updateFamily({ childNickname: '<b>Jo</b>' });

  expect((await parent.sync()).family).toMatchObject({
    childNickname: '<b>Jo</b>',
    isSpeechEnabled: true,
  });
});

test('an update with no changes leaves the family unchanged', async () => {
  const { parent } = await createFamily(server);

  await parent.updateFamily({});

  expect((await parent.sync()).family.childNickname).toBe('Sam');
});

test.each([1, 2])('after update 2, an update numbered %i is ignored', async (sequenceNumber) => {
  const { parent } = await createFamily(server);
  await parent.updateFamily({ childNickname: 'Newer' }, 2);

  await parent.updateFamily({ childNickname: 'Older' }, sequenceNumber);

  expect((await parent.sync()).family.childNickname).toBe('Newer');
});

test('an update applies even if a later Send arrived first', async () => {
  const { parent } = await createFamily(server);
  await parent.sendMenu(buildMenu(), 2);

  await parent.updateFamily({ childNickname: 'Jo' }, 1);

  expect((await parent.sync()).family.childNickname).toBe('Jo');
});

test('the most recently checked entitlement is kept', async () => {
  const { parent } = await createFamily(server);
  const latest = buildEntitlement({ status: 'expired', checkedAt: 2000 });
  await parent.write('PUT', '/entitlement', latest);

  await parent.write('PUT', '/entitlement', buildEntitlement({ checkedAt: 1000 }));

  expect((await parent.sync()).entitlement).toEqual(latest);
});
