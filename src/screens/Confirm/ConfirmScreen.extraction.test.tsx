import { act, screen } from '@testing-library/react-native';

import { buildCouponText } from '../../../test/app/coupons';
import {
  getButton,
  getExpiryValue,
  getField,
  getRowTitles,
  getTaggedFieldLabels,
} from '../../../test/app/queries';
import { renderApp, restartApp } from '../../../test/app/renderApp';
import { advanceTime, shareText } from '../../../test/app/systemEvents';
import {
  fillField,
  pickExpiryDate,
  pickImages,
  pressButton,
} from '../../../test/app/userActions';
import { buildRecognition } from '../../../test/fakes/fakeImageRecognizer';
import { readStoredTitles } from '../../../test/stateQueries';

describe('extracted text', () => {
  async function renderMessage(text = buildCouponText('Latte')) {
    const adapters = await renderApp();
    await shareText(adapters, text);
    return adapters;
  }

  it('is shown above the fields', async () => {
    await renderMessage('Free latte, valid until 2027-03-05');

    expect(screen.getByLabelText('Original message')).toHaveTextContent(
      'Free latte, valid until 2027-03-05',
    );
  });

  it('is not stored before Save', async () => {
    const adapters = await renderMessage();

    expect(await readStoredTitles(adapters)).toEqual([]);
  });

  it('tags each filled field "Please check"', async () => {
    await renderMessage();

    expect(getTaggedFieldLabels()).toEqual([
      'Title',
      'Place of use',
      'Coupon number',
      'Expiry date',
    ]);
  });

  it('clears the tag of an edited text field only', async () => {
    await renderMessage();

    await fillField('Place of use', 'Oak Coffee');

    expect(getTaggedFieldLabels()).toEqual([
      'Title',
      'Coupon number',
      'Expiry date',
    ]);
  });

  it('clears the tag of a changed date only', async () => {
    const adapters = await renderMessage();

    await pickExpiryDate(adapters, '2027-04-01');

    expect(getTaggedFieldLabels()).toEqual([
      'Title',
      'Place of use',
      'Coupon number',
    ]);
  });

  it('offers the dates as candidates when none is clearly the expiry', async () => {
    await renderMessage('주문일 2027.01.20\n배송일 2027.02.10');
    expect(getExpiryValue()).toBe('Choose a date');

    await pressButton('10 Feb 2027');

    expect(getExpiryValue()).toBe('Wed, 10 Feb 2027');
  });

  it.each([
    ['03/25', '2027', 'Thu, 25 Mar 2027'],
    ['01/07', '2028', 'Fri, 7 Jan 2028'],
  ])(
    'says that the year of %s is assumed to be %s',
    async (date, expectedYear, expectedDate) => {
      await renderMessage(`쿠폰 유효기간 ${date}까지`);

      expect(getExpiryValue()).toBe(expectedDate);
      expect(
        screen.getByText(`No year was given, so we assumed ${expectedYear}.`),
      ).toBeOnTheScreen();
    },
  );

  it('does not move an assumed year when midnight passes during Confirm', async () => {
    const adapters = await renderMessage('쿠폰 유효기간 01/08까지');

    await advanceTime(adapters, { hours: 12 });

    expect(getExpiryValue()).toBe('Fri, 8 Jan 2027');
  });
});

describe('image recognition', () => {
  const recognition = buildRecognition(
    buildCouponText('Latte', '482190357716'),
  );

  async function renderPendingRecognition() {
    const adapters = await renderApp();
    const { resolve, reject } = adapters.imageRecognizer.queueDeferredResult();
    await pickImages(adapters, [adapters.imageStorage.addSourceFile()]);
    return {
      adapters,
      finishRecognition: (result = recognition) =>
        act(async () => resolve(result)),
      failRecognition: () =>
        act(async () => reject(new Error('Recognition failed'))),
    };
  }

  it('shows the image and a reading state at once', async () => {
    await renderPendingRecognition();

    expect(getButton('Show the image full screen')).toBeOnTheScreen();
    expect(screen.getByText('Reading the image…')).toBeOnTheScreen();
  });

  it('fills the fields when it ends', async () => {
    const { finishRecognition } = await renderPendingRecognition();

    await finishRecognition();

    expect(getField('Title')).toHaveDisplayValue('Latte');
    expect(getExpiryValue()).toBe('Fri, 5 Mar 2027');
    expect(screen.queryByText('Reading the image…')).not.toBeOnTheScreen();
  });

  it('never overwrites what the user entered before it ended', async () => {
    const { adapters, finishRecognition } = await renderPendingRecognition();
    await fillField('Title', 'Mocha');
    await pickExpiryDate(adapters, '2027-04-01');

    await finishRecognition();

    expect(getField('Title')).toHaveDisplayValue('Mocha');
    expect(getExpiryValue()).toBe('Thu, 1 Apr 2027');
    expect(getTaggedFieldLabels()).toEqual(['Place of use', 'Coupon number']);
  });

  it('does not reopen Confirm when it ends after Save', async () => {
    const { adapters, finishRecognition } = await renderPendingRecognition();
    await fillField('Title', 'Mocha');
    await pickExpiryDate(adapters, '2027-04-01');
    await pressButton('Save');

    await finishRecognition();
    await restartApp(adapters);

    expect(getRowTitles()).toEqual(['Mocha']);
  });

  it('prefers a decoded linear barcode to the recognized number', async () => {
    const { finishRecognition } = await renderPendingRecognition();

    await finishRecognition({
      ...recognition,
      barcodes: [{ format: 'code128', value: '482190357718' }],
    });

    expect(getField('Coupon number')).toHaveDisplayValue('482190357718');
  });

  it('says when it finds nothing and leaves the fields empty', async () => {
    const { finishRecognition } = await renderPendingRecognition();

    await finishRecognition(buildRecognition(''));

    expect(screen.getByText('No coupon details found')).toBeOnTheScreen();
    expect(screen.getAllByDisplayValue('')).toHaveLength(4);
  });

  it('says when it fails', async () => {
    const { failRecognition } = await renderPendingRecognition();

    await failRecognition();

    expect(screen.getByText("Couldn't read this image")).toBeOnTheScreen();
  });

  it('allows manual entry after it fails', async () => {
    const { adapters, failRecognition } = await renderPendingRecognition();
    await failRecognition();

    await fillField('Title', 'Mocha');
    await pickExpiryDate(adapters, '2027-04-01');
    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Mocha']);
  });

  it('runs again on Retry', async () => {
    const { adapters, failRecognition } = await renderPendingRecognition();
    await failRecognition();
    adapters.imageRecognizer.queueResult(recognition);

    await pressButton('Retry');

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('is not retried automatically after a crash', async () => {
    const { adapters } = await renderPendingRecognition();

    await restartApp(adapters);

    expect(screen.getByText("Couldn't read this image")).toBeOnTheScreen();
    expect(adapters.imageRecognizer.requestedUris).toHaveLength(1);
  });
});
