import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { CATEGORY_FILTERS, CATEGORY_LABELS, type CategoryFilter } from './libraryCategories';

interface Props {
  value: CategoryFilter;
  onChange(category: CategoryFilter): void;
}

export function CategoryChips({ value, onChange }: Props): ReactElement {
  return (
    <ChipRow label="Categories" isScrollable>
      {CATEGORY_FILTERS.map((category) => (
        <Chip
          key={category}
          role="radio"
          label={CATEGORY_LABELS[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
