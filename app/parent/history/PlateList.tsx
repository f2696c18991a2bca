import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../ui/LoadingState';
import { SectionHeading } from '../../ui/SectionHeading';
import { SPACING } from '../../ui/theme';
import type { Plate } from '../journal/plate';
import { useToday } from '../journal/useToday';
import { HistoryCard } from './HistoryCard';
import { formatDayHeading } from './historyText';
import type { PlateMatches } from './plateSearch';

/** A Plate, or the meal date that heads the plates after it. */
type ListItem = Plate | string;

interface Props {
  matches: PlateMatches;
  onEndReached(): void;
}

export function PlateList({ matches, onEndReached }: Props): ReactElement {
  const { filter, plates, hasUnreadMonths } = matches;
  const today = useToday();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => insertMealDates(plates), [plates]);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {typeof item === 'string' ? (
            <SectionHeading isSubtle title={formatDayHeading(item, today)} />
          ) : (
            <HistoryCard plate={item} />
          )}
        </View>
      )}
      ListFooterComponent={
        hasUnreadMonths ? <LoadingState message="Loading earlier plates…" /> : null
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a new Plate would be inserted above the top of the screen, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function insertMealDates(plates: Plate[]): ListItem[] {
  return plates.flatMap((plate, index) => {
    const { mealDate } = plate.menu;
    return mealDate === plates[index - 1]?.menu.mealDate ? [plate] : [mealDate, plate];
  });
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  cell: { paddingHorizontal: SPACING.screen, paddingBottom: 10 },
});
