import * as v from 'valibot';
import { SelectionsSchema, type Menu, type Selections } from './menu';
import { hasUniqueValues, TimestampSchema, UuidSchema } from './primitives';

/** The child's answer to one menu. No selected food means "Not now". */
export const ChoiceSchema = v.object({
  id: UuidSchema,
  selections: SelectionsSchema,
  submittedAt: TimestampSchema,
});
export type Choice = v.InferOutput<typeof ChoiceSchema>;

/** Returns a description of the first rule of menu that selections break, or null. */
export function findSelectionError(menu: Menu, selections: Selections): string | null {
  if (!hasUniqueValues(selections.map((selection) => selection.sectionId))) {
    return 'selections must name each sectionId once';
  }
  for (const { sectionId, foodIds } of selections) {
    const section = menu.sections.find(({ id }) => id === sectionId);
    if (!section) {
      return `sectionId ${sectionId} is not in menu ${menu.id}`;
    }
    if (foodIds.length > section.pickLimit) {
      return `foodIds must hold at most ${section.pickLimit} ids, received ${foodIds.length}`;
    }
    if (!hasUniqueValues(foodIds)) {
      return `foodIds must be unique in section ${sectionId}`;
    }
    const offeredIds = section.foods
      .map((food) => food.id)
      .filter((id) => !menu.unavailableFoodIds.includes(id));
    const invalidId = foodIds.find((id) => !offeredIds.includes(id));
    if (invalidId) {
      return `foodId ${invalidId} is not offered in section ${sectionId}`;
    }
  }
  return null;
}
