import { screen } from '@testing-library/react-native';

import { addCouponImages, buildCouponText } from '../../../test/app/coupons';
import { getField, getHeading, getRowTitles } from '../../../test/app/queries';
import { renderApp, restartApp } from '../../../test/app/renderApp';
import { advanceTime, shareText } from '../../../test/app/systemEvents';
import {
  enterDraft,
  fillField,
  pickImages,
  pressButton,
  pressRepeatedly,
  pressWithinOneFrame,
  selectAddOption,
} from '../../../test/app/userActions';
import {
  getImageFileNames,
  readStoredTitles,
} from '../../../test/stateQueries';

async function renderBatch(titles = ['Cake', 'Latte', 'Pizza']) {
  const adapters = await renderApp();
  await pickImages(adapters, addCouponImages(adapters, titles));
  return adapters;
}

it('starts with the first image and its position', async () => {
  await renderBatch();

  expect(getHeading('1 of 3')).toBeOnTheScreen();
  expect(getField('Title')).toHaveDisplayValue('Cake');
});

it('copies every image before the first is confirmed', async () => {
  const { imageStorage } = await renderBatch();

  expect(imageStorage.files.size).toBe(3);
});

it('shows the next image with a fresh draft after Save', async () => {
  await renderBatch();
  await fillField('Amount or note', 'From Mina');

  await pressButton('Save');

  expect(getHeading('2 of 3')).toBeOnTheScreen();
  expect(getField('Title')).toHaveDisplayValue('Latte');
  expect(getField('Amount or note')).toHaveDisplayValue('');
});

it('returns to Home after the last image', async () => {
  const adapters = await renderBatch(['Cake', 'Latte']);

  await pressButton('Save');
  await advanceTime(adapters, { seconds: 1 });
  await pressButton('Save');

  expect(getRowTitles()).toEqual(['Cake', 'Latte']);
});

it('resumes at the same position after a restart', async () => {
  const adapters = await renderBatch();
  await pressButton('Save');

  await restartApp(adapters);

  expect(getHeading('2 of 3')).toBeOnTheScreen();
  expect(getField('Title')).toHaveDisplayValue('Latte');
});

it('stays on the same image when saving fails', async () => {
  const { database, imageStorage } = await renderBatch();
  database.failStatements(/INTO benefits/);

  await pressButton('Save');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(getHeading('1 of 3')).toBeOnTheScreen();
  expect(imageStorage.files.size).toBe(3);
});

it('discards the current input and its image copy on Skip', async () => {
  const adapters = await renderBatch();
  const [, ...remainingFileNames] = getImageFileNames(adapters);

  await pressButton('Skip');

  expect(getHeading('2 of 3')).toBeOnTheScreen();
  expect(getImageFileNames(adapters)).toEqual(remainingFileNames);
  expect(await readStoredTitles(adapters)).toEqual([]);
});

describe('Cancel', () => {
  it('asks first when more than one input remains', async () => {
    await renderBatch();

    await pressButton('Cancel');

    expect(getHeading('Discard the remaining 3?')).toBeOnTheScreen();
  });

  it('asks first when the user typed into the only input', async () => {
    await renderBatch(['Cake']);
    await fillField('Amount or note', 'From Mina');

    await pressButton('Cancel');

    expect(getHeading('Discard this benefit?')).toBeOnTheScreen();
  });

  it('discards a single unedited input without asking', async () => {
    const { imageStorage } = await renderBatch(['Cake']);

    await pressButton('Cancel');

    expect(getHeading('No saved benefits yet')).toBeOnTheScreen();
    expect(imageStorage.files.size).toBe(0);
  });

  it('discards every remaining input and keeps the saved one', async () => {
    const { imageStorage } = await renderBatch();
    await pressButton('Save');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getRowTitles()).toEqual(['Cake']);
    expect(imageStorage.files.size).toBe(1);
  });
});

describe.each([
  ['in one frame', pressWithinOneFrame],
  ['in quick succession', pressRepeatedly],
])('eight taps %s', (_description, pressManyTimes) => {
  it('on Save never save the next coupon unseen', async () => {
    const adapters = await renderBatch();

    await pressManyTimes('Save', 8);

    expect(await readStoredTitles(adapters)).toEqual(['Cake']);
    expect(getHeading('2 of 3')).toBeOnTheScreen();
  });

  it('on Skip never discard the next coupon unseen', async () => {
    await renderBatch();

    await pressManyTimes('Skip', 8);

    expect(getHeading('2 of 3')).toBeOnTheScreen();
  });

  it('on Read never reach the Save button that replaces it', async () => {
    const adapters = await renderApp();
    await selectAddOption('Paste text');
    await fillField('Coupon message', buildCouponText('Latte'));

    await pressManyTimes(/^(Read|Save)$/, 8);

    expect(await readStoredTitles(adapters)).toEqual([]);
    expect(getHeading('Check details')).toBeOnTheScreen();
  });

  it('on Save in manual entry never save a waiting share unseen', async () => {
    const adapters = await renderApp();
    await enterDraft(adapters, { title: 'Cake' });
    await shareText(adapters, buildCouponText('Latte'));

    await pressManyTimes('Save', 8);

    expect(await readStoredTitles(adapters)).toEqual(['Cake']);
    expect(getField('Title')).toHaveDisplayValue('Latte');
  });
});
