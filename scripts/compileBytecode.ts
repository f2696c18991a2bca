import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

/** The source map takes the debug information, a fifth of the size, out of the bytecode. */
const RELEASE_FLAGS = ['-emit-binary', '-O', '-output-source-map'];

/** Compiles bundlePath as a release build does, and returns the size of the bytecode in bytes. */
export function compileBytecode(bundlePath: string): number {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [...RELEASE_FLAGS, '-w', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}
