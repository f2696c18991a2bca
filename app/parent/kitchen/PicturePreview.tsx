import type { Food, FoodImage } from '@child-meal-menu/contracts/food';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FoodPicture } from '../../ui/FoodPicture';
import { Icon } from '../../ui/Icon';
import { RADII, useTheme } from '../../ui/theme';
import { useContentWidth } from '../../ui/useContentWidth';

const CONTENT_WIDTH_RATIO = 0.4;

const IMAGE_LABELS: Record<FoodImage['type'], string> = {
  photo: 'Picture: your photo',
  library: 'Picture: from the library',
  initials: 'Picture: initials',
};

export function PicturePreview({ food, isBusy }: { food: Food; isBusy: boolean }): ReactElement {
  const { colors, tileColors } = useTheme();
  const size = Math.round(useContentWidth() * CONTENT_WIDTH_RATIO);

  function renderContent(): ReactElement {
    if (isBusy) return <ActivityIndicator aria-hidden color={colors.accent} />;
    if (food.image.type === 'initials' && food.name.trim() === '') {
      return <Icon icon={Utensils} size={48} color="textSecondary" strokeWidth={1.6} />;
    }
    return <FoodPicture food={food} size={size} />;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={IMAGE_LABELS[food.image.type]}
      aria-busy={isBusy}
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tileColors[food.tileColor] },
      ]}
    >
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
