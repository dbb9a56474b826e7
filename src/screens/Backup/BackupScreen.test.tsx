import { act, screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { pressAndroidBack } from '../../../test/app/androidBack';
import {
  closeBackupScreen,
  createBackupFile,
  openBackupScreen,
  restoreFile,
} from '../../../test/app/backupActions';
import { buildCouponText, buildImageBenefit } from '../../../test/app/coupons';
import { getButton, getHeading, getRowTitles } from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import { shareText } from '../../../test/app/systemEvents';
import { pressButton } from '../../../test/app/userActions';

const BENEFITS = [
  buildImageBenefit({
    title: 'Cake',
    imagePath: 'cake.png',
    expiresOn: '2027-02-01',
  }),
  buildImageBenefit({
    title: 'Latte',
    imagePath: 'latte.png',
    expiresOn: '2027-02-02',
  }),
];

async function renderBackup(benefits = []) {
  const adapters = await renderApp(benefits);
  await openBackupScreen();
  return adapters;
}

/** Blocks the second call of an ImageStorage method until the returned function is called. */
function blockSecondCall({ imageStorage }, methodName) {
  const { promise, resolve } = Promise.withResolvers();
  const method = imageStorage[methodName];
  jest
    .spyOn(imageStorage, methodName)
    .mockImplementationOnce(method)
    .mockImplementationOnce((...parameters) =>
      promise.then(() => method(...parameters)),
    );
  return () => act(async () => resolve());
}

it.each([
  /^Signing in doesn't move your benefits/,
  'The file holds usable coupon numbers',
])('explains: %s', async text => {
  await renderBackup();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('saving', () => {
  it('is disabled without benefits', async () => {
    await renderBackup();

    expect(getButton('Save backup file')).toBeDisabled();
  });

  it('saves one ZIP file and says so', async () => {
    const { backupFiles } = await renderBackup(BENEFITS);

    await pressButton('Save backup file');

    expect(screen.getByText('Backup file saved')).toBeOnTheScreen();
    expect(backupFiles.savedFiles).toMatchObject([
      { fileName: 'Tillday-2027-01-08.zip' },
    ]);
  });

  it('shows progress', async () => {
    blockSecondCall(await renderBackup(BENEFITS), 'readImage');

    await pressButton('Save backup file');

    expect(
      screen.getByRole('progressbar', { name: '1 of 2 benefits' }),
    ).toHaveAccessibilityValue({ now: 50 });
  });

  it('shows no result when the file dialog is cancelled', async () => {
    const { backupFiles } = await renderBackup(BENEFITS);
    backupFiles.isSaveCancelled = true;

    await pressButton('Save backup file');

    expect(
      screen.queryByText(/^(Backup file saved|Couldn't save)/),
    ).not.toBeOnTheScreen();
    expect(getButton('Save backup file')).toBeEnabled();
  });

  it('names a full disk', async () => {
    const { backupFiles } = await renderBackup(BENEFITS);
    backupFiles.isDiskFull = true;

    await pressButton('Save backup file');

    expect(screen.getByText("Couldn't save the backup")).toBeOnTheScreen();
    expect(screen.getByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it.each([
    [1, 'Restored 1 benefit', '1 was already on this phone.'],
    [2, 'Nothing new to restore', '2 were already on this phone.'],
  ])(
    'reports the result when %i of 2 benefits exist',
    async (existingCount, expectedTitle, expectedBody) => {
      const backupFile = await createBackupFile(BENEFITS);
      const adapters = await renderBackup(BENEFITS.slice(0, existingCount));

      await restoreFile(adapters, backupFile);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText(expectedBody)).toBeOnTheScreen();
    },
  );

  it('shows no result when the file dialog is cancelled', async () => {
    await renderBackup();

    await pressButton('Restore from file');

    expect(screen.queryByText(/^(Nothing|Restored)/)).not.toBeOnTheScreen();
    expect(getButton('Restore from file')).toBeEnabled();
  });

  it.each([
    [
      'a truncated file',
      async () => (await createBackupFile(BENEFITS)).slice(0, -100),
      /^The file is incomplete or damaged/,
    ],
    [
      "another app's ZIP",
      () => zipSync({ 'cards.csv': strToU8('id,store') }),
      /^This isn't a Tillday backup/,
    ],
    [
      'a newer format version',
      () => zipSync({ 'tillday.json': strToU8('{"formatVersion":999}') }),
      /^This backup is from a newer version/,
    ],
    [
      'too many entries',
      () =>
        zipSync({ ...new Array(5002).fill(new Uint8Array()) }, { level: 0 }),
      /can hold up to 5,000 benefits/,
    ],
  ])(
    'names the cause for %s',
    async (_description, createFile, expectedMessage) => {
      const bytes = await createFile();
      const adapters = await renderBackup();

      await restoreFile(adapters, bytes);

      expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('names the size limit', async () => {
    const { backupFiles } = await renderBackup();
    jest
      .spyOn(backupFiles, 'pickFile')
      .mockResolvedValue({ status: 'tooLarge' });

    await pressButton('Restore from file');

    expect(screen.getByText(/^The backup is too large/)).toBeOnTheScreen();
  });

  it('names a full disk', async () => {
    const backupFile = await createBackupFile(BENEFITS);
    const adapters = await renderBackup();
    adapters.imageStorage.isDiskFull = true;

    await restoreFile(adapters, backupFile);

    expect(screen.getByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  });
});

describe('during a restore', () => {
  async function renderPendingRestore() {
    const backupFile = await createBackupFile(BENEFITS);
    const adapters = await renderBackup();
    const finishRestore = blockSecondCall(adapters, 'writeImage');
    await restoreFile(adapters, backupFile);
    return { adapters, finishRestore };
  }

  it('shows progress until the result replaces it', async () => {
    const { finishRestore } = await renderPendingRestore();
    expect(screen.getByText('1 of 2 benefits')).toBeOnTheScreen();

    await finishRestore();

    expect(screen.getByText('Restored 2 benefits')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  it('leaves Back available once it has finished', async () => {
    const { finishRestore } = await renderPendingRestore();
    await pressAndroidBack();
    await finishRestore();

    await closeBackupScreen();

    expect(getRowTitles()).toEqual(['Cake', 'Latte']);
  });

  it('stays open on Android Back', async () => {
    await renderPendingRestore();

    await pressAndroidBack();

    expect(getHeading('Move to a new phone')).toBeOnTheScreen();
    expect(screen.getByText(/wait until it finishes/)).toBeOnTheScreen();
  });

  it.each(['Save', 'Cancel'])(
    'is shown again after %s on a share',
    async buttonName => {
      const { adapters } = await renderPendingRestore();
      await shareText(adapters, buildCouponText('Pizza'));

      await pressButton(buttonName);

      expect(screen.queryByText('Check details')).not.toBeOnTheScreen();
      expect(screen.getByText('1 of 2 benefits')).toBeOnTheScreen();
    },
  );
});
