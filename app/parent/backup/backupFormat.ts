import {
  hasUniqueValues,
  TimestampSchema,
  UuidSchema,
} from '@child-meal-menu/contracts/primitives';
import * as v from 'valibot';
import { KitchenItemSchema } from '../kitchen/kitchenItems';
import { MenuTemplateSchema } from '../menus/menuTemplates';
import { BackupError } from './BackupError';

/** docs/backup.md describes the format, and how to change it. */
export const FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 500;
const MAX_UNPACKED_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
/** The most that a zip without the ZIP64 extension can list. */
const MAX_ENTRY_COUNT = 0xffff;

export const MANIFEST_ENTRY_NAME = 'child-meal-menu.json';
export const KITCHEN_ENTRY_NAME = 'kitchen.json';
export const MENUS_ENTRY_NAME = 'menus.json';

export function getMonthEntryName(month: string): string {
  return `plates/${month}.json`;
}

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** The part of the manifest that every format version has. */
export const VersionSchema = v.object({
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const ManifestSchema = v.object({
  ...VersionSchema.entries,
  createdAt: TimestampSchema,
  childNickname: v.string(),
  months: v.pipe(v.array(v.string()), v.check(hasUniqueValues)),
  photoIds: v.pipe(v.array(UuidSchema), v.check(hasUniqueValues)),
});
export type Manifest = v.InferOutput<typeof ManifestSchema>;

export const KitchenSchema = v.array(KitchenItemSchema);
export const MenusSchema = v.array(MenuTemplateSchema);

/** Saving and restoring share this check, so that a saved backup is never too large to restore. */
export function assertWithinLimits(unpackedSize: number, entryCount: number): void {
  if (unpackedSize > MAX_UNPACKED_BYTES || entryCount > MAX_ENTRY_COUNT) {
    throw new BackupError(
      'tooLarge',
      `A backup holds at most ${MAX_UNPACKED_BYTES} bytes in ${MAX_ENTRY_COUNT} entries, received ${unpackedSize} in ${entryCount}`,
    );
  }
}
