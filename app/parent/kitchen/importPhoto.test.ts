import { readFile, rename } from 'node:fs/promises';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildPlate } from '../../../dev/demo/buildPlate';
import { storePlates } from '../../../dev/demo/seedJournal';
import { buildMenuContent } from '../../../dev/demo/seedKitchen';
import { syncClients } from '../../../dev/demo/setUpFamily';
import { waitForState } from '../../../dev/demo/waitForState';
import { getPhotoPath } from '../../../server/src/images/photoFiles';
import { createDirectoryFiles } from '../../../test/adapters/directoryFiles';
import { buildFood } from '../../../test/builders';
import { buildRotatedPhoto, describePhoto, UPRIGHT_PHOTO } from '../../../test/rotatedPhoto';
import { restartDevice } from '../../../test/testDevice';
import { createTestFamily } from '../../../test/testFamily';
import { sendMenu } from '../menus/sendMenu';
import { addKitchenFood } from './addKitchenFood';
import { importPhoto } from './importPhoto';
import { KITCHEN_ITEMS } from './kitchenItems';
import { removeKitchenFood } from './removeKitchenFood';

async function addPhotoFood({ phone, parent }) {
  phone.services.photoPicker.enqueueResult({ status: 'picked', bytes: await buildRotatedPhoto() });
  const { image } = await importPhoto(parent, 'camera');
  await addKitchenFood(parent, buildFood({ name: 'Kugel', image }));
  return image;
}

function sendPhotoFood(parent) {
  const sections = [{ name: 'Main', foodIds: ['kugel'] }];
  return sendMenu(parent, buildMenuContent({ title: 'Dinner', sections }), 'today');
}

function removePhotoFood({ store }) {
  return removeKitchenFood(store, store.getRecord(KITCHEN_ITEMS, 'kugel'));
}

async function describeStoredPhoto(client, image) {
  const uri = await waitForState(client.images, (getImageUri) => getImageUri(image));
  return describePhoto(await readFile(fileURLToPath(uri)));
}

test('the server stores a sent photo upright and without its GPS tags', async () => {
  const family = await createTestFamily();
  const image = await addPhotoFood(family);

  await sendPhotoFood(family.parent);
  await syncClients(family);

  const path = getPhotoPath(family.server.config, family.parent.familyId, image.photoId);
  expect(await describePhoto(await readFile(path))).toEqual(UPRIGHT_PHOTO);
});

test('the tablet receives a sent photo upright', async () => {
  const family = await createTestFamily();
  const image = await addPhotoFood(family);

  await sendPhotoFood(family.parent);

  expect(await describeStoredPhoto(family.child, image)).toEqual(UPRIGHT_PHOTO);
});

test('a photo outlives the picker’s file and a rename of the app’s directory', async () => {
  const family = await createTestFamily();
  const { services } = family.phone;
  const image = await addPhotoFood(family);
  const directory = resolve(fileURLToPath(services.files.getUri('')));

  await rename(directory, `${directory}-renamed`);
  services.files = createDirectoryFiles(`${directory}-renamed`);
  const parent = await restartDevice(family.phone);

  expect(await describeStoredPhoto(parent, image)).toEqual(UPRIGHT_PHOTO);
});

test('a photo food sent offline is delivered once after a restart online', async () => {
  const family = await createTestFamily();
  const { phone, child, server } = family;
  phone.services.network.setOffline(true);
  const image = await addPhotoFood(family);
  await sendPhotoFood(family.parent);
  await phone.runtime.stop();

  phone.services.network.setOffline(false);
  const parent = await restartDevice(phone);
  await syncClients({ parent, child });

  expect(parent.store.getRecord(KITCHEN_ITEMS, 'kugel').food.image).toEqual(image);
  expect(await describeStoredPhoto(child, image)).toEqual(UPRIGHT_PHOTO);
  expect(await server.database.selectFrom('menus').select('id').execute()).toHaveLength(1);
});

test('the photo of a removed food is deleted at the next launch', async () => {
  const family = await createTestFamily();
  const image = await addPhotoFood(family);
  await removePhotoFood(family.parent);

  const parent = await restartDevice(family.phone);

  expect(parent.images.hasImage(image)).toBe(false);
});

test('the photo of a removed food is kept while a sent menu shows it', async () => {
  const family = await createTestFamily();
  const image = await addPhotoFood(family);
  await sendPhotoFood(family.parent);
  await removePhotoFood(family.parent);

  const parent = await restartDevice(family.phone);

  expect(parent.images.hasImage(image)).toBe(true);
});

test('the photo of a removed food is kept while a plate shows it', async () => {
  const family = await createTestFamily({ stage: 'signedIn' });
  const image = await addPhotoFood(family);
  const plateSetup = { mealDate: '2026-06-01', chosenFoodIds: ['kugel'] };
  const plate = buildPlate(plateSetup, [buildFood({ name: 'Kugel', image })]);
  await storePlates(family.parent.store, [plate]);
  await removePhotoFood(family.parent);

  const parent = await restartDevice(family.phone);

  expect(parent.images.hasImage(image)).toBe(true);
});
