import type { DocumentPicker } from '../../../app/services/DocumentPicker';
import type { FileStorage } from '../../../app/services/FileStorage';
import type { PhotoPicker } from '../../../app/services/PhotoPicker';
import { readBlobBytes } from './indexedDbFiles';

export const fileInputPhotoPicker: PhotoPicker = {
  async pickPhoto(_source, maxSizePx) {
    const file = await pickFile('image/*');
    return file
      ? { status: 'picked', bytes: await readBlobBytes(await resizePhoto(file, maxSizePx)) }
      : { status: 'cancelled' };
  },
};

export function createFileInputDocumentPicker(files: FileStorage): DocumentPicker {
  return {
    async pickDocument(destinationPath) {
      const file = await pickFile('*/*');
      if (!file) {
        return 'cancelled';
      }
      await files.writeFile(destinationPath, await readBlobBytes(file));
      return 'picked';
    },
  };
}

function pickFile(acceptedTypes: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function resizePhoto(file: File, maxSizePx: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
