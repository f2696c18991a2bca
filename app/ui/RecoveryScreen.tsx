import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { BadgedPlate } from './BadgedPlate';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown to the parent or the child after a failed load or a render error. */
export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Screen>
      <EmptyState
        illustration={<BadgedPlate width={Math.min(width, height) / 2} icon={UserRound} />}
        title="This didn’t open"
        message="Everything you saved is still here."
      >
        <Button label="Try again" icon={RotateCcw} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
