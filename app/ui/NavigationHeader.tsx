import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE, Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from './theme';

interface Props {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
}

export function NavigationHeader({ title, onBack, onClose, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  side: { minWidth: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
