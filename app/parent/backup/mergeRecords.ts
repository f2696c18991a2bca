import type { Food } from '@child-meal-menu/contracts/food';
import type { Identified } from '../../storage/definitions';
import type { Plate } from '../journal/plate';
import type { KitchenItem } from '../kitchen/kitchenItems';
import type { MenuTemplate } from '../menus/menuTemplates';

export type FillEmptyFields<Item> = (stored: Item, restored: Item) => Item;

export interface Merge<Item> {
  /** The records to write: those that were missing, and those with a field filled. */
  changedRecords: Item[];
  addedCount: number;
}

export function mergeRecords<Item extends Identified>(
  storedRecords: readonly Item[],
  restoredRecords: readonly Item[],
  fillEmptyFields: FillEmptyFields<Item>,
): Merge<Item> {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const changedRecords = restoredRecords.flatMap((restored) => {
    const stored = storedById.get(restored.id);
    if (!stored) return [restored];
    const filled = fillEmptyFields(stored, restored);
    return JSON.stringify(filled) === JSON.stringify(stored) ? [] : [filled];
  });
  const addedCount = changedRecords.filter((record) => !storedById.has(record.id)).length;
  return { changedRecords, addedCount };
}

export function fillPlate(stored: Plate, restored: Plate): Plate {
  const consumptionStatuses = { ...stored.consumptionStatuses };
  for (const [foodId, status] of Object.entries(restored.consumptionStatuses)) {
    consumptionStatuses[foodId] ??= status;
  }
  return { ...stored, note: stored.note || restored.note, consumptionStatuses };
}

export function fillKitchenItem(stored: KitchenItem, restored: KitchenItem): KitchenItem {
  return { ...stored, food: fillFood(stored.food, restored.food) };
}

export function fillMenuTemplate(stored: MenuTemplate, restored: MenuTemplate): MenuTemplate {
  const sections = stored.sections.map((section) => {
    const foodIds = restored.sections.find(({ id }) => id === section.id)?.foodIds ?? [];
    return section.foodIds.length > 0 ? section : { ...section, foodIds };
  });
  return { ...stored, sections };
}

function fillFood(stored: Food, restored: Food): Food {
  return {
    ...stored,
    servingNote: stored.servingNote || restored.servingNote,
    image: canFillImage(stored, restored) ? restored.image : stored.image,
    textures: stored.textures.length > 0 ? stored.textures : restored.textures,
    flavors: stored.flavors.length > 0 ? stored.flavors : restored.flavors,
    temperature: stored.temperature ?? restored.temperature,
    color: stored.color ?? restored.color,
  };
}

/** A library food with its default picture has no photo of the parent's, so it can take one. */
function canFillImage({ id, image }: Food, restored: Food): boolean {
  const hasDefaultPicture = image.type === 'library' && image.libraryId === id;
  return image.type === 'initials' || (hasDefaultPicture && restored.image.type === 'photo');
}
