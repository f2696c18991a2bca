import { LIBRARY_IMAGES } from '@child-meal-menu/catalog/images';
import { getLibraryImageUrlPath, getPhotoUrlPath } from '@child-meal-menu/contracts/images';
import { getMenuFoods, type Menu } from '@child-meal-menu/contracts/menu';
import {
  getImageFileName,
  isFileImage,
  type FileImage,
  type ImageStore,
} from '../storage/imageStore';
import type { ApiClient } from './apiClient';
import { hasErrorCode } from './errors';
import { TRANSFER_TIMEOUT_MS } from './httpClient';

/** Returns, once each, the images of menus that are not bundled with this build. */
export function getUnbundledImages(menus: Menu[]): FileImage[] {
  const images = menus
    .flatMap(getMenuFoods)
    .map((food) => food.image)
    .filter(isFileImage)
    .filter((image) => image.type === 'photo' || !LIBRARY_IMAGES.has(image.libraryId));
  return [...new Map(images.map((image) => [getImageFileName(image), image])).values()];
}

/** Returns a function that stores the missing images of menus, and rejects if any download failed. */
export function createImageDownloader(
  api: ApiClient,
  imageStore: ImageStore,
): (menus: Menu[]) => Promise<void> {
  const notFoundPaths = new Set<string>();

  async function downloadImage(image: FileImage): Promise<void> {
    const path =
      image.type === 'photo'
        ? getPhotoUrlPath(image.photoId)
        : getLibraryImageUrlPath(image.libraryId);
    if (imageStore.hasImage(image) || notFoundPaths.has(path)) return;
    try {
      const bytes = await api.requestImage({ method: 'GET', path, timeoutMs: TRANSFER_TIMEOUT_MS });
      await imageStore.writeImage(image, bytes);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      notFoundPaths.add(path);
    }
  }

  return async (menus) => {
    const results = await Promise.allSettled(getUnbundledImages(menus).map(downloadImage));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  };
}
