import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function MenusScreen(): ReactElement {
  return <Screen header={<TabHeader title="Menus" />}>{null}</Screen>;
}
