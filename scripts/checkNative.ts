/** Checks the iOS and Android release builds as far as that is possible without their SDKs. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import packageJson from '../package.json';
import { compileBytecode } from './compileBytecode';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|server|catalog\/artwork)\/|node_modules\/(react-native-web|react-dom)\//;

function runReactNative(commandArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...commandArguments], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
  const nativePackageNames = Object.keys(packageJson.dependencies).filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(join('node_modules', name)).some((fileName) => fileName.endsWith('.podspec')),
  );
  for (const platform of PLATFORMS) {
    const unlinkedNames = nativePackageNames.filter(
      (name) => !dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`autolinking: ${nativePackageNames.length} native packages on both platforms`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  const outputPath = join(outputDirectory, `${platform}-codegen`);
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`]);
  const entries = readdirSync(outputPath, { recursive: true, withFileTypes: true });
  console.log(
    `${platform}: codegen wrote ${entries.filter((entry) => entry.isFile()).length} files`,
  );
}

function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also skip minification when Hermes compiles the bundle.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${join(outputDirectory, `${platform}-assets`)}`,
  ]);
  checkBundleSources(platform, `${bundlePath}.map`);

  const sizeMb = compileBytecode(bundlePath) / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}

function checkBundleSources(platform: Platform, sourceMapPath: string): void {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexSourceMap;
  const forbiddenPaths = sections
    .flatMap((section) => section.map.sources)
    .map((source) => relative(process.cwd(), source))
    .filter((path) => FORBIDDEN_SOURCE_PATTERN.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} release bundle must not contain ${forbiddenPaths.join(', ')}`);
  }
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'child-meal-menu-native-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, outputDirectory);
    checkReleaseBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
