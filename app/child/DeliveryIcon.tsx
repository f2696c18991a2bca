import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildMetrics } from '../selection/useChildMetrics';
import { FadeIn } from '../ui/FadeIn';
import { Icon } from '../ui/Icon';
import { RADII, useTheme } from '../ui/theme';

/** Online, delivery ends sooner, and then the icon does not flash. */
const APPEAR_DELAY_MS = 600;

/** The small cloud that shows until the server has the Choice. */
export function DeliveryIcon(): ReactElement {
  const { colors } = useTheme();
  const { gap, iconSize } = useChildMetrics();
  return (
    <FadeIn delayMs={APPEAR_DELAY_MS}>
      <View
        accessible
        role="img"
        aria-label="On its way"
        style={{ padding: gap * 0.75, borderRadius: RADII.pill, backgroundColor: colors.surface }}
      >
        <Icon icon={CloudUpload} size={iconSize * 0.75} color="textSecondary" />
      </View>
    </FadeIn>
  );
}
