import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildMetrics } from '../selection/useChildMetrics';
import { Icon } from '../ui/Icon';
import { RADII, useTheme } from '../ui/theme';

/** The small cloud that shows until the server has the Choice. */
export function DeliveryIcon(): ReactElement {
  const { colors } = useTheme();
  const { gap, iconSize } = useChildMetrics();
  return (
    <View
      accessible
      role="img"
      aria-label="On its way"
      style={{ padding: gap * 0.75, borderRadius: RADII.pill, backgroundColor: colors.surface }}
    >
      <Icon icon={CloudUpload} size={iconSize * 0.75} color="textSecondary" />
    </View>
  );
}
