import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { BadgedPlate } from '../../ui/BadgedPlate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function JournalError({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <EmptyState
      illustration={<BadgedPlate width={144} icon={RotateCw} />}
      title="Couldn’t open your plates"
      message="They are still on this phone. Nothing was changed."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
