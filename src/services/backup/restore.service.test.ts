import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import { buildBenefit, buildVariedBenefits } from '../../../test/builders';
import { buildImageBytes } from '../../../test/fakes/imageBytes';
import {
  restartServices,
  restoreBackupBytes,
  saveBackupBytes,
  setUpSignedInPhone,
  switchAccount,
  waitForBackgroundTasks,
} from '../../../test/serviceSetup';
import { VERSION_1_BENEFITS } from '../../../test/fixtures/database/version1Benefits';
import { getBenefits, getImageFileNames } from '../../../test/stateQueries';

// "3b241101-e2bb-4255-8caf-4136c566a962.png"
const GENERATED_FILE_NAME = /^[0-9a-f-]{36}\.(jpg|png)$/;

async function createBackup(benefits) {
  const { adapters, services } = await setUpSignedInPhone(benefits);
  return {
    adapters,
    services,
    bytes: await saveBackupBytes(services, adapters),
  };
}

async function restoreOnNewPhone(bytes) {
  const { adapters, services } = await setUpSignedInPhone();
  await restoreBackupBytes(services, adapters, bytes);
  await waitForBackgroundTasks();
  return { adapters, services };
}

/** Replaces each imagePath, which a restore generates, with the file's bytes. */
function getBenefitsWithImages(services) {
  return getBenefits(services).map(({ imagePath, ...fields }) => ({
    ...fields,
    image: services.adapters.imageStorage.files.get(imagePath),
  }));
}

describe('a backup of 150 benefits with images', () => {
  let source;
  beforeAll(async () => {
    source = await createBackup(
      buildVariedBenefits(150).map(benefit => ({
        ...benefit,
        imagePath: `${benefit.id}.png`,
      })),
    );
  });

  it('restores into an empty app with equal fields and identical images', async () => {
    const { adapters } = await restoreOnNewPhone(source.bytes);

    expect(adapters.imageStorage.files.size).toBe(150);
    expect(getBenefitsWithImages(await restartServices(adapters))).toEqual(
      getBenefitsWithImages(source.services),
    );
  });

  it('rebuilds the reminders', async () => {
    const { adapters } = await restoreOnNewPhone(source.bytes);

    expect(adapters.notifier.pendingNotifications).toHaveLength(50);
    expect(adapters.notifier.pendingNotifications).toEqual(
      source.adapters.notifier.pendingNotifications,
    );
  });

  it('leaves no temporary copy', async () => {
    const { adapters } = await restoreOnNewPhone(source.bytes);

    expect(adapters.backupFiles.temporaryFileCount).toBe(0);
  });

  it('reports progress after each benefit', async () => {
    const { adapters, services } = await setUpSignedInPhone();
    const onProgress = jest.fn();
    adapters.backupFiles.queuePickedFile(source.bytes);

    await services.restore.restoreBackup(onProgress);

    expect(onProgress).toHaveBeenNthCalledWith(1, {
      completedCount: 1,
      totalCount: 150,
    });
    expect(onProgress).toHaveBeenLastCalledWith({
      completedCount: 150,
      totalCount: 150,
    });
  });

  it('reads only one entry between two image writes', async () => {
    const { adapters, services } = await setUpSignedInPhone();
    const readByteCounts = [0];
    async function readBytes(offset, length) {
      readByteCounts[readByteCounts.length - 1] += length;
      return source.bytes.slice(offset, offset + length);
    }
    adapters.backupFiles.pickFile = async () => ({
      status: 'picked',
      file: { byteCount: source.bytes.length, readBytes },
    });
    adapters.imageStorage.writeImage = () =>
      waitForBackgroundTasks().then(() => readByteCounts.push(0));

    await services.restore.restoreBackup(jest.fn());

    // An entry is a 30-byte header and a 256-byte image.
    expect(readByteCounts.slice(1, -1)).toEqual(Array(149).fill(286));
  });
});

it('restores the frozen version 1 file', async () => {
  const bytes = readFileSync(
    require.resolve('../../../test/fixtures/backup/version1.zip'),
  );
  const [activeBenefit, ...archivedBenefits] = VERSION_1_BENEFITS;

  const { adapters, services } = await restoreOnNewPhone(new Uint8Array(bytes));

  const [[imagePath, image]] = adapters.imageStorage.files;
  expect(getBenefits(services)).toEqual([
    { ...activeBenefit, imagePath },
    ...archivedBenefits,
  ]);
  expect(image).toEqual(buildImageBytes());
});

it('adds what is missing and overwrites nothing', async () => {
  const deletedBenefit = buildBenefit({ id: 'deleted' });
  const { adapters, services, bytes } = await createBackup([
    buildBenefit({ id: 'used', imagePath: 'used.png' }),
    deletedBenefit,
  ]);
  await services.benefits.markBenefitUsed('used');
  await services.benefits.deleteBenefit(deletedBenefit);

  const result = await restoreBackupBytes(services, adapters, bytes);

  expect(result).toEqual({ addedCount: 1, existingCount: 1 });
  expect(getBenefits(services)).toMatchObject([
    { id: 'used', status: 'used' },
    deletedBenefit,
  ]);
  expect(getImageFileNames(adapters)).toEqual(['used.png']);
});

it('gives another account on the same phone an independent copy', async () => {
  const benefit = buildBenefit({ imagePath: 'latte.png' });
  const { adapters, services, bytes } = await createBackup([benefit]);
  await switchAccount(services, adapters, 'second@example.com');

  await restoreBackupBytes(services, adapters, bytes);
  const [copy] = getBenefits(services);
  await services.benefits.deleteBenefit(copy);
  await switchAccount(services, adapters, 'user@example.com');

  expect(copy).toEqual({
    ...benefit,
    userId: 'user-2',
    imagePath: expect.stringMatching(GENERATED_FILE_NAME),
  });
  expect(getBenefits(services)).toEqual([benefit]);
  expect(getImageFileNames(adapters)).toEqual(['latte.png']);
});

it('archives a benefit that expired after the backup was saved', async () => {
  const { bytes } = await createBackup([buildBenefit()]);
  const { adapters, services } = await setUpSignedInPhone();
  adapters.clock.advanceTime({ days: 11 });

  await restoreBackupBytes(services, adapters, bytes);

  expect(getBenefits(services)).toMatchObject([{ status: 'expired' }]);
});

it.each([
  '../../x',
  '/etc/x.png',
  '..\\..\\x.png',
  'x.png/../../database/tillday.sqlite',
  '__proto__',
])('does not use the entry name %s as a file path', async entryName => {
  const { bytes } = await createBackup([
    buildBenefit({ id: entryName, imagePath: entryName }),
  ]);

  const { adapters } = await restoreOnNewPhone(bytes);

  expect(getImageFileNames(adapters)).toEqual([
    expect.stringMatching(GENERATED_FILE_NAME),
  ]);
});

it('restores an image that contains every ZIP signature', async () => {
  const source = await createBackup([buildBenefit({ imagePath: 'latte.png' })]);
  const image = new Uint8Array([...buildImageBytes(), ...source.bytes]);
  source.adapters.imageStorage.files.set('latte.png', image);

  const { adapters } = await restoreOnNewPhone(
    await saveBackupBytes(source.services, source.adapters),
  );

  expect([...adapters.imageStorage.files.values()]).toEqual([image]);
});

it('restores a backup that another tool has compressed', async () => {
  const source = await createBackup(buildVariedBenefits(3));

  const { services } = await restoreOnNewPhone(
    zipSync(unzipSync(source.bytes), { level: 9 }),
  );

  expect(getBenefitsWithImages(services)).toEqual(
    getBenefitsWithImages(source.services),
  );
});

it('resolves to null when the user cancels the file dialog', async () => {
  const { services } = await setUpSignedInPhone();

  expect(await services.restore.restoreBackup(jest.fn())).toBeNull();
});
