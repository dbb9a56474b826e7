/** @jest-environment ./test/app/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../app/renderApp';
import { enterDraft, pressButton } from '../app/userActions';

declare function setTimeZone(timeZone: string): void;

describe('a benefit saved for 31 August in Seoul and opened in Honolulu', () => {
  let adapters;

  beforeEach(async () => {
    setTimeZone('Asia/Seoul');
    adapters = await renderApp();
    await enterDraft(adapters, { expiresOn: '2027-08-31' });
    await pressButton('Save');
    setTimeZone('Pacific/Honolulu');
    await restartApp(adapters);
  });

  it('regression: the expiry date is still 31 August', () => {
    expect(screen.getByText('Until Tue, 31 Aug')).toBeOnTheScreen();
  });

  it('regression: the last reminder moves to 09:00 in Honolulu', () => {
    expect(
      adapters.notifier.pendingNotifications.at(-1).fireAt.toISOString(),
    ).toBe('2027-08-31T19:00:00.000Z');
  });
});

it.each([
  {
    timeZone: 'America/Los_Angeles',
    expiresOn: '2027-03-14',
    expected: [
      '2027-03-07T09:00-08:00',
      '2027-03-13T09:00-08:00',
      '2027-03-14T09:00-07:00',
    ],
  },
  {
    timeZone: 'Pacific/Auckland',
    expiresOn: '2027-04-04',
    expected: [
      '2027-03-28T09:00+13:00',
      '2027-04-03T09:00+13:00',
      '2027-04-04T09:00+12:00',
    ],
  },
])(
  'regression: reminders stay at 09:00 across a daylight-saving change in $timeZone',
  async ({ timeZone, expiresOn, expected }) => {
    setTimeZone(timeZone);
    const adapters = await renderApp();
    await enterDraft(adapters, { expiresOn });

    await pressButton('Save');

    expect(
      adapters.notifier.pendingNotifications.map(({ fireAt }) => fireAt),
    ).toEqual(expected.map(time => new Date(time)));
  },
);
