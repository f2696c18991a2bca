import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The sheet stays open until the caller clears isOpen, so a failed action can be retried. */
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  children,
  ...sheetProps
}: Props): ReactElement {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
