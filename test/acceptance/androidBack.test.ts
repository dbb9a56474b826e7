import { deleteAccount } from '../app/accountActions';
import { pressAndroidBack } from '../app/androidBack';
import {
  addCouponImages,
  buildCouponText,
  buildGiftCard,
  buildUsedBenefit,
} from '../app/coupons';
import { getButton, getField, getHeading } from '../app/queries';
import { renderApp } from '../app/renderApp';
import {
  fillField,
  openArchive,
  openBenefit,
  pasteMessage,
  pickImages,
  pressButton,
  selectAddOption,
  selectTab,
} from '../app/userActions';
import { buildBenefit } from '../builders';

describe('on a screen', () => {
  it.each([
    ['the Add sheet', () => pressButton('Add a benefit')],
    ['Detail', () => openBenefit('Latte')],
    ['unedited manual entry', () => selectAddOption('Enter manually')],
    ['unedited Paste text', () => selectAddOption('Paste text')],
    ['an unedited import', () => pasteMessage(buildCouponText('Cake'))],
  ])('returns from %s to Home', async (_description, openScreen) => {
    await renderApp([buildBenefit({ title: 'Latte' })]);
    await openScreen();

    await pressAndroidBack();

    expect(getHeading('My benefits')).toBeOnTheScreen();
  });
});

describe.each([
  ['Enter manually', 'Title', 'Discard this benefit?'],
  ['Paste text', 'Coupon message', 'Discard this text?'],
])('on a typed draft of %s', (option, label, expectedQuestion) => {
  async function pressBackOnDraft() {
    await renderApp();
    await selectAddOption(option);
    await fillField(label, 'Latte');
    await pressAndroidBack();
  }

  it('asks before discarding', async () => {
    await pressBackOnDraft();

    expect(getHeading(expectedQuestion)).toBeOnTheScreen();
  });

  it('keeps the draft when pressed again', async () => {
    await pressBackOnDraft();

    await pressAndroidBack();

    expect(getField(label)).toHaveDisplayValue('Latte');
  });
});

it('asks before discarding a batch', async () => {
  const adapters = await renderApp();
  await pickImages(adapters, addCouponImages(adapters, ['Cake', 'Latte']));

  await pressAndroidBack();

  expect(getHeading('Discard the remaining 2?')).toBeOnTheScreen();
});

describe('on a dialog', () => {
  it.each(['Delete', 'Use part'])(
    'closes %s and stays on Detail',
    async buttonName => {
      await renderApp([buildGiftCard()]);
      await openBenefit('Gift card');
      await pressButton(buttonName);

      await pressAndroidBack();

      expect(getHeading('Gift card')).toBeOnTheScreen();
    },
  );

  it.each(['Sign out', 'Delete account'])(
    'closes %s and stays on Settings',
    async buttonName => {
      await renderApp();
      await selectTab('Settings');
      await pressButton(buttonName);

      await pressAndroidBack();

      expect(getHeading('Settings')).toBeOnTheScreen();
    },
  );

  it('closes the row actions and stays on Archive', async () => {
    await renderApp([buildUsedBenefit()]);
    await openArchive('Used');
    await pressButton(/^Actions for /);

    await pressAndroidBack();

    expect(getHeading('Archive')).toBeOnTheScreen();
  });

  it('does not close Delete account while its request is pending', async () => {
    const { authServer } = await renderApp();
    authServer.failure = 'timeout';
    await deleteAccount();

    await pressAndroidBack();

    expect(getButton('Delete account')).toBeBusy();
  });
});
