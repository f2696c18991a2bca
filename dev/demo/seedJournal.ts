import { loadJournalMonths, putPlates } from '../../app/parent/journal/journalTables';
import type { Plate } from '../../app/parent/journal/plate';
import type { ParentClient } from '../../app/parent/parentClient';
import type { Store } from '../../app/storage/store';
import { getLocalDate } from '../../app/time/calendarDate';
import { buildPlate } from './buildPlate';
import { DEMO_FAMILY } from './demoFamily';
import type { FamilySetup } from './FamilySetup';
import { generatePlates } from './generatePlates';
import { listKitchenFoods } from './seedKitchen';

export async function seedJournal(
  { store, services }: ParentClient,
  setup: FamilySetup,
): Promise<void> {
  const foods = listKitchenFoods(setup);
  if (setup.plates) {
    await storePlates(
      store,
      setup.plates.map((plate) => buildPlate(plate, foods)),
    );
  }
  if (setup.generatedPlates) {
    const menuFoods = foods.length > 0 ? foods : listKitchenFoods(DEMO_FAMILY);
    const today = getLocalDate(services.clock.now());
    await storePlates(store, generatePlates(setup.generatedPlates, menuFoods, today));
  }
}

export async function storePlates(store: Store, plates: Plate[]): Promise<void> {
  await loadJournalMonths(
    store,
    plates.map((plate) => plate.menu.mealDate),
  );
  await store.write((transaction) => putPlates(transaction, plates));
}
