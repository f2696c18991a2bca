export interface ShareSheet {
  /** Offers the FileStorage file at path for printing, sending or saving, under its own name. */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
}
