import { getLibraryFood } from '@child-meal-menu/catalog/library';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { CheckMark } from '../../ui/CheckMark';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { FoodPicture } from '../../ui/FoodPicture';
import { ListRow } from '../../ui/ListRow';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { ColorSwatch } from './ColorSwatch';
import type { Tag, TagGroup } from './tagGroups';
import { TAG_DEFINITIONS, TAG_LABELS } from './tagLabels';

/** The library foods that TAG_DEFINITIONS name. */
const EXAMPLE_FOOD_IDS: Partial<Record<Tag, string>> = {
  crunchy: 'whole-carrot',
  crispy: 'chicken-nuggets',
  soft: 'banana',
  smooth: 'yogurt-cup',
  chewy: 'bagel',
  mixed: 'cereal-with-milk',
  hot: 'tomato-soup',
  warm: 'toast',
  room: 'crackers',
  cold: 'milk',
};

interface Props {
  group: TagGroup;
  selectedTags: readonly Tag[];
  onToggle(tag: Tag): void;
}

/** The tags of one group as checkboxes: rows if the tags have definitions, and chips if not. */
export function TagOptions({ group, selectedTags, onToggle }: Props): ReactElement {
  if (group.tags.some((tag) => tag in TAG_DEFINITIONS)) {
    return (
      <Card isList>
        {group.tags.map((tag) => (
          <ListRow
            key={tag}
            role="checkbox"
            aria-checked={selectedTags.includes(tag)}
            title={TAG_LABELS[tag]}
            subtitle={TAG_DEFINITIONS[tag]}
            leading={<ExamplePicture tag={tag} />}
            trailing={<CheckMark isChecked={selectedTags.includes(tag)} size={26} />}
            onPress={() => onToggle(tag)}
          />
        ))}
      </Card>
    );
  }
  return (
    <ChipRow label={group.label}>
      {group.tags.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={TAG_LABELS[tag]}
          leading={<ColorSwatch tag={tag} />}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onToggle(tag)}
        />
      ))}
    </ChipRow>
  );
}

function ExamplePicture({ tag }: { tag: Tag }): ReactElement | null {
  const isLargeText = useIsLargeText();
  const foodId = EXAMPLE_FOOD_IDS[tag];
  return foodId && !isLargeText ? <FoodPicture food={getLibraryFood(foodId)} size={48} /> : null;
}
