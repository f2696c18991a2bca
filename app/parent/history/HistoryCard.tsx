import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { getOffers } from '../journal/offers';
import { getPlateKey, type Plate } from '../journal/plate';
import { useParentNavigation } from '../navigation/routes';
import { describePlate, formatPlateTime, getMealName } from './historyText';
import { PlatePictures } from './PlatePictures';

export const HistoryCard = memo(function HistoryCard({ plate }: { plate: Plate }): ReactElement {
  const { colors } = useTheme();
  const navigation = useParentNavigation();
  const offers = getOffers(plate);
  const chosenFoods = offers.filter(({ isChosen }) => isChosen).map(({ food }) => food);
  const otherFoods = offers.filter(({ isChosen }) => !isChosen).map(({ food }) => food);
  return (
    <Card
      aria-label={describePlate(plate, chosenFoods, otherFoods)}
      onPress={() => navigation.navigate('PlateDetail', getPlateKey(plate))}
    >
      <View style={styles.header}>
        <Text variant="rowTitle" style={styles.title}>
          {getMealName(plate)}
        </Text>
        <View style={styles.time}>
          <Text variant="caption" color="textSecondary">
            {formatPlateTime(plate)}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      </View>
      <PlatePictures plate={plate} chosenFoods={chosenFoods} otherFoods={otherFoods} />
      {plate.note !== '' && (
        <View style={[styles.note, { backgroundColor: colors.background }]}>
          <Icon icon={Pencil} size={16} />
          <Text numberOfLines={3} style={styles.noteText}>
            {plate.note}
          </Text>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // With large text, the time wraps before a word of the title breaks.
  title: { flex: 1, minWidth: '58%' },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.xs },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: 12,
  },
  noteText: { fontSize: 15, lineHeight: 20 },
});
