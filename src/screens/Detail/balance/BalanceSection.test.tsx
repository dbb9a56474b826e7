import { screen, userEvent, within } from '@testing-library/react-native';

import { buildGiftCard } from '../../../../test/app/coupons';
import {
  getButton,
  getHeading,
  getRow,
  getRowTitles,
  queryButton,
} from '../../../../test/app/queries';
import { renderApp, restartApp } from '../../../../test/app/renderApp';
import {
  fillField,
  openArchive,
  openBenefit,
  pressButton,
  pressWithinOneFrame,
  spendAmount,
} from '../../../../test/app/userActions';
import { buildBenefit } from '../../../../test/builders';

async function renderGiftCard(currencyCode = 'KRW') {
  await renderApp([
    buildGiftCard({
      balance: { currencyCode, initialAmount: 30_000, payments: [] },
    }),
  ]);
  await openBenefit('Gift card');
}

describe('starting a balance', () => {
  async function startBalance(currencyCode: string, text: string) {
    const adapters = await renderApp([buildBenefit({ title: 'Gift card' })]);
    await openBenefit('Gift card');
    await pressButton(/^Track a balance, /);
    await userEvent.press(screen.getByRole('radio', { name: currencyCode }));
    await fillField(/^Amount /, text);
    await pressButton('Start tracking');
    return adapters;
  }

  it.each([
    ['KRW', '30,000', '₩30,000 left'],
    ['USD', '12.50', '$12.50 left'],
  ])('stores %s %s', async (currencyCode, text, expectedText) => {
    const adapters = await startBalance(currencyCode, text);

    await restartApp(adapters);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is reverted by Stop tracking', async () => {
    await startBalance('KRW', '30,000');

    await pressButton('Stop tracking');

    expect(getButton(/^Track a balance, /)).toBeOnTheScreen();
  });
});

describe('Use part', () => {
  it.each([
    ['KRW', '4500원', '₩25,500 left'],
    ['USD', '12.50', '$287.50 left'],
  ])(
    'subtracts %s %s and shows the remainder on Home',
    async (currencyCode, text, expectedText) => {
      await renderGiftCard(currencyCode);

      await spendAmount(text);
      await pressButton('Back');

      expect(
        within(getRow('Gift card')).getByText(expectedText),
      ).toBeOnTheScreen();
    },
  );

  it('lists the payments, newest first', async () => {
    await renderGiftCard();

    await spendAmount('4500');
    await spendAmount('1000');

    expect(screen.getAllByText(/^−₩/).map(text => text.children[0])).toEqual([
      '−₩1,000',
      '−₩4,500',
    ]);
  });

  it('is reverted by Undo in the snackbar', async () => {
    await renderGiftCard();
    await spendAmount('4500');

    await pressButton('Undo');

    expect(screen.getByText('₩30,000')).toBeOnTheScreen();
  });

  it('reverts an earlier payment from the history', async () => {
    await renderGiftCard();
    await spendAmount('4500');
    await spendAmount('1000');

    await pressButton('Undo ₩4,500');
    await pressButton('Undo');

    expect(screen.getByText('₩29,000')).toBeOnTheScreen();
  });

  it('records one payment for repeated taps', async () => {
    await renderGiftCard();
    await pressButton('Use part');
    await fillField('Amount (₩)', '4500');

    await pressWithinOneFrame('Subtract', 3);

    expect(screen.getByText('₩25,500')).toBeOnTheScreen();
  });

  it.each([
    ['KRW', '30,001', 'That is more than the ₩30,000 left.'],
    ['KRW', '', 'Enter an amount.'],
    ['KRW', '0', 'Enter an amount above zero.'],
    ['KRW', 'half', "That isn't an amount we can read. Type it like 4,500."],
    ['KRW', '-500', "That isn't an amount we can read. Type it like 4,500."],
    ['KRW', '12.50', 'This currency has no decimals. Type it like 4,500.'],
    [
      'USD',
      '4500원',
      'This balance is in USD. Type the amount in that currency.',
    ],
    [
      'EUR',
      '1.234',
      'That could be thousands or a decimal. Type it like 1234 or 1.23.',
    ],
  ])(
    'refuses %s %j with its cause',
    async (currencyCode, text, expectedMessage) => {
      await renderGiftCard(currencyCode);

      await spendAmount(text);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
        now: 100,
      });
    },
  );
});

describe('at zero', () => {
  it('marks the benefit used when the offer is accepted', async () => {
    await renderGiftCard();
    await spendAmount('30000');
    expect(getHeading('Nothing left on this one')).toBeOnTheScreen();

    await pressButton('Mark as used');

    await openArchive('Used');
    expect(getRowTitles()).toEqual(['Gift card']);
  });

  it('keeps the benefit active when the offer is declined', async () => {
    await renderGiftCard();
    await spendAmount('30000');

    await pressButton('Not now');
    await pressButton('Back');

    expect(screen.getByText('₩0 left')).toBeOnTheScreen();
  });
});

it('is read-only for an archived benefit', async () => {
  await renderGiftCard();
  await spendAmount('4500');
  await pressButton('Mark as used');

  await openArchive('Used');
  await openBenefit('Gift card');

  expect(screen.getByText('₩25,500')).toBeOnTheScreen();
  expect(queryButton('Use part')).not.toBeOnTheScreen();
  expect(queryButton('Undo ₩4,500')).not.toBeOnTheScreen();
});
