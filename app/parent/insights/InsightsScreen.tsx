import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function InsightsScreen(): ReactElement {
  return <Screen header={<TabHeader title="Insights" />}>{null}</Screen>;
}
