import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { RADII, useTheme } from '../ui/theme';

const MAX_FONT_SIZE = 22;
/** The label's width, with its icon and padding. */
const LABEL_WIDTH_EM = 10.5;

/** Lies over the picture of a food that ran out. */
export function UnavailableLabel({ pictureWidth }: { pictureWidth: number }): ReactElement {
  const { colors } = useTheme();
  const fontSize = Math.min(MAX_FONT_SIZE, pictureWidth / LABEL_WIDTH_EM);
  const spacing = { bottom: fontSize / 3, gap: fontSize / 3, paddingHorizontal: fontSize / 2 };
  return (
    <View style={[styles.label, spacing, { backgroundColor: colors.noticeContainer }]}>
      <Icon icon={PackageOpen} size={fontSize * 1.3} color="onNotice" />
      <Text
        variant="label"
        color="onNotice"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 2 }}
      >
        No more today
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
  },
});
