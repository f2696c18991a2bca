import { ChoiceSchema } from '@child-meal-menu/contracts/choice';
import { FoodIdSchema } from '@child-meal-menu/contracts/food';
import { MenuSchema, type Menu } from '@child-meal-menu/contracts/menu';
import { UuidSchema } from '@child-meal-menu/contracts/primitives';
import { createOptionalTextSchema } from '@child-meal-menu/contracts/text';
import * as v from 'valibot';

export const MAX_PLATE_NOTE_LENGTH = 500;

export const CONSUMPTION_STATUSES = ['all', 'some', 'none'] as const;
export type ConsumptionStatus = (typeof CONSUMPTION_STATUSES)[number];

/** The journal's record of one meal: its latest answered attempt, with the parent's additions. */
export const PlateSchema = v.object({
  /** The mealId of menu. */
  id: UuidSchema,
  menu: MenuSchema,
  choice: ChoiceSchema,
  /** tabletLate is a Choice that arrived after its menu was replaced or taken back. */
  origin: v.picklist(['tablet', 'tabletLate', 'phone']),
  preparedFoodIds: v.array(FoodIdSchema),
  note: createOptionalTextSchema(MAX_PLATE_NOTE_LENGTH),
  /** By food id. A chosen food without an entry is unknown. */
  consumptionStatuses: v.record(FoodIdSchema, v.picklist(CONSUMPTION_STATUSES)),
});
export type Plate = v.InferOutput<typeof PlateSchema>;

/** Identifies a Plate and the month table that holds it. */
export interface PlateKey {
  id: string;
  mealDate: string;
}

export type Attempt = Pick<Menu, 'id' | 'attemptNumber' | 'sentAt'>;

export function getPlateKey(plate: Plate): PlateKey {
  return { id: plate.id, mealDate: plate.menu.mealDate };
}

/** sentAt comes first, because attemptNumber does not count the attempts made on another phone. */
export function isLaterAttempt(attempt: Attempt, other: Attempt): boolean {
  if (attempt.sentAt !== other.sentAt) return attempt.sentAt > other.sentAt;
  if (attempt.attemptNumber !== other.attemptNumber) {
    return attempt.attemptNumber > other.attemptNumber;
  }
  return attempt.id > other.id;
}

/** Orders plates oldest first: by meal date, then by the time of the answer. */
export function comparePlates(plate: Plate, other: Plate): number {
  if (plate.menu.mealDate !== other.menu.mealDate) {
    return plate.menu.mealDate < other.menu.mealDate ? -1 : 1;
  }
  return plate.choice.submittedAt - other.choice.submittedAt || (plate.id < other.id ? -1 : 1);
}
