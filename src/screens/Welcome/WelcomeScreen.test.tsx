import { screen, within } from '@testing-library/react-native';

import { signOut } from '../../../test/app/accountActions';
import { getButton, getHeading, queryButton } from '../../../test/app/queries';
import {
  launchApp,
  renderApp,
  renderSignedOutApp,
  restartApp,
} from '../../../test/app/renderApp';
import { pressButton } from '../../../test/app/userActions';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';

function hasLastUsedTag(buttonName: string): boolean {
  return (
    within(getButton(buttonName).parent!).queryByText('Last used') !== null
  );
}

it('offers both sign-in methods and marks neither on a fresh install', async () => {
  await renderSignedOutApp();

  expect(hasLastUsedTag('Continue with Apple')).toBe(false);
  expect(hasLastUsedTag('Continue with e-mail')).toBe(false);
});

it('omits Apple where it is not available', async () => {
  const adapters = createFakeAdapters();
  adapters.appleSignIn.isSupported = false;

  await launchApp(adapters);

  expect(queryButton('Continue with Apple')).not.toBeOnTheScreen();
  expect(getButton('Continue with e-mail')).toBeOnTheScreen();
});

it('opens Home after Apple sign-in', async () => {
  await renderSignedOutApp();

  await pressButton('Continue with Apple');

  expect(getHeading('My benefits')).toBeOnTheScreen();
});

it('shows no error when the user cancels Apple sign-in', async () => {
  const { appleSignIn, authServer } = await renderSignedOutApp();
  appleSignIn.credential = null;

  await pressButton('Continue with Apple');

  expect(screen.queryByText("Couldn't sign you in")).not.toBeOnTheScreen();
  expect(getButton('Continue with Apple')).toBeEnabled();
  expect(authServer.requests).toEqual([]);
});

describe.each([
  ['offline', 'Check your connection and try again.'],
  [401, "Apple couldn't confirm it's you. Please try again."],
  [429, 'Too many attempts. Try again in 1 minute.'],
  [500, "The service isn't available right now. Try again in a moment."],
])('the failure %s', (failure, expectedMessage) => {
  async function renderFailure() {
    const { authServer } = await renderSignedOutApp();
    authServer.failure = failure;
    await pressButton('Continue with Apple');
    return authServer;
  }

  it('is explained', async () => {
    await renderFailure();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('signs in on Retry', async () => {
    const authServer = await renderFailure();
    authServer.failure = null;

    await pressButton('Retry');

    expect(getHeading('My benefits')).toBeOnTheScreen();
  });
});

it('marks e-mail as last used after signing out', async () => {
  await renderApp();

  await signOut();

  expect(hasLastUsedTag('Continue with e-mail')).toBe(true);
  expect(hasLastUsedTag('Continue with Apple')).toBe(false);
});

it('marks Apple as last used after a restart', async () => {
  const adapters = await renderSignedOutApp();
  await pressButton('Continue with Apple');
  await signOut();

  await restartApp(adapters);

  expect(hasLastUsedTag('Continue with Apple')).toBe(true);
  expect(hasLastUsedTag('Continue with e-mail')).toBe(false);
});
