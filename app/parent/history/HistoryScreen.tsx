import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function HistoryScreen(): ReactElement {
  return <Screen header={<TabHeader title="History" />}>{null}</Screen>;
}
