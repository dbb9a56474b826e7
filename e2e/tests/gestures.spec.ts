import { expect } from '@playwright/test';

import { signIn, signInWithSampleData } from '../support/accountSteps';
import { createTouchscreen } from '../support/createTouchscreen';
import { test } from '../support/fixtures';
import type { Preview } from '../support/openPreview';

/** Returns the image's horizontal bounds on the phone's screen, which is 390 points wide. */
function getImageBounds({ phone }: Preview) {
  return phone.getImage('Coupon image').evaluate(image => {
    const { left, width } = image.getBoundingClientRect();
    return { left: Math.round(left), width: Math.round(width) };
  });
}

async function zoomWithDoubleTap(preview: Preview): Promise<void> {
  const touchscreen = await createTouchscreen(preview);
  await touchscreen.doubleTapPoint([200, 422]);
  await expect
    .poll(() => getImageBounds(preview))
    .toEqual({ left: -300, width: 975 });
}

test.use({ hasTouch: true });

test.describe('Fullscreen', () => {
  test.beforeEach(async ({ preview }) => {
    const { phone, panel } = preview;
    await signInWithSampleData(preview);
    await phone.tapRow('Iced Americano Tall');
    await phone.tapRow('Coupon image');
    await expect(phone.getImage('Coupon image')).toBeVisible();
    await expect(panel.brightness).toHaveText('Maximum');
  });

  test('a double tap zooms in and a second one zooms out', async ({
    preview,
  }) => {
    const touchscreen = await createTouchscreen(preview);
    await zoomWithDoubleTap(preview);

    await touchscreen.doubleTapPoint([200, 422]);

    await expect
      .poll(() => getImageBounds(preview))
      .toEqual({ left: 0, width: 390 });
  });

  test('a pinch zooms in', async ({ preview }) => {
    const touchscreen = await createTouchscreen(preview);

    await touchscreen.dragFingers(
      { from: [195, 372], to: [195, 222] },
      { from: [195, 472], to: [195, 622] },
    );

    await expect
      .poll(async () => (await getImageBounds(preview)).width)
      .toBeGreaterThan(780);
  });

  test('a pan moves a zoomed image and stops at its edge', async ({
    preview,
  }) => {
    const touchscreen = await createTouchscreen(preview);
    await zoomWithDoubleTap(preview);

    await touchscreen.dragFingers({ from: [380, 300], to: [10, 600] });

    await expect
      .poll(() => getImageBounds(preview))
      .toEqual({ left: -585, width: 975 });
  });

  test('a swipe down closes it and restores the brightness', async ({
    preview,
  }) => {
    const { phone, panel } = preview;
    const touchscreen = await createTouchscreen(preview);

    await touchscreen.dragFingers({ from: [195, 300], to: [195, 600] });

    await expect(phone.getImage('Coupon image')).toBeHidden();
    await expect(phone.getButton('Mark as used')).toBeVisible();
    await expect(panel.brightness).toHaveText('Normal');
    await expect(panel.keepAwake).toHaveText('Off');
  });
});

test('dragging the Add sheet down closes it', async ({ preview }) => {
  const { phone } = preview;
  const heading = phone.getHeading('Add a benefit');
  const touchscreen = await createTouchscreen(preview);
  await signIn(preview);
  await phone.tapButton('Add a benefit');
  // A trial click waits until the sheet has stopped moving.
  await heading.click({ trial: true });
  const top = await heading.evaluate(
    element => element.getBoundingClientRect().top,
  );

  await touchscreen.dragFingers({ from: [195, top], to: [195, top + 220] });

  await expect(heading).toBeHidden();
});
