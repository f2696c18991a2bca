import { LIBRARY_IMAGES } from '@child-meal-menu/catalog/images';
import type { Food, FoodImage } from '@child-meal-menu/contracts/food';
import { memo, useContext, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { FoodInitials } from './FoodInitials';
import { GrayscaleImage } from './GrayscaleImage';
import { ImageUriContext } from './ImageUriContext';
import { RADII, useTheme } from './theme';

export type PicturedFood = Pick<Food, 'name' | 'image' | 'tileColor'>;

interface Props {
  food: PicturedFood;
  /** The width. Without it, the picture is a square as wide as its parent. */
  size?: number;
  /** Defaults to size. */
  height?: number;
  /** Defaults to a radius that suits the size. */
  radius?: number;
  /** plain leaves the tile color out from behind a library picture. */
  shape?: 'tile' | 'circle' | 'plain';
  /** Gray and faint, for a food that was not chosen or is unavailable. */
  isMuted?: boolean;
}

/** A decoration: the enclosing control or a text beside it names the food. */
export const FoodPicture = memo(function FoodPicture({
  food,
  size,
  height = size,
  radius = Math.min(RADII.card, (height ?? Infinity) / 4),
  shape = 'tile',
  isMuted = false,
}: Props): ReactElement {
  const { colors, tileColors } = useTheme();
  const source = useImageSource(food.image);
  const isArtwork = source !== null && food.image.type === 'library';
  const resizeMode = isArtwork ? 'contain' : 'cover';
  const hasTile = shape !== 'plain' || !isArtwork;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size === undefined ? styles.square : { width: size, height },
        { borderRadius: shape === 'circle' ? RADII.pill : radius },
        hasTile && { backgroundColor: isMuted ? colors.border : tileColors[food.tileColor] },
        isMuted && styles.muted,
      ]}
    >
      <View style={isArtwork && hasTile ? styles.inset : styles.fill}>
        {source === null && <FoodInitials name={food.name} />}
        {source !== null && isMuted && <GrayscaleImage source={source} resizeMode={resizeMode} />}
        {source !== null && !isMuted && (
          <Image
            source={source}
            resizeMode={resizeMode}
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={styles.fill}
          />
        )}
      </View>
    </View>
  );
});

function useImageSource(image: FoodImage): number | { uri: string } | null {
  const getImageUri = useContext(ImageUriContext);
  if (image.type === 'initials') {
    return null;
  }
  const bundledSource = image.type === 'library' ? LIBRARY_IMAGES.get(image.libraryId) : undefined;
  if (bundledSource !== undefined) {
    return bundledSource;
  }
  const uri = getImageUri(image);
  return uri === null ? null : { uri };
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  square: { width: '100%', aspectRatio: 1 },
  muted: { opacity: 0.6 },
  fill: { width: '100%', height: '100%' },
  inset: { width: '92%', height: '92%' },
});
