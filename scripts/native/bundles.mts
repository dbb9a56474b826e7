import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { readText, runCommand } from './io.mts';

type Platform = 'android' | 'ios';
type IndexSourceMap = { sections: { map: { sources: string[] } }[] };

const API_URL = 'https://api.tillday.invalid';
/** Matches "dev/sampleData.ts" and "src/App.test.tsx". */
const DEVELOPMENT_SOURCE_PATTERN =
  /^(benchmarks|dev|e2e|scripts|test)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_DIRECTORIES: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

function createReleaseBundle(
  platform: Platform,
  bundlePath: string,
  apiUrl: string | undefined,
): void {
  runCommand(
    'react-native',
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { TILLDAY_API_URL: apiUrl },
  );
}

function compileToBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescDirectory = HERMESC_DIRECTORIES[host];
  if (!hermescDirectory) {
    console.warn(
      `SKIP Hermes bytecode: hermes-compiler has no binary for ${host}`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`,
    ['-emit-binary', '-O', '-w', `-out=${bytecodePath}`, bundlePath],
  );
  console.log(
    `     ${path.basename(bytecodePath)}: ${statSync(bytecodePath).size} bytes`,
  );
}

export function checkReleaseApiUrlIsRequired(outputDirectory: string): void {
  for (const apiUrl of [undefined, 'http://api.tillday.invalid']) {
    assert.throws(
      () =>
        createReleaseBundle(
          'android',
          path.join(outputDirectory, 'rejected.bundle'),
          apiUrl,
        ),
      /needs TILLDAY_API_URL to be an https:\/\/ URL/,
    );
  }
}

export function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  createReleaseBundle(platform, bundlePath, API_URL);

  const sourceMap: IndexSourceMap = JSON.parse(readText(`${bundlePath}.map`));
  const sourcePaths = sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source));
  assert(
    sourcePaths.includes('src/App.tsx'),
    'The source map does not list src/App.tsx',
  );
  assert.deepEqual(
    sourcePaths.filter(sourcePath =>
      DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
    ),
    [],
  );
  assert(
    readText(bundlePath).includes(API_URL),
    'The bundle does not contain TILLDAY_API_URL',
  );

  compileToBytecode(bundlePath);
}
