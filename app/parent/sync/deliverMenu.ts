import { getPhotoIds } from '@child-meal-menu/contracts/food';
import { getPhotoUrlPath } from '@child-meal-menu/contracts/images';
import { getMenuFoods } from '@child-meal-menu/contracts/menu';
import type { SendMenuRequest } from '@child-meal-menu/contracts/sentMenu';
import type { Reader } from '../../storage/definitions';
import { hasErrorCode } from '../../sync/errors';
import { TRANSFER_TIMEOUT_MS } from '../../sync/httpClient';
import type { DeviceResources } from '../../sync/syncEngine';
import { SENT_MENUS } from '../menus/sentMenus';
import { getQueuedEntries } from './parentOutbox';

/** Uploads the photos that the server lacks, then the menu. */
export async function deliverMenu(
  resources: DeviceResources,
  body: SendMenuRequest,
): Promise<void> {
  const photoIds = getPhotoIds(getMenuFoods(body.menu));
  await uploadPhotos(
    resources,
    photoIds.filter((photoId) => !wasPhotoSent(resources.store, photoId)),
  );
  try {
    await putQueuedMenu(resources, body);
  } catch (error) {
    if (!hasErrorCode(error, 'image_missing')) throw error;
    await uploadPhotos(resources, photoIds);
    await putQueuedMenu(resources, body);
  }
}

/** Sends nothing if the menu was replaced or taken back while its photos were uploading. */
async function putQueuedMenu(
  { api, store }: DeviceResources,
  body: SendMenuRequest,
): Promise<void> {
  const [queuedSend] = getQueuedEntries(store, 'sendMenu');
  if (queuedSend?.sequenceNumber !== body.sequenceNumber) return;
  await api.requestAcknowledgement({ method: 'PUT', path: `/menus/${body.menu.id}`, body });
}

function wasPhotoSent(reader: Reader, photoId: string): boolean {
  return reader
    .getRecords(SENT_MENUS)
    .some(({ menu }) => getPhotoIds(getMenuFoods(menu)).includes(photoId));
}

async function uploadPhotos({ api, images }: DeviceResources, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    // A photo from the family's other phone may not have been downloaded to this one.
    if (!images.hasImage({ type: 'photo', photoId })) continue;
    await api.requestAcknowledgement({
      method: 'PUT',
      path: getPhotoUrlPath(photoId),
      body: await images.readImage({ type: 'photo', photoId }),
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
  }
}
