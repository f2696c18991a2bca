import type { Food } from '@child-meal-menu/contracts/food';
import {
  getSelectedFoodIds,
  type Menu,
  type Section,
  type Selections,
} from '@child-meal-menu/contracts/menu';
import { useCallback, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';
import { createObservable, type Observable } from '../storage/observable';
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

/**
 * Keeps the picks in an Observable, so that a tap renders only the components that it changes.
 * The toggle function is stable, so that the memoized pages skip a render of the menu.
 */
export function useSelections({
  menu,
  initialSelections,
  isSpeechEnabled,
  onSelectionsChange,
}: SelectionOptions): [Observable<Selections>, ToggleSelection] {
  const { speech, logger } = useServices();
  const [selections] = useState(() =>
    createObservable<Selections>(
      menu.sections.map(({ id }) => ({
        sectionId: id,
        foodIds: getSelectedFoodIds(initialSelections, id),
      })),
    ),
  );

  function toggleSelection(section: Section, food: Food): ToggleStatus {
    const currentSelections = selections.getState();
    const foodIds = getSelectedFoodIds(currentSelections, section.id);
    const result = toggleFood(foodIds, food.id, section.pickLimit);
    if (result.status === 'limitReached') {
      return result.status;
    }
    const nextSelections = currentSelections.map((selection) =>
      selection.sectionId === section.id ? { ...selection, foodIds: result.foodIds } : selection,
    );
    selections.setState(nextSelections);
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

export function useIsSelected(
  selections: Observable<Selections>,
  sectionId: string,
  foodId: string,
): boolean {
  return useSyncExternalStore(selections.addListener, () =>
    getSelectedFoodIds(selections.getState(), sectionId).includes(foodId),
  );
}

export function useHasSelection(selections: Observable<Selections>): boolean {
  return useSyncExternalStore(selections.addListener, () =>
    selections.getState().some(({ foodIds }) => foodIds.length > 0),
  );
}
