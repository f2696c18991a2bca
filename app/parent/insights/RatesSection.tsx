import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ColorSwatch } from '../foods/ColorSwatch';
import { TAG_GROUPS, type Tag, type TagGroup } from '../foods/tagGroups';
import { TAG_LABELS } from '../foods/tagLabels';
import { ChartPlaceholder } from './ChartPlaceholder';
import { FoodCountsSheet } from './FoodCountsSheet';
import { formatMenuCounts } from './insightsText';
import { RateBar } from './RateBar';
import { MIN_RATE_PLATE_COUNT, type TagRates } from './tagRates';

export function RatesSection({ rates }: { rates: TagRates }): ReactElement {
  const [groupId, setGroupId] = useState<TagGroup['id']>('textures');
  const [openTag, setOpenTag] = useState<Tag | null>(null);
  const groupRates = rates[groupId];
  const openRate = groupRates.find((rate) => rate.tag === openTag);
  return (
    <>
      <ChipRow label="Rates by">
        {TAG_GROUPS.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            isStretched
            isSelected={id === groupId}
            onPress={() => setGroupId(id)}
          />
        ))}
      </ChipRow>
      {groupRates.length === 0 ? (
        <ChartPlaceholder
          icon={ChartBar}
          title="Too few menus for a rate"
          message={`A bar appears once ${MIN_RATE_PLATE_COUNT} menus in this range have offered that kind of food.`}
        />
      ) : (
        <Card isList>
          {groupRates.map((rate) => (
            <RateBar
              key={rate.tag}
              label={TAG_LABELS[rate.tag]}
              leading={<ColorSwatch tag={rate.tag} />}
              rate={rate}
              onPress={() => setOpenTag(rate.tag)}
            />
          ))}
          <Text variant="caption" color="textSecondary" style={styles.definition}>
            Menus where such a food was chosen, out of menus that offered one. Tap a bar to see its
            foods.
          </Text>
        </Card>
      )}
      <FoodCountsSheet
        isOpen={openRate !== undefined}
        title={openRate ? TAG_LABELS[openRate.tag] : ''}
        message={
          openRate ? `Chosen on ${formatMenuCounts(openRate)} that offered any of these foods.` : ''
        }
        foods={openRate?.foods ?? []}
        onClose={() => setOpenTag(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  definition: { paddingVertical: SPACING.sm },
});
