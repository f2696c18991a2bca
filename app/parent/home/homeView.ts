import type { Food } from '@child-meal-menu/contracts/food';
import type { Reader } from '../../storage/definitions';
import { isMenuExpired } from '../../time/menuExpiry';
import { getPeriodEnd } from '../../time/period';
import { getPlate, HOME_ENTRIES } from '../journal/journalTables';
import { getAvailableChosenFoods, isEmptyPlate } from '../journal/offers';
import type { Plate } from '../journal/plate';
import { hasFoods, loadDraft, NEW_DRAFT_ID, type MenuDraft } from '../menus/menuDraft';
import { getCurrentMenu, type CurrentMenu } from '../menus/sentMenus';
import { getTablet } from '../settings/family';

/** A Send without an acknowledgement after this long is shown as offline, whatever the cause. */
const SENDING_DURATION_MS = 2000;

export type HomeStatus =
  | 'idle'
  | 'draft'
  | 'sending'
  | 'offline'
  | 'stale'
  | 'noTablet'
  | 'sent'
  | 'opened'
  | 'done'
  | 'nothingChosen';

export interface HomeView {
  status: HomeStatus;
  /** When status changes by itself. */
  statusEndsAt: number | null;
  currentMenu: CurrentMenu | null;
  /** The answer to the newest meal, unless there is a current menu. */
  latestPlate: Plate | null;
  /** Answers to other meals, with a food still to prepare. */
  unpreparedPlates: Plate[];
  latePlates: Plate[];
  draft: MenuDraft | null;
}

export function getHomeView(reader: Reader, now: number): HomeView {
  const currentMenu = getCurrentMenu(reader, now);
  const entries = reader.getRecords(HOME_ENTRIES);
  const latePlates = entries
    .filter((entry) => entry.isLate)
    .flatMap((entry) => getPlate(reader, entry) ?? []);
  // A reopened meal is shown as the current menu, because its earlier answer may change.
  const plates = entries
    .filter((entry) => !entry.isLate && !isMenuExpired(entry, now))
    .filter((entry) => entry.id !== currentMenu?.menu.mealId)
    .flatMap((entry) => getPlate(reader, entry) ?? [])
    .sort((left, right) => right.menu.sentAt - left.menu.sentAt);
  const latestPlate = currentMenu ? null : (plates[0] ?? null);
  const storedDraft = loadDraft(reader, NEW_DRAFT_ID);
  const view = {
    statusEndsAt:
      currentMenu?.status === 'queued'
        ? getPeriodEnd(currentMenu.menu.sentAt, SENDING_DURATION_MS, now)
        : null,
    currentMenu,
    latestPlate,
    unpreparedPlates: plates.filter(
      (plate) => plate !== latestPlate && getUnpreparedFoods(plate).length > 0,
    ),
    latePlates,
    draft: hasFoods(storedDraft) ? storedDraft : null,
  };
  return { ...view, status: getStatus(view, getTablet(reader) !== null) };
}

export function getUnpreparedFoods(plate: Plate): Food[] {
  return getAvailableChosenFoods(plate).filter(({ id }) => !plate.preparedFoodIds.includes(id));
}

function getStatus(view: Omit<HomeView, 'status'>, hasTablet: boolean): HomeStatus {
  const menuStatus = view.currentMenu?.status;
  if (menuStatus === 'queued') return view.statusEndsAt === null ? 'offline' : 'sending';
  if (menuStatus === 'stale') return 'stale';
  if (menuStatus) return hasTablet ? menuStatus : 'noTablet';
  const plate = view.latestPlate ?? view.latePlates[0];
  if (!plate) return view.draft ? 'draft' : 'idle';
  return isEmptyPlate(plate) ? 'nothingChosen' : 'done';
}
