import { buildCouponText } from '../app/coupons';
import { getExpiryValue, getRowTitles } from '../app/queries';
import { renderApp, restartApp } from '../app/renderApp';
import { shareText } from '../app/systemEvents';
import { pressButton } from '../app/userActions';
import { buildBenefit } from '../builders';
import { SQL_WRITE } from '../fakes/fakeDatabase';

it('reaches Home after Cancel when the database rejects every write', async () => {
  const adapters = await renderApp([buildBenefit({ title: 'Latte' })]);
  await shareText(adapters, buildCouponText('Cake'));
  adapters.database.failStatements(SQL_WRITE);

  await pressButton('Cancel');

  expect(getRowTitles()).toEqual(['Latte']);
});

it('keeps the inferred year of an import that is resumed two days later', async () => {
  const adapters = await renderApp();
  await shareText(adapters, '쿠폰 유효기간 01/09까지');
  adapters.clock.advanceTime({ days: 2 });

  await restartApp(adapters);

  expect(getExpiryValue()).toBe('Sat, 9 Jan 2027');
});
