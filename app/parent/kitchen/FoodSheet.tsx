import Lock from 'lucide-react-native/icons/lock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { FoodPicture } from '../../ui/FoodPicture';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { getFoodTags } from '../foods/tagGroups';
import { TAG_LABELS } from '../foods/tagLabels';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { FREE_KITCHEN_LIMIT } from '../subscription/access';
import type { KitchenItem } from './kitchenItems';
import { setOutOfStock } from './updateKitchenFood';

interface Props {
  /** The sheet is open while this is defined. */
  item: KitchenItem | undefined;
  isLocked: boolean;
  onRemove(foodId: string): void;
  onClose(): void;
}

export function FoodSheet({ item, ...props }: Props): ReactElement {
  return (
    <Sheet isOpen={item !== undefined} title={item?.food.name ?? 'Food'} onClose={props.onClose}>
      {item && <FoodSummary item={item} />}
      {item && <FoodActions item={item} {...props} />}
    </Sheet>
  );
}

function FoodSummary({ item: { food, isOutOfStock } }: { item: KitchenItem }): ReactElement {
  const tagLabels = getFoodTags(food).map((tag) => TAG_LABELS[tag]);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <FoodPicture food={food} size={96} isMuted={isOutOfStock} />
      <View style={styles.description}>
        {food.servingNote !== '' && <Text variant="label">{food.servingNote}</Text>}
        <Text variant="tileLabel" color="textSecondary">
          {tagLabels.length > 0 ? tagLabels.join(', ') : 'No tags yet'}
        </Text>
      </View>
    </View>
  );
}

function FoodActions({
  item,
  isLocked,
  onRemove,
  onClose,
}: Props & { item: KitchenItem }): ReactElement {
  const { store } = useParentClient();
  const navigation = useParentNavigation();
  const updateStock = useAction((isOn: boolean) => setOutOfStock(store, item.id, isOn));

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Card isList>
      {isLocked && (
        <ListRow
          icon={Lock}
          title="See plans"
          subtitle={`Only your first ${FREE_KITCHEN_LIMIT} foods can go on new menus`}
          onPress={() => closeAndRun(() => navigation.navigate('Subscription'))}
        />
      )}
      <SwitchRow
        icon={PackageOpen}
        title="Out for now"
        subtitle="Leaves it off your menus"
        isOn={item.isOutOfStock}
        onChange={updateStock.run}
      />
      <ListRow
        icon={Pencil}
        title="Edit food"
        subtitle="Photo, name, how to serve and tags"
        onPress={() => closeAndRun(() => navigation.navigate('FoodForm', { foodId: item.id }))}
      />
      <ListRow
        icon={Trash}
        title="Remove from kitchen"
        isDestructive
        trailing={null}
        onPress={() => closeAndRun(() => onRemove(item.id))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flexShrink: 1, gap: SPACING.xs },
});
