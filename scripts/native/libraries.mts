import assert from 'node:assert/strict';
import { globSync } from 'node:fs';

import { readText, runCommand } from './io.mts';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { name: string; platforms: Record<'android' | 'ios', object | null> }
  >;
}

/** Matches "- (void)recognizeImage:(NSString *)imageUri", up to its semicolon. */
const RECOGNITION_METHOD_PATTERN = /^- \(void\)recognize[^;]+/gm;
/** Matches the space in "NSString *". */
const WHITESPACE_PATTERN = /\s/g;

export function checkPatches(): void {
  // A warning means that the installed version differs from the version in the patch's file name.
  runCommand('patch-package', ['--error-on-fail', '--error-on-warn']);
}

export function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(
    runCommand('react-native', ['config']),
  );
  const listUnlinkedNames = (platform: 'android' | 'ios') =>
    Object.values(config.dependencies)
      .filter(({ platforms }) => !platforms[platform])
      .map(({ name }) => name)
      .sort();

  assert.deepEqual(listUnlinkedNames('android'), []);
  assert.deepEqual(listUnlinkedNames('ios'), [
    '@react-native-ml-kit/barcode-scanning',
    '@react-native-ml-kit/text-recognition',
  ]);
}

function readGeneratedFile(directory: string, fileName: string): string {
  const [filePath] = globSync(`**/${fileName}`, { cwd: directory });
  assert(filePath, `Codegen did not generate ${fileName}`);
  return readText(`${directory}/${filePath}`);
}

function removeWhitespace(text: string): string {
  return text.replace(WHITESPACE_PATTERN, '');
}

export function checkCodegen(outputDirectory: string): void {
  // Without --forceOutputPath, React Native's own artifacts are written into node_modules.
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);

  assert.match(
    readGeneratedFile(outputDirectory, 'NativeVisionRecognizerSpec.java'),
    /recognizeImage/,
  );
  assert.match(
    readGeneratedFile(outputDirectory, 'RCTModuleProviders.mm'),
    /@"VisionRecognizer": @"TLDVisionRecognizer"/,
  );

  const declarations = readGeneratedFile(
    outputDirectory,
    'TilldaySpecs.h',
  ).match(RECOGNITION_METHOD_PATTERN);
  const implementation = removeWhitespace(
    readText('ios/Tillday/TLDVisionRecognizer.mm'),
  );
  assert(declarations, 'TilldaySpecs.h declares no recognition method');
  for (const declaration of declarations) {
    assert(
      implementation.includes(removeWhitespace(declaration)),
      `TLDVisionRecognizer does not implement ${declaration}`,
    );
  }
}
