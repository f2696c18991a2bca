/** Gradle and Xcode run this in each release build. Usage: checkRelease.ts android|ios */
import { existsSync } from 'node:fs';
import appSettings from '../app.json';
import { listAndroidErrors, listIosErrors } from './releaseSettings';

const listErrors = process.argv[2] === 'ios' ? listIosErrors : listAndroidErrors;
for (const error of listErrors({ appSettings, environment: process.env, hasFile: existsSync })) {
  // Xcode lists a line as a build error if it starts with "error:".
  console.error(`error: ${error}. See docs/devices.md.`);
  process.exitCode = 1;
}
