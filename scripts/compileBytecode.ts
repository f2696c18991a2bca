import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

/** Compiles bundlePath as a release build does, and returns the size of the bytecode in bytes. */
export function compileBytecode(bundlePath: string): number {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}
