import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useChildMetrics } from '../selection/useChildMetrics';
import type { Installation } from '../session/installation';
import { isPairingLocked, PAIR_ATTEMPTS } from '../session/pairLockout';
import { cancelJoining } from '../session/pairTablet';
import { useValue } from '../storage/hooks';
import { useRenderAt } from '../time/useRenderAt';
import { BadgedPlate } from '../ui/BadgedPlate';
import { IconButton } from '../ui/IconButton';
import { useHardwareBack } from '../ui/useHardwareBack';
import { CodeEntryView } from './CodeEntryView';
import { PictureMessage } from './PictureMessage';

interface Props {
  installation: Installation;
  /** true once this device has been paired. It then has no way back to Welcome. */
  isRoleFixed: boolean;
}

export function JoinScreen({ installation, isRoleFixed }: Props): ReactElement {
  const { clock, logger } = installation.services;
  const { margin } = useChildMetrics();
  const insets = useSafeAreaInsets();
  const attempts = useValue(installation.store, PAIR_ATTEMPTS);
  const isLocked = isPairingLocked(attempts, clock.now());
  useRenderAt(isLocked ? attempts.lockedUntil : null);

  function returnToWelcome(): void {
    cancelJoining(installation).catch((error: unknown) =>
      logger.logError('cancelJoining failed', error),
    );
  }
  useHardwareBack(isRoleFixed ? null : returnToWelcome);

  return (
    <View style={styles.screen}>
      {isLocked ? (
        <PictureMessage
          renderPicture={(width) => <BadgedPlate width={width} icon={Pause} />}
          title="Time for a short break"
          message="Ask your grown-up for a new code in a few minutes."
        />
      ) : (
        <CodeEntryView installation={installation} />
      )}
      {!isRoleFixed && (
        <View style={[styles.back, { top: insets.top + margin, left: insets.left + margin }]}>
          <IconButton icon={ChevronLeft} label="Back" onPress={returnToWelcome} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  back: { position: 'absolute' },
});
