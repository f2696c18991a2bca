/** The app's private files. Paths are relative, because the app's directory moves on an update. */
export interface FileStorage {
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than length bytes at the end of the file. */
  readFileRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  getFileSize(path: string): Promise<number>;
  /** Creates missing directories. After a crash the file is complete or absent. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends to an existing file. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the names of the files in directory; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. Succeeds if path does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI that Image can load. It is valid until the app exits and is never stored. */
  getUri(path: string): string;
}
