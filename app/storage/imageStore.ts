import type { FoodImage } from '@child-meal-menu/contracts/food';
import type { FileStorage } from '../services/FileStorage';
import { createObservable, type Observable } from './observable';

/** An image that has bytes: a photo, or a library picture. */
export type FileImage = Exclude<FoodImage, { type: 'initials' }>;

/** Returns null if the image is not stored on this device. */
type GetImageUri = (image: FoodImage) => string | null;

/** A family's photos and downloaded pictures. getState returns a new function after each change. */
export interface ImageStore extends Observable<GetImageUri> {
  hasImage(image: FileImage): boolean;
  getImageSize(image: FileImage): Promise<number>;
  readImage(image: FileImage): Promise<Uint8Array>;
  writeImage(image: FileImage, bytes: Uint8Array): Promise<void>;
  deleteImage(image: FileImage): Promise<void>;
  deleteImagesExcept(retainedImages: FileImage[]): Promise<void>;
}

export function isFileImage(image: FoodImage): image is FileImage {
  return image.type !== 'initials';
}

export function getImageFileName(image: FileImage): string {
  return image.type === 'photo' ? `${image.photoId}.jpg` : `${image.libraryId}.webp`;
}

export async function openImageStore(files: FileStorage, storageName: string): Promise<ImageStore> {
  const directory = `${storageName}/images`;
  const fileNames = new Set(await files.listFiles(directory));
  const getPath = (image: FileImage): string => `${directory}/${getImageFileName(image)}`;
  const hasImage = (image: FileImage): boolean => fileNames.has(getImageFileName(image));

  function createUriGetter(): GetImageUri {
    return (image) => (isFileImage(image) && hasImage(image) ? files.getUri(getPath(image)) : null);
  }
  const uriGetter = createObservable(createUriGetter());

  return {
    getState: uriGetter.getState,
    addListener: uriGetter.addListener,
    hasImage,
    getImageSize: (image) => files.getFileSize(getPath(image)),
    readImage: (image) => files.readFile(getPath(image)),
    async writeImage(image, bytes) {
      await files.writeFile(getPath(image), bytes);
      fileNames.add(getImageFileName(image));
      uriGetter.setState(createUriGetter());
    },
    async deleteImage(image) {
      await files.deletePath(getPath(image));
      fileNames.delete(getImageFileName(image));
      uriGetter.setState(createUriGetter());
    },
    async deleteImagesExcept(retainedImages) {
      const retainedNames = new Set(retainedImages.map(getImageFileName));
      for (const fileName of [...fileNames].filter((name) => !retainedNames.has(name))) {
        await files.deletePath(`${directory}/${fileName}`);
        fileNames.delete(fileName);
      }
    },
  };
}
