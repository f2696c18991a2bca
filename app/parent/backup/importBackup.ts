import type { Identified, Table } from '../../storage/definitions';
import type { FileImage } from '../../storage/imageStore';
import type { Transaction } from '../../storage/transaction';
import type { DeviceResources } from '../../sync/syncEngine';
import { getPlateTable, loadJournalMonths, putPlates } from '../journal/journalTables';
import type { Plate } from '../journal/plate';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { MENU_TEMPLATES } from '../menus/menuTemplates';
import {
  fillKitchenItem,
  fillMenuTemplate,
  fillPlate,
  mergeRecords,
  type FillEmptyFields,
  type Merge,
} from './mergeRecords';
import type { Backup } from './openBackup';
import { createStepCounter, type ProgressListener } from './progress';

export interface RestoreCounts {
  addedPlateCount: number;
  addedFoodCount: number;
  addedMenuCount: number;
  addedPhotoCount: number;
  /** Existing records in which an empty field was filled. */
  filledCount: number;
}

/**
 * Adds what the phone lacks, all or nothing. The kitchen limit does not apply. Photos are written
 * before the one commit that refers to them; after a crash, the next launch deletes them as unused.
 */
export async function importBackup(
  { store, images }: DeviceResources,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreCounts> {
  const { months, photoIds } = backup.manifest;
  // The commit takes about as long as reading every month.
  const countStep = createStepCounter(2 * months.length + photoIds.length, onProgress);

  const platesByChangedMonth = new Map<string, Plate[]>();
  for (const month of months) {
    const plates = await backup.readPlates(month);
    const merge = mergeRecords(await store.scanTable(getPlateTable(month)), plates, fillPlate);
    if (merge.changedRecords.length > 0) platesByChangedMonth.set(month, plates);
    countStep();
  }

  const addedPhotos: FileImage[] = [];
  try {
    for (const photoId of photoIds) {
      const photo: FileImage = { type: 'photo', photoId };
      // A photo that the phone has is read too, so that a damaged backup never passes as whole.
      const bytes = await backup.readPhoto(photoId);
      if (!images.hasImage(photo)) {
        await images.writeImage(photo, bytes);
        addedPhotos.push(photo);
      }
      countStep();
    }
    await loadJournalMonths(store, [...platesByChangedMonth.keys()]);
    const counts = await store.write((transaction) =>
      writeRecords(transaction, backup, platesByChangedMonth),
    );
    return { ...counts, addedPhotoCount: addedPhotos.length };
  } catch (error) {
    await Promise.all(addedPhotos.map((photo) => images.deleteImage(photo)));
    throw error;
  }
}

/** Merges again inside the transaction, because a sync can write a Plate during the restore. */
function writeRecords(
  transaction: Transaction,
  backup: Backup,
  platesByMonth: Map<string, Plate[]>,
): Omit<RestoreCounts, 'addedPhotoCount'> {
  const kitchen = mergeTable(transaction, KITCHEN_ITEMS, backup.kitchenItems, fillKitchenItem);
  const menus = mergeTable(transaction, MENU_TEMPLATES, backup.menuTemplates, fillMenuTemplate);
  const plates = mergeRecords(
    [...platesByMonth.keys()].flatMap((month) => transaction.getRecords(getPlateTable(month))),
    [...platesByMonth.values()].flat(),
    fillPlate,
  );
  putPlates(transaction, plates.changedRecords);
  return {
    addedPlateCount: plates.addedCount,
    addedFoodCount: kitchen.addedCount,
    addedMenuCount: menus.addedCount,
    filledCount: [kitchen, menus, plates].reduce(
      (sum, merge) => sum + merge.changedRecords.length - merge.addedCount,
      0,
    ),
  };
}

function mergeTable<Item extends Identified>(
  transaction: Transaction,
  table: Table<Item>,
  restoredRecords: Item[],
  fillEmptyFields: FillEmptyFields<Item>,
): Merge<Item> {
  const merge = mergeRecords(transaction.getRecords(table), restoredRecords, fillEmptyFields);
  for (const record of merge.changedRecords) transaction.setRecord(table, record);
  return merge;
}
