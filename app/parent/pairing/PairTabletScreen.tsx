import type { ReactElement } from 'react';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../navigation/routes';
import { PairingView } from './PairingView';

export function PairTabletScreen({ navigation }: ScreenProps<'PairTablet'>): ReactElement {
  return (
    <Screen header={<NavigationHeader title="Pair the tablet" onBack={navigation.goBack} />}>
      <PairingView />
    </Screen>
  );
}
