import { expect } from '@playwright/test';

import { signInWithSampleData } from '../support/accountSteps';
import { getHomeRows } from '../support/benefitSteps';
import { test } from '../support/fixtures';
import type { Preview } from '../support/openPreview';
import { waitForStableScreen } from '../support/waitForStableScreen';

/** Returns the label and position of each row that is not transparent. */
async function getRowLayout(preview: Preview) {
  await waitForStableScreen(preview);
  return getHomeRows(preview).evaluateAll(rows =>
    rows
      .filter(row => row.checkVisibility({ opacityProperty: true }))
      .map(row => ({
        label: row.ariaLabel,
        top: Math.round(row.getBoundingClientRect().top),
      })),
  );
}

async function markSecondRowAsUsed(preview: Preview): Promise<void> {
  await preview.phone.tapRow('Iced Americano Tall');
  await preview.phone.tapButton('Mark as used');
  await expect(getHomeRows(preview)).toHaveCount(7);
}

test.beforeEach(async ({ preview }) => {
  await signInWithSampleData(preview);
  await expect(getHomeRows(preview)).toHaveCount(8);
});

test('the next row takes the position of a row marked as used', async ({
  preview,
}) => {
  const [first, second, third] = await getRowLayout(preview);

  await markSecondRowAsUsed(preview);

  expect((await getRowLayout(preview)).slice(0, 2)).toEqual([
    first,
    { label: third.label, top: second.top },
  ]);
});

test('Undo returns every row to its position', async ({ preview }) => {
  const initialLayout = await getRowLayout(preview);
  await markSecondRowAsUsed(preview);

  await preview.phone.tapButton('Undo');

  await expect.poll(() => getRowLayout(preview)).toEqual(initialLayout);
});

test('the filter leaves only the rows that expire within 7 days', async ({
  preview,
}) => {
  const initialLayout = await getRowLayout(preview);

  await preview.phone.frame.getByRole('checkbox').check();

  await expect
    .poll(() => getRowLayout(preview))
    .toEqual(initialLayout.slice(0, 3));
});

test('clearing the filter during the exit animation restores every row', async ({
  preview,
}) => {
  const initialLayout = await getRowLayout(preview);
  const filter = preview.phone.frame.getByRole('checkbox');

  await filter.dblclick();

  await expect(filter).not.toBeChecked();
  await expect.poll(() => getRowLayout(preview)).toEqual(initialLayout);
});
