import assert from 'node:assert/strict';
import { existsSync, globSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';

import { readText } from './io.mts';

/** The properties that these checks read. Each `isa` has a subset of them. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree: string;
  children?: string[];
  mainGroup: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
  buildPhases: string[];
  dependencies: string[];
  target: string;
  files: string[];
  fileRef: string;
}

/** Matches "13B07F861A680F5B00A75B9A". */
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

const projectText = readText('ios/Tillday.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseProject(projectText) as unknown as {
  objects: Record<string, ProjectObject>;
  rootObject: string;
};

function readPlist(filePath: string): Record<string, unknown> {
  return parsePlist(readText(path.join('ios', filePath))) as Record<
    string,
    unknown
  >;
}

function getTarget(targetName: string): ProjectObject {
  const target = Object.values(objects).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  assert(target, `The project has no target named ${targetName}`);
  return target;
}

function listBuildSettings({
  buildConfigurationList,
}: ProjectObject): Record<string, string>[] {
  return objects[buildConfigurationList].buildConfigurations.map(
    id => objects[id].buildSettings,
  );
}

function listPhaseFileNames(target: ProjectObject, phaseIsa: string): string[] {
  return target.buildPhases
    .filter(id => objects[id].isa === phaseIsa)
    .flatMap(id => objects[id].files)
    .map(id => objects[objects[id].fileRef])
    .map(file => file.name ?? file.path ?? '');
}

/** Omits SDK frameworks, build products and the files that pod install generates. */
function listFilePaths(object: ProjectObject, parentPath: string): string[] {
  if (object.sourceTree !== '<group>' || object.path === 'Pods') {
    return [];
  }
  const objectPath = path.join(parentPath, object.path ?? '');
  return (
    object.children?.flatMap(id => listFilePaths(objects[id], objectPath)) ?? [
      objectPath,
    ]
  );
}

function checkReferences(): void {
  const schemeText = readText(
    'ios/Tillday.xcodeproj/xcshareddata/xcschemes/Tillday.xcscheme',
  );
  for (const [id] of (projectText + schemeText).matchAll(OBJECT_ID_PATTERN)) {
    assert(id in objects, `Object ${id} is referenced but not defined`);
  }
  for (const filePath of listFilePaths(
    objects[objects[rootObject].mainGroup],
    'ios',
  )) {
    assert(
      existsSync(filePath),
      `The project references the missing file ${filePath}`,
    );
  }
}

function checkTarget(
  target: ProjectObject,
  extraSourceGlobs: string[] = [],
): void {
  const sourceNames = globSync([
    `ios/{${target.name},Shared}/*.{swift,m,mm}`,
    ...extraSourceGlobs,
  ]).map(filePath => path.basename(filePath));
  assert.deepEqual(
    listPhaseFileNames(target, 'PBXSourcesBuildPhase').sort(),
    sourceNames.sort(),
  );
  assert(
    listPhaseFileNames(target, 'PBXResourcesBuildPhase').includes(
      'PrivacyInfo.xcprivacy',
    ),
    `${target.name} does not bundle its privacy manifest`,
  );
  assert.equal(
    readPlist(`${target.name}/PrivacyInfo.xcprivacy`).NSPrivacyTracking,
    false,
  );

  // react-native-share-menu derives the App Group from the app's bundle identifier.
  const appGroup = `group.${listBuildSettings(getTarget('Tillday'))[0].PRODUCT_BUNDLE_IDENTIFIER}`;
  const { version } = JSON.parse(readText('app.json'));
  for (const [index, targetSettings] of listBuildSettings(target).entries()) {
    const settings = {
      ...listBuildSettings(objects[rootObject])[index],
      ...targetSettings,
    };
    assert.equal(
      settings.MARKETING_VERSION,
      version,
      `MARKETING_VERSION of ${target.name} must equal ${version}, the version in app.json`,
    );
    assert.equal(
      readPlist(settings.INFOPLIST_FILE).AppGroupIdentifier,
      appGroup,
    );
    assert.deepEqual(
      readPlist(settings.CODE_SIGN_ENTITLEMENTS)[
        'com.apple.security.application-groups'
      ],
      [appGroup],
    );
  }
}

function checkFonts(appTarget: ProjectObject): void {
  const fontNames = readdirSync('assets/fonts');
  const resourceNames = listPhaseFileNames(appTarget, 'PBXResourcesBuildPhase');
  assert.deepEqual(
    fontNames.filter(fontName => !resourceNames.includes(fontName)),
    [],
  );
  // The icon library's pod copies its own font into the app.
  assert.deepEqual(
    readPlist('Tillday/Info.plist').UIAppFonts,
    [...fontNames, 'MaterialDesignIcons.ttf'].sort(),
  );
}

export function checkXcodeProject(): void {
  const appTarget = getTarget('Tillday');
  checkReferences();
  checkTarget(appTarget, ['src/native/cpp/*.cpp']);
  checkTarget(getTarget('ShareExtension'));
  checkFonts(appTarget);
  assert.deepEqual(
    appTarget.dependencies.map(id => objects[objects[id].target].name),
    ['ShareExtension'],
  );
  assert.deepEqual(listPhaseFileNames(appTarget, 'PBXCopyFilesBuildPhase'), [
    'ShareExtension.appex',
  ]);
}
