import { useRef, type ComponentProps, type ReactElement } from 'react';
import { useServices } from '../services/ServicesContext';
import { Touchable } from '../ui/Touchable';
import { isRepeatTap } from './repeatTap';

const HOLD_DELAY_MS = 300;

interface Props extends Omit<ComponentProps<typeof Touchable>, 'onPress'> {
  onPress(): void;
  /** When set, a hold calls onPress at once instead of on release, and is reported here. */
  onHoldChange?: (isHeld: boolean) => void;
}

/** A control for the child: a burst of taps on it counts as one tap. */
export function ChildTouchable({ onPress, onHoldChange, ...touchableProps }: Props): ReactElement {
  const { clock } = useServices();
  const previousTapAtRef = useRef<number | null>(null);

  function handleTap(): void {
    const tapAt = clock.now();
    const isRepeat = isRepeatTap(previousTapAtRef.current, tapAt);
    previousTapAtRef.current = tapAt;
    if (!isRepeat) {
      onPress();
    }
  }

  function handleHold(): void {
    onHoldChange?.(true);
    handleTap();
  }

  return (
    <Touchable
      {...touchableProps}
      delayLongPress={HOLD_DELAY_MS}
      onPress={handleTap}
      onLongPress={onHoldChange ? handleHold : undefined}
      onPressOut={() => onHoldChange?.(false)}
    />
  );
}
