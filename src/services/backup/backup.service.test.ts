import { strFromU8, unzipSync } from 'fflate';

import { buildBenefit } from '../../../test/builders';
import { buildImageBytes } from '../../../test/fakes/imageBytes';
import { suspendCall } from '../../../test/fakes/suspendCall';
import {
  restartServices,
  saveBackupBytes,
  seedBenefits,
  setUpSignedInPhone,
  switchAccount,
  waitForBackgroundTasks,
} from '../../../test/serviceSetup';
import { StorageFullError } from '../../domain/StorageFullError';

const benefits = [
  buildBenefit({ id: 'first', imagePath: 'first.png' }),
  buildBenefit({ id: 'second', imagePath: 'second.png' }),
];

async function saveAndUnzip(services, adapters) {
  const { 'tillday.json': manifest, ...images } = unzipSync(
    await saveBackupBytes(services, adapters),
  );
  return {
    ...JSON.parse(strFromU8(manifest)),
    imageNames: Object.keys(images),
  };
}

it("saves only the signed-in account's benefits and images", async () => {
  const { adapters, services } = await setUpSignedInPhone(benefits);
  await switchAccount(services, adapters, 'second@example.com');
  await seedBenefits(services, [
    buildBenefit({ id: 'own', imagePath: 'own.png' }),
  ]);

  expect(await saveAndUnzip(services, adapters)).toMatchObject({
    formatVersion: 1,
    benefits: [{ id: 'own' }],
    imageNames: ['own.png'],
  });
});

it('saves a benefit whose image file is missing', async () => {
  const { adapters, services } = await setUpSignedInPhone(benefits);
  adapters.imageStorage.files.delete('first.png');

  expect(await saveAndUnzip(services, adapters)).toMatchObject({
    benefits: [{ imagePath: null }, { imagePath: 'second.png' }],
    imageNames: ['second.png'],
  });
});

it('reports progress after each benefit', async () => {
  const { services } = await setUpSignedInPhone(benefits);
  const onProgress = jest.fn();

  await services.backup.saveBackup(onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 1, totalCount: 2 },
    { completedCount: 2, totalCount: 2 },
  ]);
});

it('writes each image to the file before it reads the next', async () => {
  const { adapters, services } = await setUpSignedInPhone(benefits);
  const unwrittenImages = new Set();
  const heldImageCounts = [];
  adapters.imageStorage.readImage = async () => {
    const bytes = buildImageBytes();
    heldImageCounts.push(unwrittenImages.add(bytes).size);
    return bytes;
  };
  adapters.backupFiles.createTemporaryFile = async () => ({
    appendBytes: bytes =>
      waitForBackgroundTasks().then(() => unwrittenImages.delete(bytes)),
    saveWithDialog: async () => true,
  });

  await services.backup.saveBackup(jest.fn());

  expect(heldImageCounts).toEqual([1, 1]);
});

it.each([
  ['a save', {}, { value: true }],
  ['a cancelled dialog', { isSaveCancelled: true }, { value: false }],
  ['a full disk', { isDiskFull: true }, { reason: new StorageFullError() }],
])(
  'leaves no temporary copy after %s',
  async (_name, fileState, expectedResult) => {
    const { adapters, services } = await setUpSignedInPhone(benefits);
    Object.assign(adapters.backupFiles, fileState);

    const [result] = await Promise.allSettled([
      services.backup.saveBackup(jest.fn()),
    ]);

    expect(result).toMatchObject(expectedResult);
    expect(adapters.backupFiles.temporaryFileCount).toBe(0);
  },
);

it('deletes the temporary copy of an interrupted save at the next launch', async () => {
  const { adapters, services } = await setUpSignedInPhone(benefits);
  const suspension = suspendCall(adapters.imageStorage, 'readImage');
  services.backup.saveBackup(jest.fn());
  await suspension;

  await restartServices(adapters);

  expect(adapters.backupFiles.temporaryFileCount).toBe(0);
});

it('reports a saved file as saved when only the cleanup fails', async () => {
  const { adapters, services } = await setUpSignedInPhone(benefits);
  jest
    .spyOn(adapters.backupFiles, 'deleteTemporaryFiles')
    .mockRejectedValue(new Error('EBUSY'));

  expect(await services.backup.saveBackup(jest.fn())).toBe(true);
});

it.each([
  ['tooManyEntries', 5001, null],
  ['tooLarge', 340, '가'.repeat(50_000)],
])(
  'refuses with %s to save a file that could not be restored',
  async (code, benefitCount, sourceText) => {
    const { adapters, services } = await setUpSignedInPhone();
    services.stores.benefits.setState({
      benefits: Array.from({ length: benefitCount }, () =>
        buildBenefit({ sourceText }),
      ),
    });

    await expect(services.backup.saveBackup(jest.fn())).rejects.toMatchObject({
      code,
    });

    expect(adapters.backupFiles.savedFiles).toEqual([]);
  },
);
