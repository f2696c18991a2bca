import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import type { FileStorage } from '../../services/FileStorage';
import type { Plate } from '../journal/plate';
import type { KitchenItem } from '../kitchen/kitchenItems';
import type { MenuTemplate } from '../menus/menuTemplates';
import { BackupError } from './BackupError';
import {
  assertWithinLimits,
  FORMAT_VERSION,
  getMonthEntryName,
  getPhotoEntryName,
  KITCHEN_ENTRY_NAME,
  KitchenSchema,
  MANIFEST_ENTRY_NAME,
  ManifestSchema,
  MENUS_ENTRY_NAME,
  MenusSchema,
  VersionSchema,
  type Manifest,
} from './backupFormat';
import { PackedMonthSchema, unpackMonth } from './packedMonth';
import { readZipEntry } from './readZipEntry';
import { openZipFile, readZipDirectory } from './zipDirectory';

export interface Backup {
  manifest: Manifest;
  kitchenItems: KitchenItem[];
  menuTemplates: MenuTemplate[];
  readPlates(month: string): Promise<Plate[]>;
  readPhoto(photoId: string): Promise<Uint8Array>;
}

/** Opening and reading reject with a BackupError for any fault of the file at path. */
export async function openBackup(files: FileStorage, path: string): Promise<Backup> {
  const readEntry = await openEntryReader(files, path);
  const manifestBytes = await readEntry(MANIFEST_ENTRY_NAME);
  const { formatVersion } = parseJson(manifestBytes, VersionSchema);
  if (formatVersion > FORMAT_VERSION) {
    const message = `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`;
    throw new BackupError('newerFormat', message);
  }
  return {
    manifest: parseJson(manifestBytes, ManifestSchema),
    kitchenItems: parseJson(await readEntry(KITCHEN_ENTRY_NAME), KitchenSchema),
    menuTemplates: parseJson(await readEntry(MENUS_ENTRY_NAME), MenusSchema),
    readPlates: async (month) =>
      unpackMonth(parseJson(await readEntry(getMonthEntryName(month)), PackedMonthSchema), month),
    readPhoto: (photoId) => readEntry(getPhotoEntryName(photoId)),
  };
}

async function openEntryReader(
  files: FileStorage,
  path: string,
): Promise<(name: string) => Promise<Uint8Array>> {
  const file = await openZipFile(files, path);
  const entries = await readZipDirectory(file);
  const manifestEntry = entries.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`));
  if (!manifestEntry) throw new BackupError('foreign', `The zip has no ${MANIFEST_ENTRY_NAME}`);
  assertWithinLimits(
    entries.reduce((sum, entry) => sum + entry.size, 0),
    entries.length,
  );

  // A backup that was unzipped and zipped again has its entries inside a directory.
  const directoryPrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  return async (name) => {
    const entry = entriesByName.get(directoryPrefix + name);
    if (!entry) throw new BackupError('damaged', `Entry ${name} is missing`);
    return readZipEntry(file, entry);
  };
}

function parseJson<Output>(bytes: Uint8Array, schema: v.GenericSchema<unknown, Output>): Output {
  const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
  const result = v.safeParse(jsonSchema, strFromU8(bytes), { abortEarly: true });
  if (result.success) return result.output;
  // The message would put the family's text in the log, so only its path is reported.
  throw new BackupError('damaged', `Invalid JSON at ${v.getDotPath(result.issues[0]) ?? 'root'}`);
}
