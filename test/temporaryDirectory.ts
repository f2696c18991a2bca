import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addCleanup } from './cleanup';

/** Returns an empty directory that is deleted after the test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'child-meal-menu-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
