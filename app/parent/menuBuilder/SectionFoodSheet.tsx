import type { Food } from '@child-meal-menu/contracts/food';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { moveItem } from '../menus/editSections';

interface Props {
  /** null closes the sheet. */
  food: Food | null;
  foodIds: string[];
  onChange(foodIds: string[]): void;
  onClose(): void;
}

export function SectionFoodSheet({ food, foodIds, onChange, onClose }: Props): ReactElement {
  const index = foodIds.findIndex((foodId) => foodId === food?.id);
  const moves = [
    { label: 'Move to the start', icon: ArrowLeftToLine, toIndex: 0, isShown: index > 1 },
    { label: 'Move earlier', icon: ArrowLeft, toIndex: index - 1, isShown: index > 0 },
    {
      label: 'Move later',
      icon: ArrowRight,
      toIndex: index + 1,
      isShown: index < foodIds.length - 1,
    },
  ];
  const actions: SheetAction[] = [
    ...moves
      .filter((move) => move.isShown)
      .map(({ label, icon, toIndex }) => ({
        label,
        icon,
        onPress: () => onChange(moveItem(foodIds, index, toIndex)),
      })),
    {
      label: 'Remove from menu',
      icon: CircleMinus,
      isDestructive: true,
      onPress: () => onChange(foodIds.filter((foodId) => foodId !== food?.id)),
    },
  ];
  return (
    <ActionSheet
      isOpen={food !== null}
      title={food?.name ?? ''}
      actions={actions}
      onClose={onClose}
    />
  );
}
