import { screen } from '@testing-library/react-native';

import {
  buildCouponText,
  buildImageBenefit,
  buildUsedBenefit,
} from '../../../test/app/coupons';
import {
  getCheckedLabels,
  getExpiryValue,
  getField,
  getHeading,
  getImageUri,
  getRow,
  getRowTitles,
  getTaggedFieldLabels,
} from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import { returnToForeground } from '../../../test/app/systemEvents';
import {
  fillField,
  openArchive,
  openBenefit,
  pasteMessage,
  pickExpiryDate,
  pressButton,
  selectAddOption,
} from '../../../test/app/userActions';
import { buildBenefit } from '../../../test/builders';
import {
  getImageFileNames,
  getNotificationBodies,
  getNotificationTimes,
} from '../../../test/stateQueries';

describe('editing', () => {
  async function renderEditForm() {
    const adapters = await renderApp([
      buildBenefit({
        title: 'Latte',
        place: 'Maple Coffee',
        code: '482190357716',
        expiresOn: '2027-01-18',
        offsets: [3],
      }),
    ]);
    await openBenefit('Latte');
    await pressButton('Edit');
    return adapters;
  }

  it('starts with the saved values, untagged', async () => {
    await renderEditForm();

    expect(getField('Title')).toHaveDisplayValue('Latte');
    expect(getField('Coupon number')).toHaveDisplayValue('482190357716');
    expect(getExpiryValue()).toBe('Mon, 18 Jan 2027');
    expect(getCheckedLabels()).toEqual(['3 days']);
    expect(getTaggedFieldLabels()).toEqual([]);
  });

  it('does not report the benefit as its own duplicate', async () => {
    await renderEditForm();

    expect(
      screen.queryByText('You already saved this one'),
    ).not.toBeOnTheScreen();
  });

  it('shows the change on Detail and Home', async () => {
    await renderEditForm();
    await fillField('Title', 'Mocha');

    await pressButton('Save');

    expect(getHeading('Mocha')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getRowTitles()).toEqual(['Mocha']);
  });

  it('reschedules the reminders for a new date', async () => {
    const adapters = await renderEditForm();
    await pickExpiryDate(adapters, '2027-02-10');

    await pressButton('Save');

    expect(getNotificationTimes(adapters)).toEqual(['2027-02-07 09:00']);
  });

  it('rewrites the reminders for a new title', async () => {
    const adapters = await renderEditForm();
    await fillField('Title', 'Mocha');

    await pressButton('Save');

    expect(getNotificationBodies(adapters)).toEqual([
      'Mocha at Maple Coffee expires in 3 days',
    ]);
  });

  it('leaves the benefit unchanged when the changes are discarded', async () => {
    await renderEditForm();
    await fillField('Title', 'Mocha');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getHeading('Latte')).toBeOnTheScreen();
  });
});

describe('Add again', () => {
  async function renderAddAgainForm() {
    const adapters = await renderApp([
      buildImageBenefit({
        title: 'Latte',
        code: '482190357716',
        expiresOn: '2027-01-05',
      }),
    ]);
    await openArchive('Expired');
    await openBenefit('Latte');
    await pressButton('Add again');
    return adapters;
  }

  it('is prefilled except for the date that has passed', async () => {
    await renderAddAgainForm();

    expect(getField('Title')).toHaveDisplayValue('Latte');
    expect(getField('Coupon number')).toHaveDisplayValue('482190357716');
    expect(getExpiryValue()).toBe('Choose a date');
  });

  it('saves an active benefit and keeps the archived one', async () => {
    const adapters = await renderAddAgainForm();
    await pickExpiryDate(adapters, '2027-03-05');

    await pressButton('Save');

    expect(screen.getByText('Until Fri, 5 Mar')).toBeOnTheScreen();
    await openArchive('Expired');
    expect(getRowTitles()).toEqual(['Latte']);
  });

  it('keeps a copy of the image after the original is purged', async () => {
    const adapters = await renderAddAgainForm();
    await pickExpiryDate(adapters, '2027-03-05');
    await pressButton('Save');

    await returnToForeground(adapters, { days: 8 });

    const fileName = getImageUri(getRow('Latte')).split('/').at(-1);
    expect(getImageFileNames(adapters)).toEqual([fileName]);
  });
});

describe('a duplicate number', () => {
  const original = { title: 'Original', code: '482190357716' };

  async function pasteDuplicate(savedBenefit = buildBenefit(original)) {
    await renderApp([savedBenefit]);
    await pasteMessage(buildCouponText('Latte', '4821 9035 7716'));
  }

  it.each([
    [
      'an active',
      buildBenefit({ ...original, expiresOn: '2027-01-18' }),
      'Valid until 18 Jan',
    ],
    ['a used', buildUsedBenefit(original), 'Used on 5 Jan'],
    [
      'an expired',
      buildBenefit({ ...original, expiresOn: '2027-01-02' }),
      'Expired on 2 Jan',
    ],
  ])(
    'of %s benefit shows the banner',
    async (_description, savedBenefit, expectedStatus) => {
      await pasteDuplicate(savedBenefit);

      expect(screen.getByText('You already saved this one')).toBeOnTheScreen();
      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    },
  );

  it('is found when typed with separators', async () => {
    await renderApp([buildBenefit(original)]);
    await selectAddOption('Enter manually');

    await fillField('Coupon number', '4821-9035-7716');

    expect(screen.getByText('You already saved this one')).toBeOnTheScreen();
  });

  it('opens the saved benefit above the draft', async () => {
    await pasteDuplicate();
    await fillField('Title', 'Mocha');

    await pressButton('Open');

    expect(getHeading('Original')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getField('Title')).toHaveDisplayValue('Mocha');
  });

  it('can still be saved', async () => {
    await pasteDuplicate();

    await pressButton('Save anyway');

    expect(getRowTitles()).toEqual(['Original', 'Latte']);
  });
});
