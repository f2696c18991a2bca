import { getLibraryFood } from '@child-meal-menu/catalog/library';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { BadgedPlate } from '../../ui/BadgedPlate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAction } from '../../ui/useAction';
import { countPlates } from '../journal/journalTables';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { ENTITLEMENT } from './access';

const PLATE_FOODS = ['cheese-pizza', 'strawberries', 'crackers'].map(getLibraryFood);
const FEATURE_SUBJECTS = {
  history: 'History comes',
  insights: 'Insights come',
  snapshot: 'Snapshots come',
};

function describeStoredPlates(plateCount: number): string {
  if (plateCount === 0) return 'Every plate is kept safe on this phone, with or without one.';
  if (plateCount === 1) return 'Your plate is safe on this phone. Nothing is deleted.';
  return `Your ${plateCount} plates are safe on this phone. Nothing is deleted.`;
}

/** Shown inside a Screen, in place of a feature that needs a subscription. */
export function LockedState({ feature }: { feature: keyof typeof FEATURE_SUBJECTS }): ReactElement {
  const client = useParentClient();
  const navigation = useParentNavigation();
  const reader = useReader(client.store);
  const check = useAction(client.checkBilling, 'Couldn’t reach the store. Try again later.');
  const { status } = reader.getValue(ENTITLEMENT);
  const illustration = <BadgedPlate width={184} foods={PLATE_FOODS} icon={LockKeyhole} />;

  if (status === 'trial' || status === 'active') {
    return (
      <EmptyState
        illustration={illustration}
        title="Couldn’t check your subscription"
        message="Your plates are safe on this phone. Connect to the internet to see them again."
      >
        <Button label="Check again" isBusy={check.isBusy} onPress={check.run} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={illustration}
      title={`${FEATURE_SUBJECTS[feature]} with a subscription`}
      message={describeStoredPlates(countPlates(reader))}
    >
      <Button label="See plans" onPress={() => navigation.navigate('Subscription')} />
    </EmptyState>
  );
}
