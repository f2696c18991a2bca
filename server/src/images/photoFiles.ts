import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ServerConfig } from '../ServerConfig';

export function getPhotoDirectory(config: ServerConfig, familyId: string): string {
  return path.join(config.imageDirectory, familyId);
}

export function getPhotoPath(config: ServerConfig, familyId: string, photoId: string): string {
  return path.join(getPhotoDirectory(config, familyId), `${photoId}.jpg`);
}

/** Renames a temporary file, so that a reader never sees part of a photo. */
export async function writePhotoFile(photoPath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${photoPath}.tmp`;
  await mkdir(path.dirname(photoPath), { recursive: true, mode: 0o700 });
  await writeFile(temporaryPath, content, { flush: true });
  await rename(temporaryPath, photoPath);
}

export function deletePhotoDirectory(config: ServerConfig, familyId: string): Promise<void> {
  return rm(getPhotoDirectory(config, familyId), { recursive: true, force: true });
}
