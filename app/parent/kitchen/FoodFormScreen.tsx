import { MAX_SERVING_NOTE_LENGTH, type Food } from '@child-meal-menu/contracts/food';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { Reader } from '../../storage/definitions';
import { Button } from '../../ui/Button';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import type { ScreenProps, StackRoutes } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useParentClient } from '../ParentClientContext';
import { addKitchenFood } from './addKitchenFood';
import { FoodFormNotice } from './FoodFormNotice';
import { createCustomFood, validateFoodOverride, type FoodOverride } from './foodOverride';
import { KITCHEN_ITEMS } from './kitchenItems';
import { PictureField } from './PictureField';
import { TagFields } from './TagFields';
import { saveFoodOverride } from './updateKitchenFood';

export function FoodFormScreen({ navigation, route }: ScreenProps<'FoodForm'>): ReactElement {
  const client = useParentClient();
  const showBanner = useBanner();
  const nameRef = useRef<ComponentRef<typeof TextInput>>(null);
  const servingNoteRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [initialFood] = useState(() => getInitialFood(client.store, route.params));
  const [food, setFood] = useState(initialFood);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const guard = useDiscardGuard(JSON.stringify(food) !== JSON.stringify(initialFood));
  const isNewFood = food.id !== route.params.foodId;
  const validation = validateFoodOverride(food);
  const errors = hasSubmitted && validation.status === 'invalid' ? validation.errors : {};

  function updateFood(changes: Partial<FoodOverride>): void {
    setFood((previousFood) => ({ ...previousFood, ...changes }));
  }

  const save = useAction(async (override: FoodOverride) => {
    if (!isNewFood) {
      await saveFoodOverride(client.store, food.id, override);
      showBanner({ message: `${override.name} saved` });
      guard.leaveScreen();
    } else if ((await addKitchenFood(client, { id: food.id, ...override })) === 'added') {
      showBanner({ message: `${override.name} added to your kitchen` });
      guard.leaveScreen();
    } else {
      navigation.navigate('Subscription');
    }
  }, 'This food couldn’t be saved. Please try again.');

  function submitForm(): void {
    setHasSubmitted(true);
    if (validation.status === 'valid') save.run(validation.override);
    else (validation.errors.name ? nameRef : servingNoteRef).current?.focus();
  }

  const title = isNewFood ? 'Custom food' : 'Edit food';
  const saveLabel = isNewFood ? 'Add to kitchen' : 'Save';
  return (
    <Screen
      header={<NavigationHeader title={title} onBack={() => navigation.goBack()} />}
      footer={<Button label={saveLabel} isBusy={save.isBusy} onPress={submitForm} />}
    >
      <FoodFormNotice foodId={food.id} />
      <PictureField food={food} onChange={updateFood} />
      <TextField
        ref={nameRef}
        label="Name"
        placeholder="What your child calls it"
        value={food.name}
        error={errors.name}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(name) => updateFood({ name })}
        onSubmitEditing={() => servingNoteRef.current?.focus()}
      />
      <TextField
        ref={servingNoteRef}
        label="Brand and how to serve"
        placeholder="For example: blue bag, no sauce"
        value={food.servingNote}
        error={errors.servingNote}
        counterLimit={MAX_SERVING_NOTE_LENGTH}
        enterKeyHint="done"
        onChangeText={(servingNote) => updateFood({ servingNote })}
      />
      <TagFields tags={food} onChange={updateFood} />
      {guard.sheet}
    </Screen>
  );
}

function getInitialFood(reader: Reader, { foodId, name = '' }: StackRoutes['FoodForm']): Food {
  const items = reader.getRecords(KITCHEN_ITEMS);
  return items.find((item) => item.id === foodId)?.food ?? createCustomFood(name, items.length);
}
