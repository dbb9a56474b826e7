import { strToU8, zipSync } from 'fflate';

import { buildBenefit } from '../../../test/builders';
import { buildImageBytes } from '../../../test/fakes/imageBytes';
import { suspendCall } from '../../../test/fakes/suspendCall';
import {
  restartServices,
  restoreBackupBytes,
  setUpSignedInPhone,
  waitForBackgroundTasks,
} from '../../../test/serviceSetup';
import { getBenefits, getNotificationTimes } from '../../../test/stateQueries';
import { serializeManifest } from '../../domain/backup/manifest';
import { StorageFullError } from '../../domain/StorageFullError';

const existingBenefit = buildBenefit({
  id: 'existing',
  imagePath: 'existing.png',
  offsets: [0],
});
const SECOND_IMAGE_BYTE = 0xfe;

function buildZip(manifest, entries = {}) {
  return zipSync(
    { 'tillday.json': strToU8(manifest), ...entries },
    { level: 0, mtime: new Date(2027, 0, 8) },
  );
}

function buildBackup(
  secondImage = buildImageBytes({ fillByte: SECOND_IMAGE_BYTE }),
) {
  const benefits = [
    buildBenefit({ id: 'first', imagePath: 'first.png' }),
    buildBenefit({ id: 'second', imagePath: 'second.png' }),
  ];
  return buildZip(serializeManifest(benefits), {
    'first.png': buildImageBytes(),
    'second.png': secondImage,
  });
}

function buildBackupOf(...overrides) {
  return buildZip(
    serializeManifest(overrides.map(fields => buildBenefit(fields))),
  );
}

function corruptSecondImage(bytes) {
  const index = bytes.findIndex((_, offset) =>
    bytes
      .subarray(offset, offset + 16)
      .every(byte => byte === SECOND_IMAGE_BYTE),
  );
  return bytes.with(index, 0);
}

/** Repeats one benefit under distinct ids, without the limits of serializeManifest. */
function buildRepeatedManifest(benefitCount, overrides) {
  const manifest = JSON.parse(serializeManifest([buildBenefit(overrides)]));
  const benefits = Array.from({ length: benefitCount }, (_, index) => ({
    ...manifest.benefits[0],
    id: `copy-${index}`,
  }));
  return JSON.stringify({ ...manifest, benefits });
}

function buildEmptyEntries(entryCount) {
  return Object.fromEntries(
    Array.from({ length: entryCount }, (_, index) => [
      `${index}.png`,
      new Uint8Array(0),
    ]),
  );
}

async function expectUnchangedPhone(services, adapters) {
  await waitForBackgroundTasks();
  expect(getBenefits(services)).toEqual([existingBenefit]);
  expect(await adapters.database.execute('SELECT id FROM benefits')).toEqual([
    { id: 'existing' },
  ]);
  expect([...adapters.imageStorage.files]).toEqual([
    ['existing.png', buildImageBytes()],
  ]);
  expect(getNotificationTimes(adapters)).toEqual(['2027-01-18 09:00']);
  expect(adapters.backupFiles.temporaryFileCount).toBe(0);
}

it.each([
  ['an empty file', 'damaged', () => new Uint8Array(0)],
  ['a file without its last byte', 'damaged', () => buildBackup().slice(0, -1)],
  [
    'a file truncated in the manifest',
    'damaged',
    () => buildBackup().slice(0, 100),
  ],
  [
    'a truncated file whose last image contains a ZIP end record',
    'damaged',
    () =>
      buildBackup(new Uint8Array([...buildImageBytes(), ...zipSync({})])).slice(
        0,
        -30,
      ),
  ],
  ['corrupt image bytes', 'damaged', () => corruptSecondImage(buildBackup())],
  [
    'a missing image entry',
    'damaged',
    () => buildBackupOf({ imagePath: 'missing.png' }),
  ],
  [
    'a manifest that is not JSON',
    'damaged',
    () => buildZip('{"formatVersion":'),
  ],
  [
    'an impossible date',
    'damaged',
    () => buildBackupOf({}, { expiresOn: '2027-02-30' }),
  ],
  [
    'a repeated id',
    'damaged',
    () => buildBackupOf({ id: 'same' }, { id: 'same' }),
  ],
  [
    'a used benefit without usedAt',
    'damaged',
    () => buildBackupOf({ status: 'used' }),
  ],
  [
    "another app's ZIP",
    'notBackup',
    () => zipSync({ 'catima.csv': strToU8('_id,store') }),
  ],
  ['an image file', 'notBackup', () => buildImageBytes()],
  ['a short text file', 'notBackup', () => strToU8('coupon')],
  [
    'a newer format',
    'newerVersion',
    () => buildZip('{"formatVersion":2,"items":{}}'),
  ],
  [
    'an image of 10 MB',
    'tooLarge',
    () => buildBackup(buildImageBytes({ byteCount: 10_000_000 })),
  ],
  [
    'a manifest above 50 MB',
    'tooLarge',
    () => buildZip(' '.repeat(50_000_001)),
  ],
  [
    '5,002 entries',
    'tooManyEntries',
    () => buildZip(serializeManifest([]), buildEmptyEntries(5001)),
  ],
  [
    '5,001 benefits',
    'tooManyEntries',
    () => buildZip(buildRepeatedManifest(5001)),
  ],
])('rejects %s as %s and changes nothing', async (_name, code, buildBytes) => {
  const { adapters, services } = await setUpSignedInPhone([existingBenefit]);

  await expect(
    restoreBackupBytes(services, adapters, buildBytes()),
  ).rejects.toMatchObject({ name: 'BackupError', code });

  await expectUnchangedPhone(services, adapters);
});

it('rejects a file above 2 GB as tooLarge', async () => {
  const { adapters, services } = await setUpSignedInPhone();
  const pickFile = jest
    .spyOn(adapters.backupFiles, 'pickFile')
    .mockResolvedValue({ status: 'tooLarge' });

  await expect(services.restore.restoreBackup(jest.fn())).rejects.toMatchObject(
    { code: 'tooLarge' },
  );

  expect(pickFile).toHaveBeenCalledWith(2_000_000_000);
});

it('rejects a small file that expands to more than 2 GB before it writes an image', async () => {
  const { adapters, services } = await setUpSignedInPhone();
  const bytes = buildZip(
    buildRepeatedManifest(2001, { imagePath: 'shared.png' }),
    { 'shared.png': buildImageBytes({ byteCount: 1_000_000 }) },
  );
  adapters.imageStorage.isDiskFull = true;

  await expect(
    restoreBackupBytes(services, adapters, bytes),
  ).rejects.toMatchObject({ code: 'tooLarge' });
});

function failSecondImageWrite({ imageStorage }) {
  const { writeImage } = imageStorage;
  jest
    .spyOn(imageStorage, 'writeImage')
    .mockImplementationOnce(writeImage)
    .mockImplementationOnce(async (fileName, bytes) => {
      await writeImage(fileName, bytes.slice(0, 10));
      throw new StorageFullError();
    });
}

it.each([
  [
    'the temporary copy',
    ({ backupFiles }) => Object.assign(backupFiles, { isDiskFull: true }),
  ],
  ['the second image', failSecondImageWrite],
  [
    'the rows',
    ({ database }) =>
      database.failStatements(/INTO benefits/, new StorageFullError()),
  ],
])(
  'changes nothing when the disk fills while writing %s',
  async (_name, injectFailure) => {
    const { adapters, services } = await setUpSignedInPhone([existingBenefit]);
    injectFailure(adapters);

    await expect(
      restoreBackupBytes(services, adapters, buildBackup()),
    ).rejects.toThrow(StorageFullError);

    await expectUnchangedPhone(services, adapters);
  },
);

it('changes nothing after a restart between the images and the rows', async () => {
  const { adapters, services } = await setUpSignedInPhone([existingBenefit]);
  const suspension = suspendCall(adapters.database, 'execute', /INTO benefits/);

  restoreBackupBytes(services, adapters, buildBackup());
  await suspension;

  await expectUnchangedPhone(await restartServices(adapters), adapters);
});
