import { screen, userEvent } from '@testing-library/react-native';

import {
  enterLastCode,
  requestSignInCode,
} from '../../../test/app/accountActions';
import { getField, getHeading, queryButton } from '../../../test/app/queries';
import { renderSignedOutApp } from '../../../test/app/renderApp';
import {
  advanceTime,
  returnToForeground,
} from '../../../test/app/systemEvents';
import { fillField, pressButton } from '../../../test/app/userActions';

async function renderCodeEntry() {
  const adapters = await renderSignedOutApp();
  await requestSignInCode();
  return adapters;
}

it('signs in when the sixth digit is typed', async () => {
  const { tokenStorage } = await renderCodeEntry();

  await userEvent.type(getField('6-digit code'), '100001');

  expect(getHeading('My benefits')).toBeOnTheScreen();
  expect(tokenStorage.token).toBe('session-token-1');
});

it.each(['100001', ' 100 001\n', 'Your code is 100001.'])(
  'signs in with the pasted text %j',
  async text => {
    await renderCodeEntry();

    await userEvent.paste(getField('6-digit code'), text);

    expect(getHeading('My benefits')).toBeOnTheScreen();
  },
);

it('explains a wrong code', async () => {
  await renderCodeEntry();
  await fillField('6-digit code', '999999');
  expect(
    screen.getByText(/^That code is wrong or has expired/),
  ).toBeOnTheScreen();
});

it('accepts the valid code after a wrong one', async () => {
  const adapters = await renderCodeEntry();
  await fillField('6-digit code', '999999');

  await pressButton('Retry');
  await enterLastCode(adapters);

  expect(getHeading('My benefits')).toBeOnTheScreen();
});

it('explains a code that has expired', async () => {
  const adapters = await renderCodeEntry();
  await returnToForeground(adapters, { minutes: 10 });

  await enterLastCode(adapters);

  expect(
    screen.getByText(/^That code is wrong or has expired/),
  ).toBeOnTheScreen();
});

describe.each([
  ['offline', 'Check your connection and try again.'],
  [
    'timeout',
    'The server took too long to answer. Check your connection and try again.',
  ],
  [429, 'Too many attempts. Try again in 1 minute.'],
  [500, "The service isn't available right now. Try again in a moment."],
])('the failure %s', (failure, expectedMessage) => {
  async function renderFailure() {
    const adapters = await renderCodeEntry();
    adapters.authServer.failure = failure;
    await enterLastCode(adapters);
    await advanceTime(adapters, { seconds: 15 });
    return adapters.authServer;
  }

  it('is explained', async () => {
    await renderFailure();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('submits the same code on Retry', async () => {
    const authServer = await renderFailure();
    authServer.failure = null;

    await pressButton('Retry');

    expect(getHeading('My benefits')).toBeOnTheScreen();
  });
});

describe('resending', () => {
  it('counts down before a new code can be sent', async () => {
    const adapters = await renderCodeEntry();
    expect(screen.getByText('Send a new code in 1:00')).toBeOnTheScreen();

    await advanceTime(adapters, { seconds: 59 });

    expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();
    expect(queryButton('Send a new code')).not.toBeOnTheScreen();
  });

  it('counts the time spent in another app', async () => {
    const adapters = await renderCodeEntry();

    await returnToForeground(adapters, { seconds: 40 });
    await advanceTime(adapters, { seconds: 1 });

    expect(screen.getByText('Send a new code in 0:19')).toBeOnTheScreen();
  });

  it('sends a new code and restarts the countdown', async () => {
    const adapters = await renderCodeEntry();
    await advanceTime(adapters, { seconds: 60 });

    await pressButton('Send a new code');

    expect(adapters.authServer.sentCodes).toHaveLength(2);
    expect(screen.getByText('We sent a new code.')).toBeOnTheScreen();
    expect(screen.getByText('Send a new code in 1:00')).toBeOnTheScreen();
  });

  it("names the server's delay when the resend is rate limited", async () => {
    const adapters = await renderCodeEntry();
    await advanceTime(adapters, { seconds: 60 });
    adapters.authServer.failure = 429;
    adapters.authServer.retryAfterSeconds = 1800;

    await pressButton('Send a new code');

    expect(
      screen.getByText('Too many attempts. Try again in 30 minutes.'),
    ).toBeOnTheScreen();
  });

  it('shows one error banner when a resend fails after a failed verification', async () => {
    const adapters = await renderCodeEntry();
    await advanceTime(adapters, { seconds: 60 });
    adapters.authServer.failure = 'offline';
    await enterLastCode(adapters);

    await pressButton('Send a new code');

    expect(screen.getByText("Couldn't send the code")).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  });

  it('shows one error banner when a verification fails after a failed resend', async () => {
    const adapters = await renderCodeEntry();
    await advanceTime(adapters, { seconds: 60 });
    adapters.authServer.failure = 'offline';
    await pressButton('Send a new code');

    await enterLastCode(adapters);

    expect(screen.getByText("Couldn't sign you in")).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  });
});
