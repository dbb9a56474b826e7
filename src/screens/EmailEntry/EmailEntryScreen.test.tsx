import { screen } from '@testing-library/react-native';

import { requestSignInCode } from '../../../test/app/accountActions';
import { getButton, getHeading } from '../../../test/app/queries';
import { renderSignedOutApp } from '../../../test/app/renderApp';
import { advanceTime } from '../../../test/app/systemEvents';
import {
  fillField,
  pressButton,
  pressWithinOneFrame,
} from '../../../test/app/userActions';

it.each(['', 'user', 'user@example', 'us er@example.com'])(
  'rejects the address %j without a request',
  async email => {
    const { authServer } = await renderSignedOutApp();

    await requestSignInCode(email);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter an address like you@example.com.',
    );
    expect(authServer.requests).toEqual([]);
  },
);

it('sends a code to an address typed with surrounding spaces', async () => {
  const { authServer } = await renderSignedOutApp();

  await requestSignInCode(' user@example.com ');

  expect(authServer.sentCodes).toMatchObject([{ email: 'user@example.com' }]);
  expect(
    screen.getByText(/code sent to user@example\.com\./),
  ).toBeOnTheScreen();
});

it('sends one code for repeated taps', async () => {
  const { authServer } = await renderSignedOutApp();
  await pressButton('Continue with e-mail');
  await fillField('E-mail address', 'user@example.com');

  await pressWithinOneFrame('Send code', 3);

  expect(authServer.sentCodes).toHaveLength(1);
});

describe.each([
  ['offline', 'Check your connection and try again.'],
  [429, 'Too many attempts. Try again in 1 minute.'],
  [500, "The service isn't available right now. Try again in a moment."],
])('the failure %s', (failure, expectedMessage) => {
  async function renderFailure() {
    const { authServer } = await renderSignedOutApp();
    authServer.failure = failure;
    await requestSignInCode();
    return authServer;
  }

  it('is explained', async () => {
    await renderFailure();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends the code on Retry', async () => {
    const authServer = await renderFailure();
    authServer.failure = null;

    await pressButton('Retry');

    expect(getHeading('Check your e-mail')).toBeOnTheScreen();
  });
});

it('shows the error banner after 15 seconds without a response', async () => {
  const adapters = await renderSignedOutApp();
  adapters.authServer.failure = 'timeout';
  await requestSignInCode();
  await advanceTime(adapters, { seconds: 14 });
  expect(getButton('Send code')).toBeBusy();

  await advanceTime(adapters, { seconds: 1 });

  expect(screen.getByText(/^The server took too long/)).toBeOnTheScreen();
  expect(getButton('Retry')).toBeEnabled();
});
