import { PHOTO_SIZE_PX } from '@child-meal-menu/contracts/images';
import { v4 as createUuid } from 'uuid';
import type { PhotoSource } from '../../services/PhotoPicker';
import type { FileImage } from '../../storage/imageStore';
import type { ParentClient } from '../parentClient';
import { normalizePhoto } from './normalizePhoto';

export type PhotoFailure = 'denied' | 'unavailable' | 'tooLarge' | 'invalid';

type ImportResult =
  { status: 'stored'; image: FileImage } | { status: 'cancelled' } | { status: PhotoFailure };

/** Picks a photo and copies it to the family's storage. The next launch deletes it if it is unused. */
export async function importPhoto(
  { services, images }: ParentClient,
  source: PhotoSource,
): Promise<ImportResult> {
  const pickResult = await services.photoPicker.pickPhoto(source, PHOTO_SIZE_PX);
  if (pickResult.status !== 'picked') return pickResult;
  const photo = normalizePhoto(pickResult.bytes);
  if (photo.status !== 'normalized') return photo;
  const image: FileImage = { type: 'photo', photoId: createUuid() };
  await images.writeImage(image, photo.bytes);
  return { status: 'stored', image };
}
