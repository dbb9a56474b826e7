import { screen, within } from '@testing-library/react-native';

import { deleteAccount, signIn } from '../app/accountActions';
import { buildImageBenefit } from '../app/coupons';
import {
  getButton,
  getCheckedLabels,
  getExpiryValue,
  getField,
  getHeading,
  getImageUri,
  getRow,
  getRowTitles,
  getTaggedFieldLabels,
} from '../app/queries';
import { renderApp, renderSignedOutApp, restartApp } from '../app/renderApp';
import { returnToForeground, shareItems } from '../app/systemEvents';
import {
  enterDraft,
  fillField,
  openArchive,
  openBenefit,
  pasteMessage,
  pressButton,
  selectAddOption,
  selectTab,
  toggleCheckbox,
} from '../app/userActions';
import { buildBenefit } from '../builders';
import { buildImageBytes } from '../fakes/imageBytes';
import { getNotificationTimes, readStoredTitles } from '../stateQueries';

it('check 1: Home shows the empty state and the add button after a fresh install', async () => {
  const adapters = await renderSignedOutApp();

  await signIn(adapters);

  expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
  expect(getButton('Add a benefit')).toBeOnTheScreen();
});

it('check 2: a pasted message fills the place, expiry and code, tagged "Please check"', async () => {
  await renderApp();

  await pasteMessage('교환처 카페 유효기간 2026.08.31 쿠폰번호 1234 5678 9012');

  expect(getField('Place of use')).toHaveDisplayValue('카페');
  expect(getExpiryValue()).toBe('Mon, 31 Aug 2026');
  expect(getField('Coupon number')).toHaveDisplayValue('123456789012');
  expect(getTaggedFieldLabels()).toEqual(
    expect.arrayContaining(['Place of use', 'Coupon number', 'Expiry date']),
  );
});

it('check 3: saving without an expiry date is blocked with an error', async () => {
  const adapters = await renderApp();
  await selectAddOption('Enter manually');
  await fillField('Title', 'Latte');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose the expiry date.',
  );
  expect(await readStoredTitles(adapters)).toEqual([]);
});

it('check 4: a benefit expiring in 10 days gets notifications at 09:00 on D-7, D-1 and D-0', async () => {
  const adapters = await renderApp();
  await enterDraft(adapters, { expiresOn: '2027-01-18' });

  await pressButton('Save');

  expect(getNotificationTimes(adapters)).toEqual([
    '2027-01-11 09:00',
    '2027-01-17 09:00',
    '2027-01-18 09:00',
  ]);
});

it('check 5: a benefit expiring in 2 days with every offset gets only D-1 and D-0', async () => {
  const adapters = await renderApp();
  await enterDraft(adapters, { expiresOn: '2027-01-10' });
  await toggleCheckbox('2 weeks');
  await toggleCheckbox('3 days');
  expect(getCheckedLabels()).toHaveLength(5);

  await pressButton('Save');

  expect(getNotificationTimes(adapters)).toEqual([
    '2027-01-09 09:00',
    '2027-01-10 09:00',
  ]);
  expect(
    await adapters.database.execute(
      'SELECT offset_days FROM reminders ORDER BY fire_at',
    ),
  ).toEqual([{ offset_days: 1 }, { offset_days: 0 }]);
});

it('check 6: changing the reminder time to 20:00 moves every pending reminder', async () => {
  const adapters = await renderApp([buildBenefit({ expiresOn: '2027-01-18' })]);
  await selectTab('Settings');

  adapters.dateTimePicker.queueResult(new Date(2027, 0, 8, 20));
  await pressButton('Reminder time, 09:00');

  expect(getNotificationTimes(adapters)).toEqual([
    '2027-01-11 20:00',
    '2027-01-17 20:00',
    '2027-01-18 20:00',
  ]);
});

it('check 7: sharing an image opens Confirm with that image', async () => {
  const adapters = await renderApp();
  const { imageStorage } = adapters;
  const bytes = buildImageBytes({ fillByte: 7 });

  await shareItems(adapters, [imageStorage.addSourceFile({ bytes })]);

  const [[fileName, storedBytes]] = imageStorage.files;
  expect(getHeading('Check details')).toBeOnTheScreen();
  expect(getImageUri(getButton('Show the image full screen'))).toBe(
    `file:///container/images/${fileName}`,
  );
  expect(storedBytes).toEqual(bytes);
});

it('check 8: a used benefit leaves Home, appears under Used and has no reminders', async () => {
  const adapters = await renderApp([buildBenefit({ title: 'Latte' })]);
  await openBenefit('Latte');
  expect(getNotificationTimes(adapters)).toHaveLength(3);

  await pressButton('Mark as used');

  expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
  expect(getNotificationTimes(adapters)).toEqual([]);
  await openArchive('Used');
  expect(getRowTitles()).toEqual(['Latte']);
});

it('check 9: a benefit that expired yesterday appears under Expired on foreground', async () => {
  const adapters = await renderApp([
    buildBenefit({ title: 'Latte', expiresOn: '2027-01-08' }),
  ]);
  expect(getRowTitles()).toEqual(['Latte']);

  await returnToForeground(adapters, { days: 1 });

  expect(getRowTitles()).toEqual([]);
  await openArchive('Expired');
  expect(getRowTitles()).toEqual(['Latte']);
});

it('check 10: a launch 8 days after use deletes the image and shows "Image removed"', async () => {
  const adapters = await renderApp([buildImageBenefit({ title: 'Latte' })]);
  await openBenefit('Latte');
  await pressButton('Mark as used');
  expect(adapters.imageStorage.files.size).toBe(1);

  adapters.clock.advanceTime({ days: 8 });
  await restartApp(adapters);

  expect(adapters.imageStorage.files.size).toBe(0);
  await openArchive('Used');
  expect(within(getRow('Latte')).getByText('Image removed')).toBeOnTheScreen();
});

it('check 11: the image opens full screen at maximum brightness, which closing restores', async () => {
  const adapters = await renderApp([buildImageBenefit({ title: 'Latte' })]);
  await openBenefit('Latte');
  expect(adapters.screen.isBrightnessMaximized).toBe(false);

  await pressButton('Show the image full screen');

  expect(screen.getByLabelText('Coupon image')).toHaveProp('source', {
    uri: 'file:///container/images/coupon.png',
  });
  expect(adapters.screen.isBrightnessMaximized).toBe(true);

  await pressButton('Close');

  expect(getButton('Mark as used')).toBeOnTheScreen();
  expect(adapters.screen.isBrightnessMaximized).toBe(false);
});

it('check 12: deleting the account removes it with its local data and shows Welcome', async () => {
  const adapters = await renderApp([buildImageBenefit()]);

  await deleteAccount();

  expect(adapters.authServer.accountsByEmail.size).toBe(0);
  expect(await readStoredTitles(adapters)).toEqual([]);
  expect(await adapters.database.execute('SELECT * FROM reminders')).toEqual(
    [],
  );
  expect(adapters.imageStorage.files.size).toBe(0);
  expect(adapters.tokenStorage.token).toBeNull();
  expect(getNotificationTimes(adapters)).toEqual([]);
  expect(getHeading('Use it before it expires')).toBeOnTheScreen();
});
