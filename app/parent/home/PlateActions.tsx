import type { Food } from '@child-meal-menu/contracts/food';
import PackageOpen from 'lucide-react-native/icons/package-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useAction } from '../../ui/useAction';
import type { Plate } from '../journal/plate';
import { startLocalAttempt } from '../localSelection/localSelection';
import { addUnavailableFoods } from '../menus/reopenMenu';
import type { MenuSender } from '../menus/useMenuSender';
import { useParentClient } from '../ParentClientContext';
import { RanOutSheet } from './RanOutSheet';

interface Props {
  plate: Plate;
  /** The chosen foods. */
  foods: Food[];
  sender: MenuSender;
}

/** Both actions reopen the meal on the device where the child answered it. */
export function PlateActions({ plate, foods, sender }: Props): ReactElement {
  const client = useParentClient();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLocal = plate.origin === 'phone';
  const localAction = useAction((foodIds: string[]) =>
    startLocalAttempt(client, addUnavailableFoods(plate.menu, foodIds)),
  );

  function reopenMeal(unavailableFoodIds: string[]): void {
    if (isLocal) localAction.run(unavailableFoodIds);
    else sender.reopenMeal(plate.menu, unavailableFoodIds);
  }

  return (
    <>
      <ButtonRow>
        {foods.length > 0 && (
          <Button
            label="Ran out"
            icon={PackageOpen}
            variant="secondary"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <Button
          label="Choose again"
          icon={RotateCcw}
          variant="secondary"
          isCompact
          onPress={() => reopenMeal([])}
        />
      </ButtonRow>
      <RanOutSheet
        isOpen={isSheetOpen}
        menu={plate.menu}
        chosenFoods={foods}
        onConfirm={reopenMeal}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
