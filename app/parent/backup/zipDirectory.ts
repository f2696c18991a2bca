import { strFromU8 } from 'fflate';
import type { FileStorage } from '../../services/FileStorage';
import { BackupError } from './BackupError';

// fflate reads a zip's central directory only with the whole file in memory. Its streaming Unzip
// instead ends an entry at the next header signature, which the bytes of a photo can contain.
// The offsets here are those of the ZIP specification (APPNOTE.TXT, section 4.3).

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_SIZE = 0xffff;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

export interface ZipFile {
  size: number;
  /** Rejects if the range is not inside the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export async function openZipFile(files: FileStorage, path: string): Promise<ZipFile> {
  const size = await files.getFileSize(path);
  return {
    size,
    async readRange(offset, length) {
      if (offset + length > size) {
        throw new BackupError('damaged', `Offset ${offset + length} exceeds file size ${size}`);
      }
      return length === 0 ? new Uint8Array() : files.readFileRange(path, offset, length);
    },
  };
}

export async function readZipDirectory(file: ZipFile): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(file);
  const bytes = await file.readRange(endRecord.getUint32(16, true), endRecord.getUint32(12, true));
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < endRecord.getUint16(10, true)) {
    const header = createView(bytes.subarray(offset));
    if (!hasRecordAt(header, 0, DIRECTORY_HEADER)) {
      throw new BackupError('damaged', `No directory header at offset ${offset}`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const nameEnd = nameOffset + header.getUint16(28, true);
    entries.push({
      name: strFromU8(bytes.subarray(nameOffset, nameEnd)),
      isCompressed: header.getUint16(10, true) !== 0,
      crc: header.getUint32(16, true),
      packedSize: header.getUint32(20, true),
      size: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    offset = nameEnd + header.getUint16(30, true) + header.getUint16(32, true);
  }
  return entries;
}

export async function readPackedBytes(file: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = createView(await file.readRange(entry.headerOffset, LOCAL_HEADER.size));
  const headerSize = LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  return file.readRange(entry.headerOffset + headerSize, entry.packedSize);
}

async function readEndRecord(file: ZipFile): Promise<DataView> {
  const tailSize = Math.min(file.size, END_RECORD.size + MAX_COMMENT_SIZE);
  const tailBytes = await file.readRange(file.size - tailSize, tailSize);
  const tail = createView(tailBytes);
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset -= 1) {
    if (hasRecordAt(tail, offset, END_RECORD)) return createView(tailBytes.subarray(offset));
  }
  const head = createView(await file.readRange(0, Math.min(file.size, LOCAL_HEADER.size)));
  const isTruncated = file.size === 0 || hasRecordAt(head, 0, LOCAL_HEADER);
  throw new BackupError(isTruncated ? 'truncated' : 'foreign', 'The file has no zip end record');
}

function hasRecordAt(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  return (
    offset + record.size <= view.byteLength && view.getUint32(offset, true) === record.signature
  );
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
