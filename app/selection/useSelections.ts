import type { Food } from '@child-meal-menu/contracts/food';
import {
  getSelectedFoodIds,
  type Menu,
  type Section,
  type Selections,
} from '@child-meal-menu/contracts/menu';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { toggleFood, type ToggleStatus } from './toggleFood';

export type ToggleSelection = (section: Section, food: Food) => ToggleStatus;

export interface SelectionOptions {
  menu: Menu;
  /** Read on mount only. */
  initialSelections: Selections;
  isSpeechEnabled: boolean;
  /** Called after each change. The view does not wait for it. */
  onSelectionsChange?: (selections: Selections) => void;
}

/** Keeps the picks in React state. The toggle function is stable, so a tap renders only its page. */
export function useSelections({
  menu,
  initialSelections,
  isSpeechEnabled,
  onSelectionsChange,
}: SelectionOptions): [Selections, ToggleSelection] {
  const { speech, logger } = useServices();
  const [selections, setSelections] = useState<Selections>(() =>
    menu.sections.map(({ id }) => ({
      sectionId: id,
      foodIds: getSelectedFoodIds(initialSelections, id),
    })),
  );

  function toggleSelection(section: Section, food: Food): ToggleStatus {
    const result = toggleFood(
      getSelectedFoodIds(selections, section.id),
      food.id,
      section.pickLimit,
    );
    if (result.status === 'limitReached') {
      return result.status;
    }
    const nextSelections = selections.map((selection) =>
      selection.sectionId === section.id ? { ...selection, foodIds: result.foodIds } : selection,
    );
    setSelections(nextSelections);
    onSelectionsChange?.(nextSelections);
    if (isSpeechEnabled && result.status === 'selected') {
      speech
        .speakText(food.name)
        .catch((error: unknown) => logger.logError('Speech failed', error));
    }
    return result.status;
  }

  const toggleRef = useRef(toggleSelection);
  useLayoutEffect(() => {
    toggleRef.current = toggleSelection;
  });
  const stableToggle = useCallback<ToggleSelection>(
    (section, food) => toggleRef.current(section, food),
    [],
  );
  return [selections, stableToggle];
}
