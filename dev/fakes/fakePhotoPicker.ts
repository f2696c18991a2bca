import type { PhotoPicker, PhotoPickerResult, PhotoSource } from '../../app/services/PhotoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  requestedSources: PhotoSource[];
  enqueueResult(result: PhotoPickerResult): void;
}

/** With no result enqueued, a pick goes to interactivePicker, or is cancelled if there is none. */
export function createFakePhotoPicker(interactivePicker?: PhotoPicker): FakePhotoPicker {
  const requestedSources: PhotoSource[] = [];
  const results: PhotoPickerResult[] = [];
  return {
    requestedSources,
    async pickPhoto(source, maxSizePx) {
      requestedSources.push(source);
      const result = results.shift() ?? (await interactivePicker?.pickPhoto(source, maxSizePx));
      return result ?? { status: 'cancelled' };
    },
    enqueueResult(result) {
      results.push(result);
    },
  };
}
