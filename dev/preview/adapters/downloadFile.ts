import type { SharedFile } from '../../fakes/fakeShareSheet';

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}
