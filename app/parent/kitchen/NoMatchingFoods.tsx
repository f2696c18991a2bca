import type { Food } from '@child-meal-menu/contracts/food';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { DividedPlate } from '../../ui/DividedPlate';
import { EmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { searchFoods } from '../foods/foodSearch';
import type { FoodSearch } from '../foods/useFoodSearch';
import { formatCount } from '../formatCount';
import { useParentNavigation } from '../navigation/routes';
import { useIsKeyboardOpen } from '../onboarding/useIsKeyboardOpen';
import { LIBRARY_FOODS } from './libraryCategories';
import { useKitchen } from './useKitchen';

interface Explanation {
  title: string;
  message: string;
  /** The foods that match outside the searched list. */
  foods: readonly Food[];
  action: { label: string; onPress: () => void } | null;
  isInKitchen?: boolean;
}

/** Offers each way out of a search with no result: fewer filters, the library, a custom food. */
export function NoMatchingFoods({ search }: { search: FoodSearch }): ReactElement {
  const navigation = useParentNavigation();
  const { title, message, foods, action, isInKitchen } = useExplanation(search);
  const text = search.query.text.trim();
  // The plate would push the buttons under the keyboard.
  const hasPlate = !useIsKeyboardOpen();
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={hasPlate && <DividedPlate width={120} foods={foods.slice(0, 3)} />}
      title={title}
      message={message}
    >
      {action && <Button {...action} />}
      {text !== '' && !isInKitchen && (
        <Button
          label={`Create “${text}”`}
          icon={Plus}
          variant={action ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('FoodForm', { name: text })}
        />
      )}
    </EmptyState>
  );
}

function useExplanation({ query, setTags, setText }: FoodSearch): Explanation {
  const navigation = useParentNavigation();
  const kitchenMatches = searchFoods(useKitchen().foods, query);
  const libraryMatches = searchFoods(LIBRARY_FOODS, query);
  const title = 'No foods match';
  if (query.tags.length > 0) {
    const action = { label: 'Clear filters', onPress: (): void => setTags([]) };
    return { title, message: 'Try it with fewer filters.', foods: [], action };
  }
  if (kitchenMatches.length > 0) {
    return {
      title: 'It’s in your kitchen',
      message: 'Your own foods are kept there, not in the library.',
      foods: kitchenMatches,
      isInKitchen: true,
      action: { label: 'Add more foods', onPress: () => setText('') },
    };
  }
  if (libraryMatches.length > 0) {
    return {
      title,
      message: `The library has ${formatCount(libraryMatches.length, 'food')} like this.`,
      foods: libraryMatches,
      action: {
        label: 'Find it in the library',
        onPress: () => navigation.navigate('Library', { searchText: query.text.trim() }),
      },
    };
  }
  return { title, message: 'You can add it with your own photo.', foods: [], action: null };
}
