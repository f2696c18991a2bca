import type { Store } from '../../storage/store';
import {
  getPlate,
  getPlateTable,
  JOURNAL_MONTHS,
  loadJournalMonths,
  putPlates,
  removePlates,
} from './journalTables';
import type { ConsumptionStatus, Plate, PlateKey } from './plate';

type PlateEdit = Partial<Pick<Plate, 'note' | 'preparedFoodIds' | 'consumptionStatuses'>>;

/** Applies the result of getEdit to the stored Plate. Does nothing if the Plate was deleted. */
export async function editPlate(
  store: Store,
  key: PlateKey,
  getEdit: (plate: Plate) => PlateEdit,
): Promise<void> {
  await loadJournalMonths(store, [key.mealDate]);
  await store.write((transaction) => {
    const plate = getPlate(transaction, key);
    if (plate) putPlates(transaction, [{ ...plate, ...getEdit(plate) }]);
  });
}

/** Sets the status of foodId, or clears it if it is already status. */
export function toggleConsumptionStatus(
  store: Store,
  key: PlateKey,
  foodId: string,
  status: ConsumptionStatus,
): Promise<void> {
  return editPlate(store, key, (plate) => {
    const { [foodId]: previousStatus, ...otherStatuses } = plate.consumptionStatuses;
    return {
      consumptionStatuses:
        previousStatus === status ? otherStatuses : { ...otherStatuses, [foodId]: status },
    };
  });
}

export async function deletePlate(store: Store, key: PlateKey): Promise<void> {
  await loadJournalMonths(store, [key.mealDate]);
  await store.write((transaction) => {
    const plate = getPlate(transaction, key);
    if (plate) removePlates(transaction, [plate]);
  });
}

export async function deleteAllPlates(store: Store): Promise<void> {
  const months = store.getRecords(JOURNAL_MONTHS).map((month) => month.id);
  await loadJournalMonths(store, months);
  await store.write((transaction) => {
    removePlates(
      transaction,
      months.flatMap((month) => transaction.getRecords(getPlateTable(month))),
    );
  });
}
