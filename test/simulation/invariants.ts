import assert from 'node:assert/strict';
import { inspect, isDeepStrictEqual } from 'node:util';
import { CHILD_OUTBOX, SELECTIONS } from '../../app/child/childState';
import { getTablet } from '../../app/parent/settings/family';
import { PARENT_OUTBOX, REJECTED_OPERATION } from '../../app/parent/sync/parentOutbox';
import { hasErrorCode, NetworkError } from '../../app/sync/errors';
import { isMenuExpired } from '../../app/time/menuExpiry';
import { readPlates } from '../meals';
import { drainPushes } from '../server/jobs';
import type { SimulatedDevice } from './SimulatedDevice';
import { InjectedDiskError } from './SimulatedDisk';
import type { SimulatedFamily } from './SimulatedFamily';
import { getDeviceId, getHome, getOpenMenu } from './userActions';

/** What must hold after every step. SimulatedFamily checks the active menu after every write. */
export function checkStepInvariants({ model, devices, tablet }: SimulatedFamily) {
  for (const { name, logger } of devices) {
    const entries = logger.entries.splice(0).filter(({ error }) => !isInjectedError(error));
    assertEqual(`The log of ${name}`, entries, []);
  }
  const { picks } = model;
  if (picks && picks.menuId === getOpenMenu(tablet)?.id && picks.deviceId === getDeviceId(tablet)) {
    const selections = tablet.getClient().store.getValue(SELECTIONS);
    assertEqual('The picks on the tablet', getFoodIds(selections), picks.foodIds);
  }
}

/** What must hold once the faults have stopped and the devices have had time to retry. */
export async function checkFinalInvariants(family: SimulatedFamily) {
  const { model, tablet, clock } = family;
  const lostAnswers = model.answers.filter(
    (answer) => answer.deviceId === model.tabletId && !answer.isDelivered,
  );
  assertEqual('The number of undelivered Choices', lostAnswers.length, 0);
  assertEqual('The id of the tablet', getDeviceId(tablet), model.tabletId);
  assertEqual('The outbox of the tablet', tablet.getClient().store.getRecords(CHILD_OUTBOX), []);

  const activeMenu = model.activeAttempt?.menu;
  const currentMenu = activeMenu && isMenuExpired(activeMenu, clock.now()) ? undefined : activeMenu;
  // A menu that expires while it is on the screen stays there.
  if (getOpenMenu(tablet)?.id !== activeMenu?.id) {
    assertEqual('The menu on the tablet', getOpenMenu(tablet)?.id, currentMenu?.id);
  }

  await drainPushes(family.server);
  for (const phone of family.phones) {
    const { store } = phone.getClient();
    const lastCommand = model.commands.findLast((command) => command.phoneName === phone.name);
    assert(lastCommand?.isDelivered ?? true, `The last Send or cancel of ${phone.name} was lost`);
    assertEqual(`The menu on ${phone.name}`, getHome(phone).currentMenu?.menu.id, currentMenu?.id);
    assertEqual(`The tablet listed on ${phone.name}`, getTablet(store)?.id, model.tabletId);
    assertEqual(`The outbox of ${phone.name}`, store.getRecords(PARENT_OUTBOX), []);
    assertEqual(`The rejected write of ${phone.name}`, store.getValue(REJECTED_OPERATION), null);
    await checkPlates(family, phone);
    await checkAlerts(family, phone);
  }
}

async function checkPlates({ model }: SimulatedFamily, phone: SimulatedDevice) {
  const plates = await readPlates(phone.getClient());
  const answersByMealId = model.getLatestAnswers(phone.name);
  const plateIds = plates.map((plate) => plate.id);
  assertEqual(`The Plates on ${phone.name}`, plateIds.sort(), [...answersByMealId.keys()].sort());
  for (const { id, menu, choice } of plates) {
    const answer = answersByMealId.get(id).find(({ attempt }) => attempt.menu.id === menu.id);
    assert(answer, `A Plate on ${phone.name} does not hold the latest answer to its meal`);
    assertEqual(`A Plate on ${phone.name}`, getFoodIds(choice.selections), answer.foodIds);
  }
}

async function checkAlerts({ model, server }: SimulatedFamily, phone: SimulatedDevice) {
  const alerts = server.notifier.getMessages(await phone.services.push.getToken());
  const deliveredAnswers = model.answers.filter((answer) => answer.isDelivered);
  assertEqual(
    `The alerts to ${phone.name}`,
    alerts.map((alert) => alert.sentMenuId).sort(),
    deliveredAnswers.map(({ attempt }) => attempt.menu.id).sort(),
  );
}

/** Returns true for the direct results of the faults, and of unpairing. */
function isInjectedError(error: unknown) {
  return (
    error instanceof InjectedDiskError ||
    error instanceof NetworkError ||
    hasErrorCode(error, 'internal_error', 'token_invalid', 'device_revoked')
  );
}

function getFoodIds(selections) {
  return selections.flatMap((selection) => selection.foodIds);
}

function assertEqual(subject: string, actual: unknown, expected: unknown) {
  if (!isDeepStrictEqual(actual, expected)) {
    assert.fail(`${subject}: expected ${inspect(expected)}, received ${inspect(actual)}`);
  }
}
