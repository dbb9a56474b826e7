import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { pressAndroidBack } from '../../../test/app/androidBack';
import {
  addCouponImages,
  buildCouponText,
  buildImageBenefit,
} from '../../../test/app/coupons';
import { getField } from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import { scanBarcode } from '../../../test/app/scanBarcode';
import {
  enterBackground,
  returnToForeground,
  shareItems,
  shareText,
} from '../../../test/app/systemEvents';
import {
  fillField,
  openBenefit,
  pressButton,
} from '../../../test/app/userActions';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';

const OPEN_BUTTON_NAMES = {
  barcode: 'Show the barcode full screen',
  image: /^Coupon image, /,
};

async function renderFullscreen(
  content: 'barcode' | 'image',
  adapters = createFakeAdapters(),
) {
  const code = '482190357716';
  await renderApp(
    [buildImageBenefit({ title: 'Latte', code, decodedCode128: code })],
    adapters,
  );
  await openBenefit('Latte');
  await pressButton(OPEN_BUTTON_NAMES[content]);
  return adapters;
}

async function dragDown(distance: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('fullscreen-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { translationY: distance, numberOfPointers: 1 },
      { state: State.END, translationY: distance },
    ]),
  );
}

it('shows the whole image', async () => {
  await renderFullscreen('image');

  expect(screen.getByLabelText('Coupon image')).toHaveProp(
    'resizeMode',
    'contain',
  );
});

it('shows a barcode that decodes, with its number', async () => {
  await renderFullscreen('barcode');

  const number = screen.getByLabelText('4 8 2 1 9 0 3 5 7 7 1 6');
  const barcodePanel = number.parent!.parent!;
  expect(await scanBarcode(barcodePanel)).toEqual([
    { symbology: 'Code128', text: '482190357716' },
  ]);
});

it.each(['barcode', 'image'])(
  'keeps the display awake at maximum brightness for the %s',
  async content => {
    const adapters = await renderFullscreen(content);

    expect(adapters.screen).toMatchObject({
      isBrightnessMaximized: true,
      isKeptAwake: true,
    });
  },
);

it.each([
  ['the close button', () => pressButton('Close')],
  ['a swipe down', () => dragDown(200)],
  ['Android Back', pressAndroidBack],
  ['a share', adapters => shareText(adapters, buildCouponText())],
])(
  'closes and restores the display on %s',
  async (_description, closeFullscreen) => {
    const adapters = await renderFullscreen('image');

    await closeFullscreen(adapters);

    expect(screen.queryByLabelText('Coupon image')).not.toBeOnTheScreen();
    expect(adapters.screen).toMatchObject({
      isBrightnessMaximized: false,
      isKeptAwake: false,
    });
  },
);

it('stays open after a short drag', async () => {
  await renderFullscreen('image');

  await dragDown(30);

  expect(screen.getByLabelText('Coupon image')).toBeOnTheScreen();
});

it('stays open on a drag after a pinch has zoomed in', async () => {
  await renderFullscreen('image');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('fullscreen-pinch'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2 },
      { state: State.END, scale: 2 },
    ]),
  );

  await dragDown(200);

  expect(screen.getByLabelText('Coupon image')).toBeOnTheScreen();
});

it('raises the brightness again on return to the foreground', async () => {
  const adapters = await renderFullscreen('barcode');
  await enterBackground(adapters);

  await returnToForeground(adapters);

  expect(adapters.screen.isBrightnessMaximized).toBe(true);
});

it('leaves the brightness unchanged on a foreground change after closing', async () => {
  const adapters = await renderFullscreen('barcode');
  await pressButton('Close');

  await returnToForeground(adapters);

  expect(adapters.screen.isBrightnessMaximized).toBe(false);
});

it('asks the user to raise the brightness when the app cannot', async () => {
  const adapters = createFakeAdapters();
  jest
    .spyOn(adapters.screen, 'maximizeBrightness')
    .mockRejectedValue(new Error('No current activity'));

  await renderFullscreen('barcode', adapters);

  expect(screen.getByText(/^Turn up the brightness/)).toBeOnTheScreen();
});

it('returns to the intact draft when opened from Confirm', async () => {
  const adapters = await renderApp();
  await shareItems(adapters, addCouponImages(adapters, ['Latte']));
  await fillField('Title', 'Mocha');

  await pressButton('Show the image full screen');
  await pressButton('Close');

  expect(getField('Title')).toHaveDisplayValue('Mocha');
});
