import { getOfferedFoods, type Menu } from '@child-meal-menu/contracts/menu';
import { OPEN_MENU } from '../../app/child/childState';
import { saveSelections, submitChoice } from '../../app/child/submitChoice';
import { getHomeView } from '../../app/parent/home/homeView';
import {
  exitLocalSelection,
  startLocalAttempt,
  startLocalSelection,
  submitLocalChoice,
} from '../../app/parent/localSelection/localSelection';
import { LOCAL_SELECTION } from '../../app/parent/localSelection/localSelectionState';
import { cancelMenu } from '../../app/parent/menus/cancelMenu';
import { addUnavailableFoods, reopenMenu } from '../../app/parent/menus/reopenMenu';
import { confirmStaleSend, sendMenu } from '../../app/parent/menus/sendMenu';
import { DEVICE_ID } from '../../app/session/installation';
import { buildSelections } from '../../dev/demo/buildSelections';
import { buildMenuContent } from '../../dev/demo/seedKitchen';
import type { SimulatedDevice } from './SimulatedDevice';
import { FOOD_IDS, type SimulatedFamily } from './SimulatedFamily';

/**
 * What the screens call for a tap. An action does nothing if its button is not on the screen, and
 * reaches the model only once the app has reported it as saved.
 */
export const USER_ACTIONS = {
  async sendMenu(family: SimulatedFamily, phone: SimulatedDevice) {
    const result = await sendMenu(phone.getClient(), buildContent(family), 'today');
    if (result === 'queued') recordSend(family, phone);
  },

  async confirmStaleSend(family: SimulatedFamily, phone: SimulatedDevice) {
    if (getHome(phone).status !== 'stale') return;
    await confirmStaleSend(phone.getClient());
    recordSend(family, phone);
  },

  async cancelMenu({ model }: SimulatedFamily, phone: SimulatedDevice) {
    const menu = getHome(phone).currentMenu?.menu;
    if (!menu) return;
    await cancelMenu(phone.getClient(), menu.id);
    model.recordCommand('cancel', phone.name, menu);
  },

  /** Choose again, or Ran out if unavailableFoodIds is not empty. */
  async reopenMeal(family: SimulatedFamily, phone: SimulatedDevice, step) {
    const { latestPlate, latePlates, unpreparedPlates } = getHome(phone);
    const plate = latestPlate ?? latePlates[0] ?? unpreparedPlates[0];
    if (!plate) return;
    const menu = addUnavailableFoods(plate.menu, step.unavailableFoodIds);
    if (plate.origin === 'phone') {
      await startLocalAttempt(phone.getClient(), menu);
      await answerOnPhone(family, phone, step.foodIds);
    } else if ((await reopenMenu(phone.getClient(), menu)) === 'queued') {
      recordSend(family, phone);
    }
  },

  async chooseOnPhone(family: SimulatedFamily, phone: SimulatedDevice, { foodIds }) {
    const menu = getHome(phone).currentMenu?.menu;
    if (menu) {
      await startLocalAttempt(phone.getClient(), menu);
      family.model.recordCommand('cancel', phone.name, menu);
    } else {
      await startLocalSelection(phone.getClient(), buildContent(family), 'today');
    }
    await answerOnPhone(family, phone, foodIds);
  },

  async pickFoods({ model }: SimulatedFamily, tablet: SimulatedDevice, step) {
    const menu = getOpenMenu(tablet);
    if (!menu) return;
    const foodIds = filterOfferedIds(menu, step.foodIds);
    await saveSelections(tablet.getClient(), menu.id, buildSelections(menu, foodIds));
    model.picks = { deviceId: getDeviceId(tablet), menuId: menu.id, foodIds };
  },

  /** Done, or Not now if foodIds is empty. */
  async submitChoice({ model }: SimulatedFamily, tablet: SimulatedDevice, step) {
    const menu = getOpenMenu(tablet);
    if (!menu) return;
    const foodIds = filterOfferedIds(menu, step.foodIds);
    await submitChoice(tablet.getClient(), menu.id, buildSelections(menu, foodIds));
    model.recordAnswer(tablet.name, getDeviceId(tablet), menu.id, foodIds);
  },
};

export function getHome(phone: SimulatedDevice) {
  return getHomeView(phone.getClient().store, phone.services.clock.now());
}

export function getOpenMenu(tablet: SimulatedDevice): Menu | undefined {
  return tablet.getClient()?.store.getValue(OPEN_MENU)?.menu;
}

export function getDeviceId(device: SimulatedDevice): string | null {
  return device.disk.getValue('installation', DEVICE_ID);
}

/** The title differs at each step, so that no Send counts as a repeated tap. */
function buildContent({ clock }: SimulatedFamily) {
  const sections = [{ name: 'Main', pickLimit: 2, foodIds: FOOD_IDS }];
  return buildMenuContent({ title: new Date(clock.now()).toISOString(), sections });
}

function filterOfferedIds(menu: Menu, foodIds: string[]) {
  return getOfferedFoods(menu)
    .map((food) => food.id)
    .filter((foodId) => foodIds.includes(foodId));
}

function recordSend({ model }: SimulatedFamily, phone: SimulatedDevice) {
  model.recordCommand('send', phone.name, getHome(phone).currentMenu.menu);
}

async function answerOnPhone({ model }: SimulatedFamily, phone: SimulatedDevice, pickedIds) {
  const client = phone.getClient();
  const { menu } = client.store.getValue(LOCAL_SELECTION);
  const foodIds = filterOfferedIds(menu, pickedIds);
  model.recordAttempt(phone.name, menu);
  await submitLocalChoice(client, buildSelections(menu, foodIds));
  model.recordAnswer(phone.name, client.deviceId, menu.id, foodIds);
  await exitLocalSelection(client);
}
