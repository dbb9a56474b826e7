import { screen } from '@testing-library/react-native';

import { buildCouponText, buildImageBenefit } from '../../../test/app/coupons';
import {
  getButton,
  getHeading,
  getRowTitles,
  getTopLayer,
  queryButton,
} from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import {
  advanceTime,
  returnToForeground,
  shareItems,
} from '../../../test/app/systemEvents';
import {
  deleteOpenBenefit,
  fillField,
  openBenefit,
  pressButton,
} from '../../../test/app/userActions';
import { buildBenefit } from '../../../test/builders';
import { buildRecognition } from '../../../test/fakes/fakeImageRecognizer';
import {
  getNotificationTimes,
  readStoredTitles,
} from '../../../test/stateQueries';

async function renderDetail(fields = {}) {
  const adapters = await renderApp([
    buildBenefit({ ...fields, title: 'Latte' }),
  ]);
  await openBenefit('Latte');
  return adapters;
}

describe('the ticket', () => {
  it('shows the place, expiry date and D-day', async () => {
    await renderDetail({ place: 'Maple Coffee', expiresOn: '2027-01-18' });

    expect(screen.getByText('Maple Coffee')).toBeOnTheScreen();
    expect(screen.getByText('Valid until Mon, 18 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('D-10')).toBeOnTheScreen();
  });

  it('shows the number in large monospace groups of four', async () => {
    await renderDetail({ code: '482190357716' });

    expect(screen.getByLabelText('4 8 2 1 9 0 3 5 7 7 1 6')).toHaveTextContent(
      '482190357716',
    );
    expect(screen.getByText('9035')).toHaveStyle({
      fontFamily: 'JetBrainsMono-Bold',
      fontSize: 32,
    });
  });

  it.each([
    ['482190357716', 'Copy number'],
    ['SAVE-20', 'Copy code'],
  ])('copies %s', async (code, buttonName) => {
    const { clipboard } = await renderDetail({ code });

    await pressButton(buttonName);

    expect(clipboard.text).toBe(code);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('says when there is no number', async () => {
    await renderDetail({ code: null });

    expect(screen.getByText('No coupon number saved')).toBeOnTheScreen();
  });

  it.each([
    ['1234567', false],
    ['12345678', true],
    ['123456789012345678901234', true],
    ['1234567890123456789012345', false],
    ['SAVE20TODAY', false],
  ])(
    'draws a barcode for the typed code %s: %s',
    async (code, isBarcodeExpected) => {
      await renderDetail({ code });

      expect(queryButton('Show the barcode full screen') !== null).toBe(
        isBarcodeExpected,
      );
    },
  );
});

describe('the ticket of an imported image', () => {
  const CODE_128 = { format: 'code128', value: '482190357716' };

  async function renderImportedImage(barcodes, confirmedCode = '482190357716') {
    const adapters = await renderApp();
    adapters.imageRecognizer.queueResult(
      buildRecognition(buildCouponText('Latte'), barcodes),
    );
    await shareItems(adapters, [adapters.imageStorage.addSourceFile()]);
    await fillField('Coupon number', confirmedCode);
    await pressButton('Save');
    await openBenefit('Latte');
  }

  it('redraws a decoded Code 128 barcode and keeps the image available', async () => {
    await renderImportedImage([CODE_128]);

    expect(getButton('Show the barcode full screen')).toBeOnTheScreen();
    expect(getButton(/^Coupon image, /)).toBeOnTheScreen();
  });

  it.each([
    ['nothing was decoded', [], '482190357716'],
    ['it has a QR code', [{ ...CODE_128, format: 'matrix' }], '482190357716'],
    [
      'it has another linear format',
      [{ ...CODE_128, format: 'otherLinear' }],
      '482190357716',
    ],
    ['the number differs from the decoded value', [CODE_128], '482190357710'],
  ])(
    'shows the image instead of a barcode when %s',
    async (_description, barcodes, confirmedCode) => {
      await renderImportedImage(barcodes, confirmedCode);

      expect(queryButton('Show the barcode full screen')).not.toBeOnTheScreen();
      expect(getButton('Show the image full screen')).toBeOnTheScreen();
    },
  );
});

it('shows the original message', async () => {
  await renderDetail({ sourceType: 'text', sourceText: 'A gift from Mina' });

  expect(screen.getByText('A gift from Mina')).toBeOnTheScreen();
});

it('lists the scheduled reminders', async () => {
  await renderDetail({ expiresOn: '2027-01-18', offsets: [14, 7, 0] });

  expect(
    screen.getAllByText(/ · 09:00$/).map(text => text.children[0]),
  ).toEqual(['Mon, 11 Jan · 09:00', 'Mon, 18 Jan · 09:00']);
});

it('says when no reminder is scheduled', async () => {
  await renderDetail({ offsets: [] });

  expect(screen.getByText('No upcoming reminders')).toBeOnTheScreen();
});

describe('Mark as used', () => {
  it('is reverted by Undo on Home', async () => {
    const adapters = await renderDetail();
    await pressButton('Mark as used');

    await pressButton('Undo');

    expect(getRowTitles()).toEqual(['Latte']);
    expect(getNotificationTimes(adapters)).toHaveLength(3);
  });

  it('no longer leads to an image purge after Undo', async () => {
    const adapters = await renderDetail(buildImageBenefit());
    await pressButton('Mark as used');
    await pressButton('Undo');

    await returnToForeground(adapters, { days: 8 });

    expect(adapters.imageStorage.files.size).toBe(1);
  });

  it('hides Undo after its timeout', async () => {
    const adapters = await renderDetail();
    await pressButton('Mark as used');

    await advanceTime(adapters, { seconds: 10 });

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  it('reports a failed write and keeps the benefit active', async () => {
    const { database } = await renderDetail();
    database.failStatements(/INTO benefits/);

    await pressButton('Mark as used');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(getButton('Mark as used')).toBeEnabled();
  });
});

describe('Delete', () => {
  it('keeps the benefit when the confirmation is cancelled', async () => {
    const adapters = await renderDetail();
    await pressButton('Delete');
    expect(getHeading('Delete this benefit?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(await readStoredTitles(adapters)).toEqual(['Latte']);
  });

  it('removes the benefit with its image and reminders', async () => {
    const adapters = await renderDetail(buildImageBenefit());

    await deleteOpenBenefit();

    expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
    expect(adapters.imageStorage.files.size).toBe(0);
    expect(getNotificationTimes(adapters)).toEqual([]);
  });

  it('reports a failed write in the dialog', async () => {
    const { database } = await renderDetail();
    database.failStatements(/DELETE FROM benefits/);

    await deleteOpenBenefit();

    expect(getTopLayer().getByText(/nothing was changed/)).toBeOnTheScreen();
  });
});
