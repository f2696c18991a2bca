export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickerResult =
  | { status: 'picked'; bytes: Uint8Array }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  /** Asks for permission if needed. The photo is scaled down to fit maxSizePx. */
  pickPhoto(source: PhotoSource, maxSizePx: number): Promise<PhotoPickerResult>;
}
