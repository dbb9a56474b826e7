// Checks the phone projects without a platform SDK. No check compiles native code.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './androidProject.mts';
import {
  checkReleaseApiUrlIsRequired,
  checkReleaseBundle,
} from './bundles.mts';
import { checkAutolinking, checkCodegen, checkPatches } from './libraries.mts';
import { checkXcodeProject } from './xcodeProject.mts';

const CHECKS: Record<string, (outputDirectory: string) => void> = {
  Patches: checkPatches,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Xcode project': checkXcodeProject,
  'Android project': checkAndroidProject,
  'Release API URL': checkReleaseApiUrlIsRequired,
  'iOS release bundle': directory => checkReleaseBundle('ios', directory),
  'Android release bundle': directory =>
    checkReleaseBundle('android', directory),
};

mkdirSync('build', { recursive: true });
const outputDirectory = mkdtempSync(path.resolve('build/native-check-'));

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    runCheck(outputDirectory);
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}\n${error}`);
    process.exitCode = 1;
  }
}

rmSync(outputDirectory, { recursive: true });
