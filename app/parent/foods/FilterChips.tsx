import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Sheet } from '../../ui/Sheet';
import { formatCount } from '../formatCount';
import { TAG_GROUPS, toggleTag, type TagGroup } from './tagGroups';
import { TAG_LABELS } from './tagLabels';
import { TagOptions } from './TagOptions';
import type { FoodSearch } from './useFoodSearch';

export function FilterChips({ search }: { search: FoodSearch }): ReactElement {
  return (
    <ChipRow label="Filters" isScrollable>
      {TAG_GROUPS.map((group) => (
        <GroupFilter key={group.id} group={group} search={search} />
      ))}
    </ChipRow>
  );
}

function GroupFilter({ group, search }: { group: TagGroup; search: FoodSearch }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { tags } = search.query;
  const labels = group.tags.filter((tag) => tags.includes(tag)).map((tag) => TAG_LABELS[tag]);
  const [firstLabel = group.label, ...otherLabels] = labels;
  const isActive = labels.length > 0;

  const footer = (
    <ButtonRow>
      <Button
        label="Clear"
        variant="secondary"
        isDisabled={!isActive}
        onPress={() => search.setTags(tags.filter((tag) => !group.tags.includes(tag)))}
      />
      <Button
        label={`Show ${formatCount(search.results.length, 'food')}`}
        onPress={() => setIsOpen(false)}
      />
    </ButtonRow>
  );
  return (
    <>
      <Chip
        label={otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel}
        aria-label={isActive ? `${group.label}: ${labels.join(', ')}` : group.label}
        trailingIcon={ChevronDown}
        isSelected={isActive}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet isOpen={isOpen} title={group.label} footer={footer} onClose={() => setIsOpen(false)}>
        <TagOptions
          group={group}
          selectedTags={tags}
          onToggle={(tag) => search.setTags(toggleTag(tags, tag))}
        />
      </Sheet>
    </>
  );
}
