import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  /** The accessible name. */
  label: string;
  /** Called for Android's Back. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Shows children above the whole window. On iOS a Modal is a presented view controller, which
 * blocks a second Modal, a picker or a share sheet until it has been dismissed. FullWindowOverlay
 * presents nothing, so any of those can open in the same press that closes this overlay.
 */
export function Overlay({ label, onRequestClose, children }: Props): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
