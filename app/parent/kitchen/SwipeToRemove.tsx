import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../ui/Icon';
import { RADII, useTheme } from '../../ui/theme';

interface Props {
  onRemove(): void;
  children: ReactNode;
}

/** Calls onRemove when a tile is swiped to the left by more than half of its width. */
export function SwipeToRemove({ onRemove, children }: Props): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.background }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.destructiveContainer }]}>
          <Icon icon={Trash} size={28} color="destructive" />
        </View>
      )}
      onSwipeableWillOpen={() => {
        // The grid reuses this cell for another food, and a warning may cancel the removal.
        swipeableRef.current?.reset();
        onRemove();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
