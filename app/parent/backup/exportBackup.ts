import { getPhotoIds } from '@child-meal-menu/contracts/food';
import { strToU8 } from 'fflate';
import type { DeviceResources } from '../../sync/syncEngine';
import { getPlateTable, JOURNAL_MONTHS } from '../journal/journalTables';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { MENU_TEMPLATES } from '../menus/menuTemplates';
import { getFamily } from '../settings/family';
import {
  assertWithinLimits,
  FORMAT_VERSION,
  getMonthEntryName,
  getPhotoEntryName,
  KITCHEN_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  MENUS_ENTRY_NAME,
  type Manifest,
} from './backupFormat';
import { packMonth } from './packedMonth';
import { createStepCounter, type ProgressListener } from './progress';
import { createZipWriter } from './zipWriter';

/** Writes a backup to path, with one month or one photo in memory at a time. */
export async function exportBackup(
  resources: DeviceResources,
  path: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const { store, images, services } = resources;
  const manifest = createManifest(resources);
  const { months, photoIds } = manifest;
  const countStep = createStepCounter(months.length + photoIds.length, onProgress);

  // The photos are counted first, so that too many are refused before any is read.
  const photoSizes = await Promise.all(
    photoIds.map((photoId) => images.getImageSize({ type: 'photo', photoId })),
  );
  let unpackedSize = photoSizes.reduce((sum, size) => sum + size, 0);
  let entryCount = photoIds.length;
  const zip = await createZipWriter(services.files, path);

  function addJsonEntry(name: string, content: unknown): Promise<void> {
    const bytes = strToU8(JSON.stringify(content));
    unpackedSize += bytes.length;
    entryCount += 1;
    assertWithinLimits(unpackedSize, entryCount);
    return zip.addEntry(name, bytes);
  }

  await addJsonEntry(MANIFEST_ENTRY_NAME, manifest);
  await addJsonEntry(KITCHEN_ENTRY_NAME, store.getRecords(KITCHEN_ITEMS));
  await addJsonEntry(MENUS_ENTRY_NAME, store.getRecords(MENU_TEMPLATES));
  for (const month of months) {
    const plates = await store.scanTable(getPlateTable(month));
    await addJsonEntry(getMonthEntryName(month), packMonth(plates));
    countStep();
  }
  for (const photoId of photoIds) {
    const bytes = await images.readImage({ type: 'photo', photoId });
    await zip.addEntry(getPhotoEntryName(photoId), bytes);
    countStep();
  }
  await zip.close();
}

function createManifest({ store, images, services }: DeviceResources): Manifest {
  const months = store.getRecords(JOURNAL_MONTHS);
  const photoIds = new Set([
    ...getPhotoIds(store.getRecords(KITCHEN_ITEMS).map((item) => item.food)),
    ...months.flatMap((month) => month.photoIds),
  ]);
  return {
    formatVersion: FORMAT_VERSION,
    createdAt: services.clock.now(),
    childNickname: getFamily(store).childNickname,
    months: months.map((month) => month.id).sort(),
    // A Plate from another phone can refer to a photo that this phone never downloaded.
    photoIds: [...photoIds].filter((photoId) => images.hasImage({ type: 'photo', photoId })),
  };
}
