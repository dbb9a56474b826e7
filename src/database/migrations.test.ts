import { readFileSync } from 'node:fs';

import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { buildImageBytes } from '../../test/fakes/imageBytes';
import { launchServices, restartServices } from '../../test/serviceSetup';
import { VERSION_1_BENEFITS } from '../../test/fixtures/database/version1Benefits';
import version1Settings from '../../test/fixtures/database/version1Settings.json';
import {
  getImageFileNames,
  getNotificationTimes,
} from '../../test/stateQueries';

const VERSION_1_DUMP = readFileSync(
  require.resolve('../../test/fixtures/database/version1.sql'),
  'utf8',
);

async function setUpVersion1Phone() {
  const adapters = createFakeAdapters();
  for (const statement of VERSION_1_DUMP.trim().split(';\n')) {
    await adapters.database.execute(statement);
  }
  for (const [key, value] of Object.entries(version1Settings)) {
    adapters.settingsStorage.items.set(key, value);
  }
  adapters.imageStorage.files.set('active.png', buildImageBytes());
  adapters.imageStorage.files.set('queued.png', buildImageBytes());
  return adapters;
}

async function readSchema({ database }) {
  const [{ user_version: version }] = await database.execute(
    'PRAGMA user_version',
  );
  const rows = await database.execute(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
  );
  return { version, statements: rows.map(row => row.sql.replace(/\s+/g, ' ')) };
}

describe('a phone with version 1 data', () => {
  it('upgrades to the schema of a new installation', async () => {
    const upgradedAdapters = await setUpVersion1Phone();
    const newAdapters = createFakeAdapters();

    await restartServices(upgradedAdapters);
    await restartServices(newAdapters);

    expect(await readSchema(upgradedAdapters)).toEqual(
      await readSchema(newAdapters),
    );
  });

  it.each([
    ['benefits', { benefits: VERSION_1_BENEFITS }],
    [
      'session',
      {
        account: {
          userId: 'user-1',
          email: 'user@example.com',
          signInMethod: 'email',
        },
      },
    ],
    [
      'imports',
      {
        queue: [
          {
            position: 3,
            imagePath: 'queued.png',
            sourceText: 'Latte',
            barcodes: [{ format: 'code128', value: '482190357716' }],
          },
        ],
      },
    ],
    ['settings', { defaultOffsets: [14, 3], reminderTime: '20:30' }],
    [
      'deviceSettings',
      { lastSignInMethod: 'email', hasRequestedNotificationPermission: true },
    ],
  ])('loads the %s store', async (storeName, expected) => {
    const { stores } = await restartServices(await setUpVersion1Phone());

    expect(stores[storeName].getState()).toMatchObject(expected);
  });

  it('keeps the images', async () => {
    const adapters = await setUpVersion1Phone();

    await restartServices(adapters);

    expect(getImageFileNames(adapters)).toEqual(['active.png', 'queued.png']);
  });

  it('schedules the reminders at the stored local time', async () => {
    const adapters = await setUpVersion1Phone();

    await restartServices(adapters);

    expect(getNotificationTimes(adapters)).toEqual([
      '2027-08-17 20:30',
      '2027-08-31 20:30',
    ]);
  });
});

it('refuses a newer database without changing it or the images', async () => {
  const adapters = await setUpVersion1Phone();
  await adapters.database.execute('PRAGMA user_version = 999');
  adapters.database.executedSql = [];

  const { stores } = await restartServices(adapters);

  expect(stores.app.getState().launchStatus).toBe('failed');
  expect(adapters.database.executedSql).toEqual([
    'PRAGMA secure_delete = ON',
    'PRAGMA user_version',
  ]);
  expect(getImageFileNames(adapters)).toEqual(['active.png', 'queued.png']);
});

describe.each([/CREATE TABLE reminders/, /user_version =/, /COMMIT/])(
  'a migration that fails at %s',
  pattern => {
    async function launchWithFailure() {
      const adapters = createFakeAdapters();
      adapters.database.failStatements(pattern);
      const services = await launchServices(adapters);
      adapters.database.clearFailure();
      return { adapters, services };
    }

    it('rolls back', async () => {
      const { adapters } = await launchWithFailure();

      expect(await readSchema(adapters)).toEqual({
        version: 0,
        statements: [],
      });
    });

    it('succeeds on a retry', async () => {
      const { services } = await launchWithFailure();

      await services.app.launchApp();

      expect(services.stores.app.getState().launchStatus).toBe('ready');
    });
  },
);
