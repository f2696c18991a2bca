import { addCleanup } from '../../test/cleanup';
import { createTestServices } from '../../test/testDevice';
import { openStore } from './store';

const NOTES = { id: 'notes' };
const COUNTER = { id: 'counter', defaultContent: 0 };

async function openTestStore(databases = createTestServices().databases) {
  const store = await openStore(databases, 'test', [NOTES]);
  addCleanup(store.close);
  return { store, databases };
}

function writeNote(store, id) {
  return store.write((transaction) => transaction.setRecord(NOTES, { id, isPinned: true }));
}

test('a written record is read back after reopening', async () => {
  const { store, databases } = await openTestStore();
  await writeNote(store, 'a');
  await store.close();

  const reopened = await openTestStore(databases);

  expect(reopened.store.getRecords(NOTES)).toEqual([{ id: 'a', isPinned: true }]);
});

test('a failed write rejects and is not visible', async () => {
  const { store, databases } = await openTestStore();
  databases.setFailingOperations(['write']);

  await expect(writeNote(store, 'a')).rejects.toThrow('write failure');

  expect(store.getRecords(NOTES)).toEqual([]);
});

test('a write after a failed write succeeds', async () => {
  const { store, databases } = await openTestStore();
  databases.setFailingOperations(['write']);
  await Promise.allSettled([writeNote(store, 'a')]);
  databases.setFailingOperations([]);

  await writeNote(store, 'b');

  expect(store.getRecords(NOTES)).toEqual([{ id: 'b', isPinned: true }]);
});

test('concurrent updates each see the previous one', async () => {
  const { store } = await openTestStore();
  const incrementCounter = () =>
    store.write((transaction) => transaction.setValue(COUNTER, transaction.getValue(COUNTER) + 1));

  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

  expect(store.getValue(COUNTER)).toBe(3);
});

test('a transaction reads its own changes', async () => {
  const { store } = await openTestStore();
  await writeNote(store, 'a');

  const records = await store.write((transaction) => {
    transaction.deleteRecord(NOTES, 'a');
    transaction.setRecord(NOTES, { id: 'b' });
    return transaction.getRecords(NOTES);
  });

  expect(records).toEqual([{ id: 'b' }]);
});

test('writing an unchanged record notifies no listener', async () => {
  const { store } = await openTestStore();
  await writeNote(store, 'a');
  const listener = jest.fn();
  store.addListener(listener);

  await writeNote(store, 'a');

  expect(listener).not.toHaveBeenCalled();
});

test('reading a table that is not loaded throws', async () => {
  const { store } = await openTestStore();

  expect(() => store.getRecords({ id: 'other' })).toThrow('Table other is not loaded');
});
