import type { Reader } from '../storage/definitions';
import { isFileImage, type FileImage } from '../storage/imageStore';
import { getUnbundledImages } from '../sync/imageDownloader';
import { JOURNAL_MONTHS } from './journal/journalTables';
import { KITCHEN_ITEMS } from './kitchen/kitchenItems';
import { LOCAL_SELECTION } from './localSelection/localSelectionState';
import { SENT_MENUS } from './menus/sentMenus';
import { getQueuedEntries } from './sync/parentOutbox';

/** Returns every stored image that a food, a menu or a Plate refers to. */
export function getReferencedImages(reader: Reader): FileImage[] {
  const localSelection = reader.getValue(LOCAL_SELECTION);
  const menus = [
    ...reader.getRecords(SENT_MENUS).map(({ menu }) => menu),
    ...getQueuedEntries(reader, 'sendMenu').map(({ operation }) => operation.menu),
    ...(localSelection ? [localSelection.menu] : []),
  ];
  const platePhotoIds = reader.getRecords(JOURNAL_MONTHS).flatMap((month) => month.photoIds);
  return [
    ...reader
      .getRecords(KITCHEN_ITEMS)
      .map(({ food }) => food.image)
      .filter(isFileImage),
    ...getUnbundledImages(menus),
    ...platePhotoIds.map((photoId): FileImage => ({ type: 'photo', photoId })),
  ];
}
