import { MAX_SECTION_FOOD_COUNT } from '@child-meal-menu/contracts/menu';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { toggleFood } from '../../selection/toggleFood';
import { Button } from '../../ui/Button';
import { FoodTile } from '../../ui/FoodTile';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useBanner } from '../../ui/useBanner';
import { useFoodSearch } from '../foods/useFoodSearch';
import { useIsKeyboardOpen } from '../onboarding/useIsKeyboardOpen';
import { FREE_KITCHEN_LIMIT } from '../subscription/access';
import { HeaderCounter } from './HeaderCounter';
import { KitchenGrid } from './KitchenGrid';
import { getAvailabilityProps, moveToEnd, useKitchen } from './useKitchen';

interface Props {
  sectionName: string;
  /** The foods of the section, in the order that they were picked. */
  foodIds: string[];
  /** Called for every pick. */
  onChange(foodIds: string[]): void;
  /** Called for Done and for every kind of Back. */
  onClose(): void;
}

/** A whole screen, rendered inside the caller's route so that it stays mounted under Library. */
export function FoodPicker({ sectionName, foodIds, onChange, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const kitchen = useKitchen();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [initialItems] = useState(kitchen.itemsById);
  const newFoodsFirst = useMemo(
    () => moveToEnd(kitchen.foods, (food) => initialItems.has(food.id)),
    [kitchen.foods, initialItems],
  );
  const search = useFoodSearch(newFoodsFirst);
  const pickedIds = foodIds.filter((foodId) => kitchen.itemsById.has(foodId));
  // Back closes only the picker. A tap on an alert navigates to Home, and leaves the builder too.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'NAVIGATE') navigation.dispatch(action);
    else onClose();
  });

  // A food that is added to the kitchen from here is meant for this section, while it has room.
  const previousItemsRef = useRef(initialItems);
  const pickFoods = useEffectEvent((addedIds: string[]) =>
    onChange([...new Set([...pickedIds, ...addedIds])].slice(0, MAX_SECTION_FOOD_COUNT)),
  );
  useEffect(() => {
    const previousItems = previousItemsRef.current;
    if (previousItems === kitchen.itemsById) return;
    previousItemsRef.current = kitchen.itemsById;
    pickFoods([...kitchen.itemsById.keys()].filter((foodId) => !previousItems.has(foodId)));
  }, [kitchen.itemsById]);

  function togglePick(foodId: string): void {
    const result = toggleFood(pickedIds, foodId, MAX_SECTION_FOOD_COUNT);
    if (result.status === 'limitReached') {
      showBanner({ message: `A section holds up to ${MAX_SECTION_FOOD_COUNT} foods.` });
    } else if (result.status === 'selected' && kitchen.lockedFoodIds.has(foodId)) {
      showBanner({ message: `Only your first ${FREE_KITCHEN_LIMIT} foods can go on new menus.` });
    } else {
      onChange(result.foodIds);
    }
  }

  const header = (
    <>
      <NavigationHeader
        title={sectionName}
        onBack={onClose}
        trailing={
          <HeaderCounter
            label={`${pickedIds.length}/${MAX_SECTION_FOOD_COUNT}`}
            aria-label={`${pickedIds.length} of ${MAX_SECTION_FOOD_COUNT} foods in this section`}
          />
        }
      />
      {kitchen.foods.length > 0 && (
        <SearchField
          label="Search your foods"
          value={search.query.text}
          onChangeText={search.setText}
        />
      )}
    </>
  );
  const footer = kitchen.foods.length > 0 && !isKeyboardOpen && (
    <Button
      label="Done"
      variant={search.results.length > 0 ? 'primary' : 'secondary'}
      onPress={onClose}
    />
  );
  return (
    <Screen layout="list" header={header} footer={footer}>
      <KitchenGrid
        kitchen={kitchen}
        search={search}
        isAddPrimary={false}
        renderTile={(food, size) => (
          <FoodTile
            food={food}
            size={size}
            {...getAvailabilityProps(kitchen, food.id)}
            isSelected={pickedIds.includes(food.id)}
            onPress={() => togglePick(food.id)}
          />
        )}
      />
    </Screen>
  );
}
