import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRecords } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DividedPlate } from '../../ui/DividedPlate';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { useFamily } from '../settings/useFamily';

/** Relative to the window's height, so that a small phone still shows what is below the card. */
const PLATE_WIDTH_RATIO = 0.2;

export function IdleCard(): ReactElement {
  const navigation = useParentNavigation();
  const { height } = useWindowDimensions();
  const { childNickname } = useFamily();
  const foods = useRecords(useParentClient().store, KITCHEN_ITEMS).map((item) => item.food);
  const hasFoods = foods.length > 0;
  return (
    <Card>
      <View style={styles.introduction}>
        <DividedPlate width={height * PLATE_WIDTH_RATIO} foods={foods} />
        <Text color="textSecondary" align="center">
          {hasFoods
            ? `Put a few foods on a menu, and ${childNickname} chooses from their pictures.`
            : `Start with a few foods that ${childNickname} knows. Menus are made from your kitchen.`}
        </Text>
      </View>
      {hasFoods ? (
        <Button
          label="New menu"
          icon={Plus}
          onPress={() => navigation.navigate('MenuBuilder', {})}
        />
      ) : (
        <Button
          label="Add your first foods"
          icon={Plus}
          onPress={() => navigation.navigate('Library')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.screen, padding: SPACING.sm },
});
