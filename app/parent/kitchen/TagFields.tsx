import type { FoodTags } from '@child-meal-menu/contracts/tags';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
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
          <View style={styles.groupHeading}>
            <SectionHeading
              title={group.label}
              isSubtle
              trailing={
                <Text variant="caption" color="textSecondary">
                  {Array.isArray(tags[group.id]) ? 'Any that fit' : 'One only'}
                </Text>
              }
            />
          </View>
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

const styles = StyleSheet.create({
  groupHeading: { paddingTop: SPACING.sm },
});
