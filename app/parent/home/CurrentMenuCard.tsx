import { getMenuFoods, getOfferedFoods, type Menu } from '@child-meal-menu/contracts/menu';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Notice } from '../../ui/Notice';
import { getOmittedFoodNames } from '../menus/omittedFoods';
import type { MenuSender } from '../menus/useMenuSender';
import { useParentClient } from '../ParentClientContext';
import { CurrentMenuActions } from './CurrentMenuActions';
import { FoodStrip } from '../menus/FoodStrip';
import { describeMealTime } from './homeText';
import type { HomeStatus } from './homeView';
import { MealCard } from './MealCard';
import { NoTabletNotice } from './NoTabletNotice';
import type { StatusStep } from './StatusSteps';

interface Props {
  menu: Menu;
  status: HomeStatus;
  sender: MenuSender;
}

export function CurrentMenuCard({ menu, status, sender }: Props): ReactElement {
  const { store, services } = useParentClient();
  const omittedNames = getOmittedFoodNames(useReader(store), menu);
  const unavailableNames = getMenuFoods(menu)
    .filter((food) => menu.unavailableFoodIds.includes(food.id))
    .map((food) => food.name);
  return (
    <MealCard
      title={menu.title}
      detail={describeMealTime(menu, menu.sentAt, services.clock.now())}
      step={getStep(status)}
    >
      <FoodStrip foods={getOfferedFoods(menu)} />
      {omittedNames.length > 0 && (
        <Notice
          tone="neutral"
          icon={PackageOpen}
          message={`Left off, out for now: ${omittedNames.join(', ')}`}
        />
      )}
      {unavailableNames.length > 0 && (
        <Notice
          tone="neutral"
          icon={PackageOpen}
          message={`No more today: ${unavailableNames.join(', ')}`}
        />
      )}
      {status === 'offline' && <Notice icon={CloudOff} message="Will send when online" />}
      {status === 'stale' && (
        <Notice
          icon={Clock}
          message="This menu waited more than 2 hours for a connection. It goes only if you still want it."
        />
      )}
      {status === 'noTablet' && <NoTabletNotice message="The menu arrives once you pair." />}
      <CurrentMenuActions menu={menu} status={status} sender={sender} />
    </MealCard>
  );
}

/** Sent means that the server has the menu. */
function getStep(status: HomeStatus): StatusStep {
  if (status === 'opened') return 'Choosing';
  return status === 'sent' || status === 'noTablet' ? 'Sent' : 'Draft';
}
