import { screen } from '@testing-library/react-native';

import { buildCouponText } from '../../../test/app/coupons';
import { getField, getHeading } from '../../../test/app/queries';
import { renderApp } from '../../../test/app/renderApp';
import {
  fillField,
  pasteMessage,
  pressButton,
  selectAddOption,
} from '../../../test/app/userActions';

async function renderPasteText(clipboardText = '') {
  const { clipboard } = await renderApp();
  clipboard.text = clipboardText;
  await selectAddOption('Paste text');
}

it('is prefilled from the clipboard', async () => {
  await renderPasteText('Free latte');

  expect(getField('Coupon message')).toHaveDisplayValue('Free latte');
  expect(screen.getByText('Filled from your clipboard')).toBeOnTheScreen();
});

it('starts empty when the clipboard cannot be read', async () => {
  const { clipboard } = await renderApp();
  jest
    .spyOn(clipboard, 'readText')
    .mockRejectedValue(new Error('Paste was denied'));

  await selectAddOption('Paste text');

  expect(getField('Coupon message')).toHaveDisplayValue('');
  expect(
    screen.queryByText('Filled from your clipboard'),
  ).not.toBeOnTheScreen();
});

it('empties the text on Clear', async () => {
  await renderPasteText('Free latte');

  await pressButton('Clear');

  expect(getField('Coupon message')).toHaveDisplayValue('');
});

it('opens Confirm with the clipboard text on Read', async () => {
  await renderPasteText(buildCouponText('Latte'));

  await pressButton('Read');

  expect(getField('Title')).toHaveDisplayValue('Latte');
});

it.each([
  ['empty text', '', "There's no text to read."],
  ['whitespace', ' \n ', "There's no text to read."],
  [
    '50,001 characters',
    'a'.repeat(50_001),
    'That text is over 50,000 characters. Keep just the coupon part.',
  ],
])(
  'refuses %s and keeps the input',
  async (_description, text, expectedMessage) => {
    await renderApp();

    await pasteMessage(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getField('Coupon message')).toHaveProp('value', text);
  },
);

it('accepts 50,000 characters', async () => {
  await renderApp();

  await pasteMessage('a'.repeat(50_000));

  expect(getHeading('Check details')).toBeOnTheScreen();
});

it('closes on Cancel without asking when nothing was typed', async () => {
  await renderPasteText('Free latte');

  await pressButton('Cancel');

  expect(getHeading('My benefits')).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderPasteText();
  await fillField('Coupon message', 'Free latte');

  await pressButton('Cancel');

  expect(getHeading('Discard this text?')).toBeOnTheScreen();
});
