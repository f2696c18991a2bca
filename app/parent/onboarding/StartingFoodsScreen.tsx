import type { ReactElement } from 'react';
import { useRecords } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { CategoryChips } from '../kitchen/CategoryChips';
import { KitchenCounter } from '../kitchen/KitchenCounter';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { LibraryGrid } from '../kitchen/LibraryGrid';
import { useLibrarySearch } from '../kitchen/useLibrarySearch';
import { useParentClient } from '../ParentClientContext';
import { SETUP_STEP } from './setupStep';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** Each pick goes into the kitchen at once, so that a restart during the first run keeps it. */
export function StartingFoodsScreen(): ReactElement {
  const { store } = useParentClient();
  const hasFoods = useRecords(store, KITCHEN_ITEMS).length > 0;
  const search = useLibrarySearch('everyday');
  const isKeyboardOpen = useIsKeyboardOpen();
  const completeSetup = useAction(() =>
    store.write((transaction) => transaction.setValue(SETUP_STEP, 'complete')),
  );

  const gridHeader = (
    <>
      {!isKeyboardOpen && (
        <Text color="textSecondary">
          Tap the foods you have at home. You can change them any time.
        </Text>
      )}
      <SearchField
        label="Search the library"
        value={search.query.text}
        onChangeText={search.setText}
      />
      <CategoryChips search={search} />
    </>
  );
  const footer = !isKeyboardOpen && (
    <Button
      label={hasFoods ? 'Continue' : 'Skip for now'}
      variant={hasFoods ? 'primary' : 'secondary'}
      isBusy={completeSetup.isBusy}
      onPress={completeSetup.run}
    />
  );
  return (
    <Screen
      layout="list"
      header={<TabHeader title="Fill your kitchen" trailing={<KitchenCounter />} />}
      footer={footer}
    >
      <LibraryGrid search={search} header={gridHeader} />
    </Screen>
  );
}
