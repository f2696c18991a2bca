import type { FoodImage } from '@child-meal-menu/contracts/food';
import { createContext } from 'react';

/**
 * Resolves a photo, or a library picture that this build lacks, to a URI. The result is null while
 * the file is missing; the provider passes a new function when a file arrives.
 */
export const ImageUriContext = createContext<(image: FoodImage) => string | null>(() => null);
