import { restartDevice } from '../../../test/testDevice';
import { createTestFamily } from '../../../test/testFamily';
import { DAY_MS } from '../../time/durations';
import { shareExport } from './shareExport';

function shareCsv(parent) {
  return shareExport(parent, 'csv', (path) =>
    parent.services.files.writeFile(path, new Uint8Array(1)),
  );
}

function listCsvFiles({ services, familyId }) {
  return services.files.listFiles(`family-${familyId}/shared/csv`);
}

test('only the newest shared file of a kind is kept', async () => {
  const { parent, clock } = await createTestFamily({ stage: 'signedIn' });
  await shareCsv(parent);
  clock.advanceTime(DAY_MS);

  await shareCsv(parent);

  expect(await listCsvFiles(parent)).toEqual(['Child-Meal-Menu-plates-2027-01-13.csv']);
});

test('the next launch deletes a shared file', async () => {
  const { parent, phone } = await createTestFamily({ stage: 'signedIn' });
  await shareCsv(parent);

  await restartDevice(phone);

  expect(await listCsvFiles(parent)).toEqual([]);
});

test('a failed share leaves no file', async () => {
  const { parent } = await createTestFamily({ stage: 'signedIn' });
  parent.services.shareSheet.enqueueResult('failed');

  await expect(shareCsv(parent)).rejects.toThrow('The share sheet failed');

  expect(await listCsvFiles(parent)).toEqual([]);
});
