export interface Identified {
  id: string;
}

/** A named set of records. recordType is never set: it carries the type to the compiler. */
export interface Table<Item extends Identified> {
  id: string;
  recordType?: Item;
}

/** A single named value. */
export interface Value<Content> {
  id: string;
  defaultContent: Content;
}

export const VALUES_TABLE: Table<{ id: string; content: unknown }> = { id: 'values' };

/** Reads loaded tables. A result keeps its identity until it changes, and must not be mutated. */
export interface Reader {
  getRecord<Item extends Identified>(table: Table<Item>, id: string): Item | undefined;
  /** The order is not defined. */
  getRecords<Item extends Identified>(table: Table<Item>): readonly Item[];
  getValue<Content>(value: Value<Content>): Content;
}

export function createReader(source: Omit<Reader, 'getValue'>): Reader {
  return {
    getRecord: source.getRecord,
    getRecords: source.getRecords,
    getValue<Content>(value: Value<Content>): Content {
      const record = source.getRecord(VALUES_TABLE, value.id);
      return record ? (record.content as Content) : value.defaultContent;
    },
  };
}
