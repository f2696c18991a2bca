import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { PairingView } from '../pairing/PairingView';
import { useParentClient } from '../ParentClientContext';
import { getTablet } from '../settings/family';
import { SETUP_STEP } from './setupStep';

export function SetupPairingScreen(): ReactElement {
  const { store } = useParentClient();
  const isPaired = getTablet(useReader(store)) !== null;
  const completeStep = useAction(() =>
    store.write((transaction) => transaction.setValue(SETUP_STEP, 'startingFoods')),
  );
  return (
    <Screen
      header={<NavigationHeader title="Pair the tablet" />}
      footer={
        <Button
          label={isPaired ? 'Continue' : 'Pair later'}
          variant={isPaired ? 'primary' : 'secondary'}
          onPress={completeStep.run}
        />
      }
    >
      <PairingView />
    </Screen>
  );
}
