import { screen } from '@testing-library/react-native';

import {
  closeBackupScreen,
  createBackupFile,
  openBackupScreen,
  restoreFile,
} from '../app/backupActions';
import {
  addCouponImages,
  buildCouponText,
  buildGiftCard,
  buildImageBenefit,
} from '../app/coupons';
import {
  getButton,
  getField,
  getHeading,
  getImageUri,
  getRow,
  getRowTitles,
} from '../app/queries';
import { renderApp, restartApp } from '../app/renderApp';
import {
  enterBackground,
  returnToForeground,
  shareItems,
  shareText,
} from '../app/systemEvents';
import {
  enterDraft,
  openBenefit,
  pickImages,
  pressButton,
  pressRepeatedly,
  pressWithinOneFrame,
  spendAmount,
} from '../app/userActions';
import { buildBenefit } from '../builders';
import { buildImageBytes } from '../fakes/imageBytes';
import {
  getImageFileNames,
  getNotificationBodies,
  getNotificationTimes,
  readStoredTitles,
} from '../stateQueries';

describe('reminders', () => {
  it('regression: 150 active benefits schedule the soonest 49 reminders and one overflow notification', async () => {
    const buildBenefits = (length: number, title: string, expiresOn: string) =>
      Array.from({ length }, () =>
        buildBenefit({ title, place: null, expiresOn, offsets: [0] }),
      );

    const adapters = await renderApp([
      ...buildBenefits(100, 'Pizza', '2027-04-01'),
      ...buildBenefits(49, 'Latte', '2027-02-01'),
      ...buildBenefits(1, 'Cake', '2027-03-01'),
    ]);

    expect(getNotificationBodies(adapters)).toEqual([
      ...new Array(49).fill('Latte expires today'),
      'Open Tillday to see them and keep your reminders coming.',
    ]);
    expect(getNotificationTimes(adapters).at(-1)).toBe('2027-03-01 09:00');
  });

  it('regression: a launch rebuilds the triggers that the OS dropped, without duplicates', async () => {
    const adapters = await renderApp([
      buildBenefit({ expiresOn: '2027-01-20' }),
    ]);
    adapters.notifier.dropTriggers();

    await restartApp(adapters);
    await restartApp(adapters);

    expect(getNotificationTimes(adapters)).toEqual([
      '2027-01-13 09:00',
      '2027-01-19 09:00',
      '2027-01-20 09:00',
    ]);
  });
});

describe('checkout', () => {
  it('regression: leaving the app from Fullscreen restores the brightness', async () => {
    const adapters = await renderApp([buildImageBenefit({ title: 'Latte' })]);
    await openBenefit('Latte');
    await pressButton('Show the image full screen');
    expect(adapters.screen.isBrightnessMaximized).toBe(true);

    await enterBackground(adapters);

    expect(adapters.screen.isBrightnessMaximized).toBe(false);
  });

  it('regression: images still load after the documents directory moves', async () => {
    const adapters = await renderApp();
    await pickImages(adapters, addCouponImages(adapters, ['Latte']));
    await pressButton('Save');

    adapters.imageStorage.directoryUri = 'file:///moved/images';
    await restartApp(adapters);
    await openBenefit('Latte');

    const [fileName] = getImageFileNames(adapters);
    expect(getImageUri(getButton('Show the image full screen'))).toBe(
      `file:///moved/images/${fileName}`,
    );
  });

  it('regression: spending "4,500" of ₩30,000 leaves ₩25,500', async () => {
    await renderApp([buildGiftCard()]);
    await openBenefit('Gift card');

    await spendAmount('4,500');

    expect(screen.getByText('₩25,500')).toBeOnTheScreen();
    expect(screen.getByText('left of ₩30,000')).toBeOnTheScreen();
  });
});

describe('capture', () => {
  it.each([
    ['in one frame', pressWithinOneFrame],
    ['in quick succession', pressRepeatedly],
  ])(
    'regression: five taps on Save %s store one benefit',
    async (_description, pressSave) => {
      const adapters = await renderApp();
      await enterDraft(adapters, { title: 'Latte' });

      await pressSave('Save', 5);

      expect(await readStoredTitles(adapters)).toEqual(['Latte']);
    },
  );

  it('regression: a share opens Confirm while the app is running', async () => {
    const adapters = await renderApp();
    await enterBackground(adapters);

    await shareText(adapters, buildCouponText('Latte'));
    await returnToForeground(adapters);

    expect(getHeading('Check details')).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('regression: reopening after saving a share shows Home and no second Confirm', async () => {
    const adapters = await renderApp();
    await shareItems(adapters, addCouponImages(adapters, ['Latte']));
    await pressButton('Save');

    await restartApp(adapters);

    expect(getHeading('My benefits')).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(['Latte']);
  });
});

describe('backup', () => {
  it('regression: restoring into a phone that has data leaves its benefits and images unchanged', async () => {
    const backupFile = await createBackupFile([
      buildImageBenefit({
        id: 'shared',
        title: 'Old title',
        imagePath: 'old.png',
      }),
      buildImageBenefit({
        title: 'Cake',
        imagePath: 'coupon.png',
        expiresOn: '2027-02-01',
      }),
    ]);
    const adapters = await renderApp([
      buildImageBenefit({
        id: 'shared',
        title: 'Latte',
        imagePath: 'coupon.png',
      }),
    ]);
    const existingImage = buildImageBytes({ fillByte: 99 });
    await adapters.imageStorage.writeImage('coupon.png', existingImage);
    await openBackupScreen();

    await restoreFile(adapters, backupFile);
    await closeBackupScreen();

    expect(getRowTitles()).toEqual(['Latte', 'Cake']);
    expect(getImageUri(getRow('Latte'))).toBe(
      'file:///container/images/coupon.png',
    );
    expect(adapters.imageStorage.files.get('coupon.png')).toEqual(
      existingImage,
    );
  });

  it('regression: restoring the same backup twice adds no duplicates', async () => {
    const backupFile = await createBackupFile([
      buildImageBenefit({ title: 'Cake' }),
    ]);
    const adapters = await renderApp();
    await openBackupScreen();

    await restoreFile(adapters, backupFile);
    await restoreFile(adapters, backupFile);
    await closeBackupScreen();

    expect(getRowTitles()).toEqual(['Cake']);
    expect(adapters.imageStorage.files.size).toBe(1);
  });
});
