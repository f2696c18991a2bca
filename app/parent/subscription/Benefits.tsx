import { getLibraryFood } from '@child-meal-menu/catalog/library';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import FileText from 'lucide-react-native/icons/file-text';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FoodPicture } from '../../ui/FoodPicture';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

/** In a shorter window, the pictures would push the plans out of view. */
const MIN_HEIGHT_FOR_PICTURES = 740;
const PICTURES = [
  { food: getLibraryFood('pancakes'), size: 76, rotate: '-9deg', zIndex: 0 },
  { food: getLibraryFood('strawberries'), size: 88, rotate: '0deg', zIndex: 1 },
  { food: getLibraryFood('mac-and-cheese'), size: 76, rotate: '9deg', zIndex: 0 },
];
const BENEFITS = [
  { icon: Refrigerator, label: 'As many kitchen foods as you like' },
  { icon: CalendarDays, label: 'Every plate, offered and chosen' },
  { icon: ChartBar, label: 'Texture and flavor patterns' },
  { icon: FileText, label: 'Snapshots for appointments' },
];

export function Benefits({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  const hasPictures = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURES;
  return (
    <View style={styles.container}>
      {hasPictures && (
        <View style={styles.pictures}>
          {PICTURES.map(({ food, size, rotate, zIndex }) => (
            <View
              key={food.id}
              style={[
                styles.frame,
                { backgroundColor: colors.surface, zIndex, transform: [{ rotate }] },
              ]}
            >
              <FoodPicture food={food} size={size} radius={RADII.card} />
            </View>
          ))}
        </View>
      )}
      <Text role="heading" variant={hasPictures ? 'title' : 'heading'} align="center">
        {title}
      </Text>
      <View style={styles.list}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.benefit}>
            <IconTile icon={icon} size={hasPictures ? 30 : 24} />
            <Text variant={hasPictures ? 'body' : 'tileLabel'}>{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
  pictures: { flexDirection: 'row', alignItems: 'center' },
  frame: {
    marginHorizontal: -SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.card + SPACING.xs,
  },
  list: { maxWidth: '100%', gap: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
