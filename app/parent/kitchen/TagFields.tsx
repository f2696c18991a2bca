import type { FoodTags } from '@child-meal-menu/contracts/tags';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { getGroupTags, TAG_GROUPS } from '../foods/tagGroups';
import { TagOptions } from '../foods/TagOptions';
import { toggleFoodTag } from './foodOverride';

interface Props {
  tags: FoodTags;
  onChange(tags: FoodTags): void;
}

export function TagFields({ tags, onChange }: Props): ReactElement {
  return (
    <>
      <View>
        <SectionHeading title="Tags" />
        <Text color="textSecondary">Optional. Filters and Insights use them.</Text>
      </View>
      {TAG_GROUPS.map((group) => (
        <Fragment key={group.id}>
          <SectionHeading title={group.label} isSubtle />
          <TagOptions
            group={group}
            selectedTags={getGroupTags(tags, group.id)}
            onToggle={(tag) => onChange(toggleFoodTag(tags, group.id, tag))}
          />
        </Fragment>
      ))}
    </>
  );
}
