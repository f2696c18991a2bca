import type { Food } from '@child-meal-menu/contracts/food';
import { addDays } from '../../time/calendarDate';
import { formatDate, formatDay, formatTime, formatWeekday } from '../../time/format';
import { isEmptyPlate } from '../journal/offers';
import type { Plate } from '../journal/plate';
import { SLOT_LABELS } from '../menus/slotLabels';

/** Says why plate has no chosen food to show. */
export function describeMissingChoice(plate: Plate): string {
  return isEmptyPlate(plate) ? 'Nothing chosen this time' : 'What was chosen ran out';
}

export function formatDayHeading(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatDay(date) : `${formatWeekday(date)}, ${formatDate(date)}`;
}

/** Returns the time of the answer where the menu was sent, wherever the phone is now. */
export function formatPlateTime({ menu, choice }: Plate): string {
  return formatTime(choice.submittedAt, menu.utcOffsetMinutes);
}

export function getMealName({ menu }: Plate): string {
  return menu.slot === 'custom' ? menu.title : SLOT_LABELS[menu.slot];
}

/** Returns the accessible name of a Plate's card, which shows its foods only as pictures. */
export function describePlate(plate: Plate, chosenFoods: Food[], otherFoods: Food[]): string {
  const parts = [
    `${getMealName(plate)}, ${formatPlateTime(plate)}`,
    listFoods('Chosen', chosenFoods) || describeMissingChoice(plate),
    listFoods(getOfferedLabel(chosenFoods.length > 0), otherFoods),
    plate.note && `Note: ${plate.note}`,
  ];
  return parts.filter(Boolean).join('. ');
}

export function getOfferedLabel(hasChosenFood: boolean): string {
  return hasChosenFood ? 'Also offered' : 'Offered';
}

function listFoods(label: string, foods: Food[]): string {
  return foods.length === 0 ? '' : `${label}: ${foods.map((food) => food.name).join(', ')}`;
}
