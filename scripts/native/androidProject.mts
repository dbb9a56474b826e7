import assert from 'node:assert/strict';
import { globSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';

import { readText } from './io.mts';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const JNI_DIRECTORY = 'android/app/src/main/jni';
const RESOURCE_GLOB = 'android/app/src/main/res/*/*';
/** Matches "@color/brand", but not a resource of AppCompat, whose names start with "abc_". */
const APP_RESOURCE_PATTERN = /@[a-z]+\/(?!abc_)\w+/g;
/** Captures the name in "smallIcon: 'ic_notification'". */
const SMALL_ICON_PATTERN = /smallIcon: '(\w+)'/;
/** Matches "../cpp/TimeZoneCache.cpp". */
const CPP_PATH_PATTERN = /\S+\.cpp/g;

function parseElements(filePath: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return [
    ...parser
      .parseFromString(readText(filePath), 'text/xml')
      .getElementsByTagName('*'),
  ];
}

function listDefinedResources(filePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  return resourceType === 'values'
    ? parseElements(filePath).map(
        element => `@${element.tagName}/${element.getAttribute('name')}`,
      )
    : [`@${resourceType}/${path.parse(filePath).name}`];
}

function checkResourceReferences(): void {
  const resources = new Set(
    globSync(RESOURCE_GLOB).flatMap(listDefinedResources),
  );
  for (const filePath of [MANIFEST_PATH, ...globSync(`${RESOURCE_GLOB}.xml`)]) {
    const [rootElement] = parseElements(filePath);
    for (const [reference] of rootElement
      .toString()
      .matchAll(APP_RESOURCE_PATTERN)) {
      assert(
        resources.has(reference),
        `${filePath} references the undefined resource ${reference}`,
      );
    }
  }

  const smallIcon = SMALL_ICON_PATTERN.exec(
    readText('src/native/notifier.ts'),
  )?.[1];
  assert(
    resources.has(`@drawable/${smallIcon}`),
    `smallIcon ${smallIcon} is not a drawable`,
  );
}

function checkMetricsUploadIsRemoved(): void {
  const removedClassNames = parseElements(MANIFEST_PATH)
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name') ?? '')
    .filter(name =>
      name.startsWith('com.google.android.datatransport.runtime.'),
    )
    .map(name => name.split('.').at(-1));

  assert.deepEqual(removedClassNames, [
    'TransportBackendDiscovery',
    'JobInfoSchedulerService',
    'AlarmManagerSchedulerBroadcastReceiver',
  ]);
}

function checkCppSources(): void {
  const sourcePaths = readText(`${JNI_DIRECTORY}/CMakeLists.txt`)
    .match(CPP_PATH_PATTERN)
    ?.map(sourcePath => path.join(JNI_DIRECTORY, sourcePath));
  assert.deepEqual(
    sourcePaths?.sort(),
    globSync('src/native/cpp/*.cpp').sort(),
  );
}

export function checkAndroidProject(): void {
  checkResourceReferences();
  checkMetricsUploadIsRemoved();
  checkCppSources();
  assert.match(
    readText('android/app/build.gradle'),
    /versionName appVersion$/m,
    'versionName must be read from app.json',
  );
}
