import { Inflate, ZipPassThrough } from 'fflate';
import { BackupError } from './BackupError';
import { readPackedBytes, type ZipEntry, type ZipFile } from './zipDirectory';

/** Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB. */
const INFLATE_CHUNK_SIZE = 16 * 1024;

/** Returns the contents of entry, after checking its size and checksum. fflate checks neither. */
export async function readZipEntry(file: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  const packedBytes = await readPackedBytes(file, entry);
  const bytes = entry.isCompressed ? inflateEntry(packedBytes, entry) : packedBytes;
  if (bytes.length !== entry.size || computeCrc(bytes) !== entry.crc) {
    throw new BackupError('damaged', `Entry ${entry.name} does not match its checksum`);
  }
  return bytes;
}

/** Stops at the first chunk that exceeds the declared size. */
function inflateEntry(packedBytes: Uint8Array, entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(entry.size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_SIZE) {
      const end = offset + INFLATE_CHUNK_SIZE;
      inflater.push(packedBytes.subarray(offset, end), end >= packedBytes.length);
    }
  } catch (error) {
    throw new BackupError('damaged', `Entry ${entry.name} does not inflate: ${String(error)}`);
  }
  return bytes;
}

/** fflate exposes its CRC-32 only as the crc of a zip entry. */
function computeCrc(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = (): void => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
