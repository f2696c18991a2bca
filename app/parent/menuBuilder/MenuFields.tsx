import { MEAL_SLOTS } from '@child-meal-menu/contracts/menu';
import type { ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField } from '../../ui/TextField';
import { getMealDate } from '../menus/composeMenu';
import { findTitleError } from '../menus/menuDraft';
import { SLOT_LABELS } from '../menus/slotLabels';
import type { DraftEditor } from './useDraftEditor';

const MEAL_DAY_OPTIONS = [
  { value: 'today', label: 'For today' },
  { value: 'tomorrow', label: 'For tomorrow' },
] as const;

export function MenuFields({ editor }: { editor: DraftEditor }): ReactElement {
  const { clock } = useServices();
  const { draft, content, mealDay, updateDraft } = editor;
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
      <ChipRow label="Meal" isScrollable>
        {MEAL_SLOTS.map((slot) => (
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
