export interface DocumentPicker {
  /** Copies the file that the user picks to destinationPath in FileStorage. */
  pickDocument(destinationPath: string): Promise<'picked' | 'cancelled'>;
}
