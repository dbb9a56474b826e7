import { randomUUID } from 'node:crypto';

import type { Adapters } from '../../src/types/adapters.types';
import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeAuthServer } from './fakeAuthServer';
import { createFakeBackupFiles } from './fakeBackupFiles';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeImageRecognizer } from './fakeImageRecognizer';
import { createFakeImageStorage } from './fakeImageStorage';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeLocale } from './fakeLocale';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeScreen } from './fakeScreen';
import { createFakeSettingsStorage } from './fakeSettingsStorage';
import { createFakeShareReceiver } from './fakeShareReceiver';
import { createFakeTokenStorage } from './fakeTokenStorage';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/**
 * One simulated phone and its server. Passing the same result to createServices again
 * simulates a restart: the database, files, settings, token and notifications remain.
 * haptics, splash and systemSettings have no state; observe them with a spy.
 */
export function createFakeAdapters() {
  const clock = createFakeClock();
  const authServer = createFakeAuthServer(clock);
  const database = createFakeDatabase();

  const adapters = {
    apiUrl: 'https://api.tillday.test',
    httpAdapter: authServer.httpAdapter,
    appleSignIn: createFakeAppleSignIn(),
    backupFiles: createFakeBackupFiles(),
    clipboard: createFakeClipboard(),
    clock,
    dateTimePicker: createFakeDateTimePicker(),
    haptics: { triggerLightImpact() {} },
    imagePicker: createFakeImagePicker(),
    imageRecognizer: createFakeImageRecognizer(),
    imageStorage: createFakeImageStorage(),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(),
    notifier: createFakeNotifier(clock),
    openDatabase: database.openConnection,
    random: { generateUuid: (): string => randomUUID() },
    screen: createFakeScreen(),
    settingsStorage: createFakeSettingsStorage(),
    shareReceiver: createFakeShareReceiver(),
    splash: { hideSplash() {} },
    systemSettings: {
      async openAppSettings() {},
      async openNotificationSettings() {},
    },
    tokenStorage: createFakeTokenStorage(),
  } satisfies Adapters;

  return { ...adapters, authServer, database };
}
