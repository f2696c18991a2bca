import { MEAL_SLOTS } from '@child-meal-menu/contracts/menu';
import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { TabHeader } from '../../ui/TabHeader';
import { SPACING } from '../../ui/theme';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { SLOT_LABELS } from '../menus/slotLabels';
import type { PlateFilter } from './plateFilter';

interface Props {
  filter: PlateFilter;
  onChange(filter: PlateFilter): void;
}

export function HistoryHeader({ filter, onChange }: Props): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(filter.text !== '');
  const isFocused = useIsFocused();
  useHardwareBack(isFocused && isSearchOpen ? closeSearch : null);

  function closeSearch(): void {
    setIsSearchOpen(false);
    onChange({ ...filter, text: '' });
  }

  return (
    <>
      {isSearchOpen ? (
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              label="Food or note"
              value={filter.text}
              onChangeText={(text) => onChange({ ...filter, text })}
              autoFocus
            />
          </View>
          <Button label="Cancel" variant="text" isCompact onPress={closeSearch} />
        </View>
      ) : (
        <TabHeader
          title="History"
          trailing={
            <IconButton icon={Search} label="Search plates" onPress={() => setIsSearchOpen(true)} />
          }
        />
      )}
      <ChipRow label="Meal" isScrollable>
        {[null, ...MEAL_SLOTS].map((slot) => (
          <Chip
            key={slot ?? 'all'}
            role="radio"
            label={slot ? SLOT_LABELS[slot] : 'All meals'}
            isSelected={slot === filter.slot}
            onPress={() => onChange({ ...filter, slot })}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // The field is 5 dp taller than the title row, which would move the list.
  searchField: { flex: 1, marginVertical: -2.5 },
});
