import { buildBenefit } from '../../test/builders';
import { restartServices, setUpSignedInPhone } from '../../test/serviceSetup';
import { getBenefits } from '../../test/stateQueries';
import { getRemainingAmount } from '../domain/balance/balance';

async function setUpGiftCard() {
  const { adapters, services } = await setUpSignedInPhone([
    buildBenefit({ id: 'card' }),
  ]);
  await services.balances.startBalance('card', 'KRW', 30_000);
  return {
    balances: services.balances,
    readBalance: async () =>
      getBenefits(await restartServices(adapters))[0].balance,
  };
}

it.each([
  [4500, 25_500],
  [30_000, 0],
])('spending %d of 30000 leaves %d', async (amount, expected) => {
  const { balances, readBalance } = await setUpGiftCard();

  await balances.recordPayment('card', amount);

  expect(getRemainingAmount(await readBalance())).toBe(expected);
});

it('rejects a payment above the remaining amount', async () => {
  const { balances, readBalance } = await setUpGiftCard();

  await expect(balances.recordPayment('card', 30_001)).rejects.toMatchObject({
    code: 'exceedsBalance',
  });

  expect((await readBalance()).payments).toEqual([]);
});

it('does not overspend through concurrent payments', async () => {
  const { balances, readBalance } = await setUpGiftCard();

  await Promise.allSettled([
    balances.recordPayment('card', 20_000),
    balances.recordPayment('card', 15_000),
  ]);

  expect(getRemainingAmount(await readBalance())).toBe(10_000);
});

it('undoes only the given payment, also when Undo is repeated', async () => {
  const { balances, readBalance } = await setUpGiftCard();
  const payment = await balances.recordPayment('card', 4500);
  await balances.recordPayment('card', 3000);

  await balances.undoPayment('card', payment.id);
  await balances.undoPayment('card', payment.id);

  expect((await readBalance()).payments).toMatchObject([
    { amount: 3000, paidOn: '2027-01-08' },
  ]);
});

it('removes the balance and keeps the benefit', async () => {
  const { balances, readBalance } = await setUpGiftCard();

  await balances.removeBalance('card');

  expect(await readBalance()).toBeNull();
});
