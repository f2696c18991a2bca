import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function KitchenScreen(): ReactElement {
  return <Screen header={<TabHeader title="Kitchen" />}>{null}</Screen>;
}
