import type { RowChange } from '../services/Database';
import {
  createReader,
  VALUES_TABLE,
  type Identified,
  type Reader,
  type Table,
  type Value,
} from './definitions';

/** Collects changes to loaded tables. Its reads include its own changes. */
export interface Transaction extends Reader {
  setRecord<Item extends Identified>(table: Table<Item>, record: NoInfer<Item>): void;
  deleteRecord(table: Table<Identified>, id: string): void;
  setValue<Content>(value: Value<Content>, content: NoInfer<Content>): void;
}

/** Calls update against committed, and returns its result with the changes that it made. */
export function collectChanges<Result>(
  committed: Reader,
  update: (transaction: Transaction) => Result,
): { result: Result; changes: RowChange[] } {
  // An undefined record is a deletion.
  const pendingTables = new Map<string, Map<string, Identified | undefined>>();

  function getPendingRecords<Item extends Identified>(
    table: Table<Item>,
  ): Map<string, Item | undefined> {
    const pendingRecords = pendingTables.get(table.id) ?? new Map();
    pendingTables.set(table.id, pendingRecords);
    return pendingRecords as Map<string, Item | undefined>;
  }

  const reader = createReader({
    getRecord(table, id) {
      const pendingRecords = getPendingRecords(table);
      return pendingRecords.has(id) ? pendingRecords.get(id) : committed.getRecord(table, id);
    },
    getRecords(table) {
      const pendingRecords = getPendingRecords(table);
      return [
        ...committed.getRecords(table).filter((record) => !pendingRecords.has(record.id)),
        ...[...pendingRecords.values()].filter((record) => record !== undefined),
      ];
    },
  });

  const result = update({
    ...reader,
    setRecord: (table, record) => getPendingRecords(table).set(record.id, record),
    deleteRecord: (table, id) => getPendingRecords(table).set(id, undefined),
    setValue: ({ id }, content) => getPendingRecords(VALUES_TABLE).set(id, { id, content }),
  });

  const changes = [...pendingTables].flatMap(([tableId, pendingRecords]) =>
    [...pendingRecords].map(([rowId, record]) => ({
      tableId,
      rowId,
      json: record ? JSON.stringify(record) : null,
    })),
  );
  return { result, changes };
}
