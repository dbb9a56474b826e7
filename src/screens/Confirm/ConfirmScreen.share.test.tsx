import { screen } from '@testing-library/react-native';

import { signIn, signOut } from '../../../test/app/accountActions';
import { addCouponImages, buildCouponText } from '../../../test/app/coupons';
import { getField, getHeading, getRowTitles } from '../../../test/app/queries';
import {
  launchApp,
  renderApp,
  renderSignedOutApp,
  restartApp,
} from '../../../test/app/renderApp';
import { shareItems, shareText } from '../../../test/app/systemEvents';
import {
  enterDraft,
  fillField,
  pasteMessage,
  pressButton,
  selectAddOption,
  selectTab,
} from '../../../test/app/userActions';
import { setUpSignedInPhone } from '../../../test/serviceSetup';

describe('a share', () => {
  it('opens Confirm from a cold start', async () => {
    const { adapters } = await setUpSignedInPhone();
    await shareItems(adapters, addCouponImages(adapters, ['Latte']));

    await launchApp(adapters);

    expect(getField('Title')).toHaveDisplayValue('Latte');
    expect(adapters.imageStorage.files.size).toBe(1);
  });

  it('returns to Home after Save when it arrived on another tab', async () => {
    const adapters = await renderApp();
    await selectTab('Settings');
    await shareText(adapters, buildCouponText('Latte'));

    await pressButton('Save');

    expect(getRowTitles()).toEqual(['Latte']);
  });

  it('opens above the Add sheet', async () => {
    const adapters = await renderApp();
    await pressButton('Add a benefit');

    await shareText(adapters, buildCouponText('Latte'));

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('leaves the text on Paste text intact', async () => {
    const adapters = await renderApp();
    await selectAddOption('Paste text');
    await fillField('Coupon message', 'Free cake');

    await shareText(adapters, buildCouponText('Latte'));

    expect(getField('Coupon message')).toHaveDisplayValue('Free cake');
  });
});

describe.each([
  ['manual entry', enterDraft],
  [
    'another import',
    () => pasteMessage(buildCouponText('Cake', '735100248866')),
  ],
])('a share during %s', (_description, openDraft) => {
  async function shareDuringDraft() {
    const adapters = await renderApp();
    await openDraft(adapters);
    await fillField('Title', 'Typed title');
    await shareText(adapters, buildCouponText('Pizza'));
  }

  it('leaves the draft intact', async () => {
    await shareDuringDraft();

    expect(getField('Title')).toHaveDisplayValue('Typed title');
  });

  it('opens after the draft is saved', async () => {
    await shareDuringDraft();

    await pressButton('Save');

    expect(getField('Title')).toHaveDisplayValue('Pizza');
  });
});

describe('a share while signed out', () => {
  it('opens Confirm after sign-in', async () => {
    const adapters = await renderSignedOutApp();
    await shareText(adapters, buildCouponText('Latte'));

    await signIn(adapters);

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('keeps its image through a restart before sign-in', async () => {
    const adapters = await renderSignedOutApp();
    await shareItems(adapters, addCouponImages(adapters, ['Latte']));

    await restartApp(adapters);
    await pressButton('Continue with Apple');

    expect(getField('Title')).toHaveDisplayValue('Latte');
    expect(adapters.imageStorage.files.size).toBe(1);
  });

  it('goes to the next account that signs in', async () => {
    const adapters = await renderApp();
    await signOut();
    await shareText(adapters, buildCouponText('Latte'));

    await signIn(adapters, 'other@example.com');

    expect(getField('Title')).toHaveDisplayValue('Latte');
  });

  it('names the cause of a refusal on Welcome', async () => {
    const adapters = await renderSignedOutApp();

    await shareText(adapters, '');

    expect(screen.getByText("There's no text to read.")).toBeOnTheScreen();
  });
});

describe('a refused share', () => {
  it.each([
    [
      'an image of 10 MB',
      { byteCount: 10_000_000 },
      "An image wasn't added: it must be under 10 MB.",
    ],
    [
      'a corrupt image',
      { isCorrupt: true },
      "An image couldn't be opened. It may be damaged.",
    ],
    [
      'a PDF',
      { mimeType: 'application/pdf' },
      'Only images and text can be added. For a PDF or other file, take a screenshot.',
    ],
  ])(
    'of %s names the cause and leaves no file',
    async (_description, options, expectedMessage) => {
      const adapters = await renderApp();
      const file = adapters.imageStorage.addSourceFile(options);

      await shareItems(adapters, [file]);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(adapters.imageStorage.files.size).toBe(0);
      expect(adapters.imageStorage.releasedUris).toEqual([file.uri]);
    },
  );

  it('on a full disk names the cause and leaves no file', async () => {
    const adapters = await renderApp();
    const file = adapters.imageStorage.addSourceFile();
    adapters.imageStorage.isDiskFull = true;

    await shareItems(adapters, [file]);

    expect(screen.getByText(/your phone is out of storage/)).toBeOnTheScreen();
    expect(adapters.imageStorage.files.size).toBe(0);
    expect(adapters.imageStorage.releasedUris).toEqual([file.uri]);
  });

  it.each([
    ['empty text', ' ', "There's no text to read."],
    [
      'over-long text',
      'a'.repeat(50_001),
      'That text is over 50,000 characters. Keep just the coupon part.',
    ],
  ])(
    'of %s names the cause on Home',
    async (_description, text, expectedMessage) => {
      const adapters = await renderApp();

      await shareText(adapters, text);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(getHeading('My benefits')).toBeOnTheScreen();
    },
  );

  it('of a 31st image names the limit and queues the first 30', async () => {
    const adapters = await renderApp();

    await shareItems(
      adapters,
      addCouponImages(adapters, new Array(31).fill('Latte')),
    );

    expect(
      screen.getByText(
        'You can add 30 images at a time. Add the last one separately.',
      ),
    ).toBeOnTheScreen();
    expect(getHeading('1 of 30')).toBeOnTheScreen();
    expect(adapters.imageStorage.files.size).toBe(30);
  });

  it('of one image lets the rest of the batch continue', async () => {
    const adapters = await renderApp();
    const [cake, latte] = addCouponImages(adapters, ['Cake', 'Latte']);
    const corruptFile = adapters.imageStorage.addSourceFile({
      isCorrupt: true,
    });

    await shareItems(adapters, [cake, corruptFile, latte]);

    expect(screen.getByText(/^An image couldn't be opened/)).toBeOnTheScreen();
    expect(getHeading('1 of 2')).toBeOnTheScreen();
    expect(adapters.imageStorage.files.size).toBe(2);
  });
});
