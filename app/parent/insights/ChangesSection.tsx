import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMediumDate } from '../../time/format';
import { Card } from '../../ui/Card';
import { FoodPicture } from '../../ui/FoodPicture';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import {
  LOOKBACK_DAY_COUNT,
  RECENT_OFFER_COUNT,
  type FoodChange,
  type FoodChanges,
} from './foodChanges';

export function ChangesSection({ changes }: { changes: FoodChanges }): ReactElement {
  return (
    <>
      <ChangeList
        title="Newly chosen"
        definition={`Offered but not chosen in the ${LOOKBACK_DAY_COUNT} days before this range, then chosen in it.`}
        dateLabel="Chosen on"
        changes={changes.newlyChosen}
      />
      <ChangeList
        title="Not chosen lately"
        definition={`Chosen earlier, but not in its last ${RECENT_OFFER_COUNT} offers.`}
        dateLabel="Last chosen on"
        changes={changes.notChosenLately}
      />
    </>
  );
}

interface ChangeListProps {
  title: string;
  definition: string;
  dateLabel: string;
  changes: FoodChange[];
}

function ChangeList({ title, definition, dateLabel, changes }: ChangeListProps): ReactElement {
  return (
    <>
      <View>
        <SectionHeading title={title} />
        <Text variant="caption" color="textSecondary">
          {definition}
        </Text>
      </View>
      <Card isList>
        {changes.map(({ food, date }) => (
          <ListRow
            key={food.id}
            leading={<FoodPicture food={food} size={48} />}
            title={food.name}
            subtitle={`${dateLabel} ${formatMediumDate(date)}`}
          />
        ))}
        {changes.length === 0 && (
          <Text color="textSecondary" style={styles.emptyText}>
            None in this range
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: SPACING.sm },
});
