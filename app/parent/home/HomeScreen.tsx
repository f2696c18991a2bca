import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function HomeScreen(): ReactElement {
  return <Screen header={<TabHeader title="Home" />}>{null}</Screen>;
}
