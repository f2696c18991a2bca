import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated from 'react-native-reanimated';
import { Icon } from '../../ui/Icon';
import { RADII, SPACING, useTheme } from '../../ui/theme';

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
      renderRightActions={(progress) => (
        <Animated.View
          style={[
            styles.action,
            { backgroundColor: colors.destructiveContainer, opacity: progress },
          ]}
        >
          <Icon icon={Trash} size={28} color="destructive" />
        </Animated.View>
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
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.lg,
    borderRadius: RADII.card,
  },
});
