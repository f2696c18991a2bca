import { MEAL_SLOTS, type MealSlot } from '@child-meal-menu/contracts/menu';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { getMealDate } from '../menus/composeMenu';
import { moveItem } from '../menus/editSections';
import { findTitleError } from '../menus/menuDraft';
import { SLOT_LABELS } from '../menus/slotLabels';
import type { DraftEditor } from './useDraftEditor';

const MEAL_DAY_OPTIONS = [
  { value: 'today', label: 'For today' },
  { value: 'tomorrow', label: 'For tomorrow' },
] as const;

/** The number of chips that fit on the smallest screen without scrolling. */
const VISIBLE_SLOT_COUNT = 3;

export function MenuFields({ editor }: { editor: DraftEditor }): ReactElement {
  const { clock } = useServices();
  const { draft, content, mealDay, updateDraft } = editor;
  const isLargeText = useIsLargeText();
  const [slots] = useState(() => orderSlots(content.slot));
  return (
    <>
      <TextField
        label="Menu name"
        isLabelHidden
        isProminent
        value={draft.title ?? content.title}
        placeholder={content.title}
        error={findTitleError(content.title)}
        selectTextOnFocus={draft.title === null}
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={(title) => updateDraft(() => ({ title }))}
      />
      <ChipRow label="Meal" isScrollable={!isLargeText}>
        {slots.map((slot) => (
          <Chip
            key={slot}
            role="radio"
            label={SLOT_LABELS[slot]}
            isSelected={slot === content.slot}
            onPress={() => updateDraft(() => ({ slot }))}
          />
        ))}
      </ChipRow>
      <SegmentedControl
        label="Day"
        options={MEAL_DAY_OPTIONS}
        value={mealDay}
        onChange={(day) => updateDraft(() => ({ mealDate: getMealDate(day, clock.now()) }))}
      />
    </>
  );
}

/** Moves initialSlot to the front if it would otherwise start out of sight. */
function orderSlots(initialSlot: MealSlot): MealSlot[] {
  const index = MEAL_SLOTS.indexOf(initialSlot);
  return moveItem([...MEAL_SLOTS], index, index < VISIBLE_SLOT_COUNT ? index : 0);
}
