import { getOfferedFoods } from '@child-meal-menu/contracts/menu';
import Hand from 'lucide-react-native/icons/hand';
import History from 'lucide-react-native/icons/history';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { describeMissingChoice } from '../history/historyText';
import { HOME_ENTRIES } from '../journal/journalTables';
import { getAvailableChosenFoods, isEmptyPlate } from '../journal/offers';
import type { Plate } from '../journal/plate';
import type { MenuSender } from '../menus/useMenuSender';
import { useParentClient } from '../ParentClientContext';
import { describeMealTime } from './homeText';
import { MealCard } from './MealCard';
import { PlateActions } from './PlateActions';
import { PrepareList } from './PrepareList';

interface Props {
  plate: Plate;
  kind: 'latest' | 'unprepared' | 'late';
  sender: MenuSender;
}

export function PlateCard({ plate, kind, sender }: Props): ReactElement {
  const { store, services } = useParentClient();
  const { menu, choice } = plate;
  const foods = getAvailableChosenFoods(plate);
  const canReopen = kind !== 'late' && getOfferedFoods(menu).length > 0;
  const dismissAction = useAction(() =>
    store.write((transaction) => transaction.deleteRecord(HOME_ENTRIES, plate.id)),
  );

  return (
    <MealCard
      title={menu.title}
      detail={describeMealTime(menu, choice.submittedAt, services.clock.now())}
      step={kind === 'latest' ? 'Done' : undefined}
    >
      {kind === 'late' && (
        <Notice icon={History} message="Chosen from the earlier menu" isAnnounced />
      )}
      {foods.length > 0 ? (
        <PrepareList plate={plate} foods={foods} isHiddenOncePrepared={kind === 'unprepared'} />
      ) : (
        <ListRow
          icon={isEmptyPlate(plate) ? Hand : PackageOpen}
          title={describeMissingChoice(plate)}
          subtitle={canReopen ? 'You can offer the menu again.' : undefined}
        />
      )}
      {kind === 'late' && (
        <Button label="Dismiss" variant="secondary" isCompact onPress={dismissAction.run} />
      )}
      {canReopen && <PlateActions plate={plate} foods={foods} sender={sender} />}
    </MealCard>
  );
}
