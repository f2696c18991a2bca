import { MAX_PICK_LIMIT } from '@child-meal-menu/contracts/menu';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { findSectionNameError } from '../menus/menuDraft';
import { SectionFoods } from './SectionFoods';
import { SectionSheet, type SectionProps } from './SectionSheet';

interface Props extends SectionProps {
  onAddFoods(): void;
}

export function SectionCard({ onAddFoods, ...sectionProps }: Props): ReactElement {
  const { section, onChange } = sectionProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const nameError = findSectionNameError(section.name);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Edit section ${section.name}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.name}
        >
          <Text variant="heading">{section.name}</Text>
          <Icon icon={Pencil} size={15} color="textSecondary" />
        </Touchable>
        <View style={styles.pickLimit}>
          <Text aria-hidden variant="caption" color="textSecondary">
            Can choose
          </Text>
          <Stepper
            label={`choices in ${section.name}`}
            value={section.pickLimit}
            minValue={1}
            maxValue={MAX_PICK_LIMIT}
            onChange={(pickLimit) => onChange({ pickLimit })}
          />
        </View>
      </View>
      {nameError !== undefined && !isSheetOpen && (
        <Text variant="tileLabel" color="destructive">
          {nameError}
        </Text>
      )}
      <SectionFoods
        section={section}
        onChange={(foodIds) => onChange({ foodIds })}
        onAddFoods={onAddFoods}
      />
      <SectionSheet {...sectionProps} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pickLimit: {
    marginLeft: 'auto',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
