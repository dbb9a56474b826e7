import { screen } from '@testing-library/react-native';

import { addCouponImages } from '../../../test/app/coupons';
import { getButton, getHeading, getRowTitles } from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import { advanceTime } from '../../../test/app/systemEvents';
import {
  pickImages,
  pressButton,
  selectAddOption,
} from '../../../test/app/userActions';
import { buildBenefit } from '../../../test/builders';

it.each([
  ['Paste text', 'Paste text'],
  ['Enter manually', 'New benefit'],
])('opens the screen for %s', async (option, expectedHeading) => {
  await renderApp([buildBenefit()]);

  await selectAddOption(option);

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});

it('saves a picked screenshot and returns to Home', async () => {
  const adapters = await renderApp();
  await pickImages(adapters, addCouponImages(adapters, ['Latte']));

  await pressButton('Save');

  expect(getRowTitles()).toEqual(['Latte']);
});

it('closes on a tap outside the sheet', async () => {
  const adapters = await renderApp();
  await pressButton('Add a benefit');

  await pressButton('Close');
  await advanceTime(adapters, { seconds: 1 });

  expect(getHeading('My benefits')).toBeOnTheScreen();
});

it('stays open without an error when the picker is cancelled', async () => {
  const { imagePicker } = await renderApp();
  imagePicker.queueResult({ status: 'cancelled' });

  await selectAddOption('Pick screenshot');

  expect(getButton(/^Pick screenshot, /)).not.toBeBusy();
  expect(screen.queryByText("Couldn't open your photos")).not.toBeOnTheScreen();
});

it('reports a picker failure and allows another attempt', async () => {
  const { imagePicker } = await renderApp();
  jest
    .spyOn(imagePicker, 'pickImages')
    .mockRejectedValueOnce(new Error('The picker failed'));

  await selectAddOption('Pick screenshot');

  expect(screen.getByText("Couldn't open your photos")).toBeOnTheScreen();
  expect(getButton(/^Pick screenshot, /)).not.toBeBusy();
});

it('names the cause when the picked image is refused', async () => {
  const adapters = await renderApp();

  await pickImages(adapters, [
    adapters.imageStorage.addSourceFile({ isCorrupt: true }),
  ]);

  expect(
    screen.getByText("An image couldn't be opened. It may be damaged."),
  ).toBeOnTheScreen();
});

describe('when photo access is denied', () => {
  async function renderDeniedSheet() {
    const adapters = await renderApp();
    adapters.imagePicker.queueResult({ status: 'denied' });
    await selectAddOption('Pick screenshot');
    return adapters;
  }

  it('explains it and keeps paste and manual entry available', async () => {
    await renderDeniedSheet();

    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    expect(getButton(/^Paste text, /)).toBeEnabled();
    expect(getButton(/^Enter manually, /)).toBeEnabled();
  });

  it('links to the system settings', async () => {
    const { systemSettings } = await renderDeniedSheet();
    const openSettings = jest.spyOn(systemSettings, 'openAppSettings');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
