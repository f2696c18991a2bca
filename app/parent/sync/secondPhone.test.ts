import { buildSelections } from '../../../dev/demo/buildSelections';
import { chooseFoods, syncClients } from '../../../dev/demo/setUpFamily';
import { DINNER, readChosenFoodIds, readPlates } from '../../../test/meals';
import { drainPushes } from '../../../test/server/jobs';
import { waitUntil } from '../../../test/server/waitUntil';
import { addParentPhone, createTestFamily } from '../../../test/testFamily';
import { HOUR_MS } from '../../time/durations';
import { startLocalAttempt, submitLocalChoice } from '../localSelection/localSelection';
import { markFoodUnavailable, reopenMenu } from '../menus/reopenMenu';

async function createTwoPhoneFamily(setup = {}) {
  const first = await createTestFamily({ sentMenu: DINNER, ...setup });
  const second = { ...first, ...(await addParentPhone(first)) };
  await syncClients(second);
  return { first, second };
}

async function createAnsweredMeal() {
  const phones = await createTwoPhoneFamily({ chosenFoodIds: ['peas'] });
  const [{ menu }] = await readPlates(phones.first.parent);
  return { ...phones, menu };
}

async function answerOnTablet(family, foodId) {
  await chooseFoods(family.child, [foodId]);
  await syncClients(family);
}

async function answerOnPhone({ parent }, menu, foodId) {
  await startLocalAttempt(parent, menu);
  await submitLocalChoice(parent, buildSelections(menu, [foodId]));
}

async function waitForPushToken({ server, phone }) {
  const token = await phone.services.push.getToken();
  const query = server.database.selectFrom('devices').select('id').where('push_token', '=', token);
  await waitUntil(async () => (await query.execute()).length === 1);
  return token;
}

test('each phone gets the Choice', async () => {
  const { first, second } = await createTwoPhoneFamily();

  await answerOnTablet(first, 'peas');
  await second.parent.syncNow();

  expect(await readChosenFoodIds(first.parent)).toEqual([['peas']]);
  expect(await readChosenFoodIds(second.parent)).toEqual([['peas']]);
});

test('each phone gets one alert', async () => {
  const { first, second } = await createTwoPhoneFamily();
  const tokens = await Promise.all([first, second].map(waitForPushToken));

  await answerOnTablet(first, 'peas');
  await drainPushes(first.server);

  expect(tokens.map((token) => first.server.notifier.getMessages(token).length)).toEqual([1, 1]);
});

test('a second phone that syncs both attempts has one Plate with the second answer', async () => {
  const family = await createTestFamily({ sentMenu: DINNER, chosenFoodIds: ['peas'] });
  const [plate] = await readPlates(family.parent);
  await markFoodUnavailable(family.parent, plate.menu, 'peas');
  await chooseFoods(family.child, ['toast']);
  await syncClients(family);

  const second = await addParentPhone(family);
  await second.parent.syncNow();

  expect(await readChosenFoodIds(family.parent)).toEqual([['toast']]);
  expect(await readChosenFoodIds(second.parent)).toEqual([['toast']]);
});

test('the answer to a reopening that waited offline replaces the answer to a newer one', async () => {
  const { first, second, menu } = await createAnsweredMeal();
  first.phone.services.network.setOffline(true);
  await reopenMenu(first.parent, menu);
  await reopenMenu(second.parent, menu);
  await answerOnTablet(second, 'toast');

  first.phone.services.network.setOffline(false);
  await answerOnTablet(first, 'milk');

  expect(await readChosenFoodIds(first.parent)).toEqual([['milk']]);
});

test('the answer to a reopening replaces the answers made earlier on the other phone', async () => {
  const { first, second, menu } = await createAnsweredMeal();
  await answerOnPhone(first, menu, 'toast');
  await answerOnPhone(first, menu, 'peas');

  await reopenMenu(second.parent, menu);
  await answerOnTablet(first, 'milk');

  expect(await readChosenFoodIds(first.parent)).toEqual([['milk']]);
});

test('the answer to a reopening counts if the clock of its phone is behind', async () => {
  const { first, second, menu } = await createAnsweredMeal();
  second.clock.advanceTime(-HOUR_MS);

  await reopenMenu(second.parent, menu);
  await answerOnTablet(first, 'milk');

  expect(await readChosenFoodIds(first.parent)).toEqual([['milk']]);
});

test('an answer on a phone counts if its clock is behind', async () => {
  const { second, menu } = await createAnsweredMeal();
  second.clock.advanceTime(-HOUR_MS);

  await answerOnPhone(second, menu, 'milk');

  expect(await readChosenFoodIds(second.parent)).toEqual([['milk']]);
});
