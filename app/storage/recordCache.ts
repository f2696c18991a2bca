import { createStore } from 'tinybase/store';
import type { RowChange, StoredRow } from '../services/Database';
import type { Identified, Reader, Table } from './definitions';

/** The committed rows of the loaded tables. Each row is parsed on its first read. */
interface RecordCache extends Omit<Reader, 'getValue'> {
  hasTable(tableId: string): boolean;
  addTable(tableId: string, rows: StoredRow[]): void;
  isChanged(change: RowChange): boolean;
  applyChanges(changes: RowChange[]): void;
}

interface ParsedTable {
  recordsById: Map<string, Identified>;
  recordList: Identified[] | null;
}

export function createRecordCache(): RecordCache {
  const rowStore = createStore();
  const parsedTables = new Map<string, ParsedTable>();

  function getParsedTable(tableId: string): ParsedTable {
    const parsedTable = parsedTables.get(tableId);
    if (!parsedTable) {
      throw new Error(`Table ${tableId} is not loaded; call loadTables first`);
    }
    return parsedTable;
  }

  function getJson(tableId: string, rowId: string): string | null {
    return (rowStore.getCell(tableId, rowId, 'json') as string | undefined) ?? null;
  }

  function getRecord<Item extends Identified>(table: Table<Item>, id: string): Item | undefined {
    const { recordsById } = getParsedTable(table.id);
    const unparsedJson = recordsById.has(id) ? null : getJson(table.id, id);
    if (unparsedJson !== null) {
      recordsById.set(id, JSON.parse(unparsedJson) as Item);
    }
    return recordsById.get(id) as Item | undefined;
  }

  return {
    getRecord,
    getRecords<Item extends Identified>(table: Table<Item>): Item[] {
      const parsedTable = getParsedTable(table.id);
      parsedTable.recordList ??= rowStore
        .getRowIds(table.id)
        .flatMap((id) => getRecord(table, id) ?? []);
      return parsedTable.recordList as Item[];
    },
    hasTable: (tableId) => parsedTables.has(tableId),
    addTable(tableId, rows) {
      parsedTables.set(tableId, { recordsById: new Map(), recordList: null });
      rowStore.setTable(
        tableId,
        Object.fromEntries(rows.map(({ rowId, json }) => [rowId, { json }])),
      );
    },
    isChanged({ tableId, rowId, json }) {
      return !parsedTables.has(tableId) || getJson(tableId, rowId) !== json;
    },
    applyChanges(changes) {
      rowStore.transaction(() => {
        for (const { tableId, rowId, json } of changes) {
          const parsedTable = parsedTables.get(tableId);
          if (!parsedTable) continue;
          parsedTable.recordsById.delete(rowId);
          parsedTable.recordList = null;
          if (json === null) rowStore.delRow(tableId, rowId);
          else rowStore.setCell(tableId, rowId, 'json', json);
        }
      });
    },
  };
}
