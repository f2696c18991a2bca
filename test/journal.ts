import { screen, userEvent } from '@testing-library/react-native';
import { HOME_ENTRIES, JOURNAL_MONTHS } from '../app/parent/journal/journalTables';
import type { Plate } from '../app/parent/journal/plate';
import { openStore } from '../app/storage/store';
import type { FamilySetup } from '../dev/demo/FamilySetup';
import { storePlates } from '../dev/demo/seedJournal';
import { addCleanup } from './cleanup';
import { renderApp } from './renderApp';
import { createTestServices } from './testDevice';
import { createTestFamily } from './testFamily';

/** Returns a store as it is after launch: plates are on disk, and no month is loaded. */
export async function openJournal(plates: Plate[] = []) {
  const { databases } = createTestServices();
  const tables = [JOURNAL_MONTHS, HOME_ENTRIES];
  const previousStore = await openStore(databases, 'test', tables);
  await storePlates(previousStore, plates);
  await previousStore.close();
  const store = await openStore(databases, 'test', tables);
  addCleanup(store.close);
  return store;
}

/** Renders the phone of a subscribed family, on the tab tabName. */
export async function renderJournalTab(tabName: 'History' | 'Insights', setup: FamilySetup) {
  const family = await createTestFamily({ subscription: 'active', ...setup });
  await renderApp(family.phone);
  await userEvent.press(await screen.findByRole('tab', { name: tabName }));
  return family;
}
