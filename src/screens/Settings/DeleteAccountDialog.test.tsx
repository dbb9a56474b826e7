import { screen } from '@testing-library/react-native';

import {
  deleteAccount,
  enterLastCode,
  openAccountDeletion,
} from '../../../test/app/accountActions';
import { addCouponImages, buildImageBenefit } from '../../../test/app/coupons';
import { getButton } from '../../../test/app/queries';
import {
  renderApp,
  renderSignedOutApp,
  restartApp,
} from '../../../test/app/renderApp';
import { advanceTime, shareItems } from '../../../test/app/systemEvents';
import { fillField, pressButton } from '../../../test/app/userActions';
import { readStoredTitles } from '../../../test/stateQueries';

const INTACT_DATA = {
  accountCount: 1,
  titles: ['Latte'],
  imageCount: 1,
  notificationCount: 3,
};
const NO_DATA = {
  accountCount: 0,
  titles: [],
  imageCount: 0,
  notificationCount: 0,
};

async function readAccountData(adapters) {
  return {
    accountCount: adapters.authServer.accountsByEmail.size,
    titles: await readStoredTitles(adapters),
    imageCount: adapters.imageStorage.files.size,
    notificationCount: adapters.notifier.pendingNotifications.length,
  };
}

function renderEmailAccount() {
  return renderApp([buildImageBenefit({ title: 'Latte' })]);
}

async function renderAppleAccount() {
  const adapters = await renderSignedOutApp();
  await pressButton('Continue with Apple');
  await shareItems(adapters, addCouponImages(adapters, ['Latte']));
  await pressButton('Save');
  return adapters;
}

it.each(['', 'DELET', 'yes'])(
  'stays disabled for the confirmation %j',
  async text => {
    await renderEmailAccount();
    await openAccountDeletion();

    await fillField('Type DELETE to confirm', text);

    expect(getButton('Delete account')).toBeDisabled();
  },
);

describe('a failed deletion', () => {
  it.each(['offline', 'timeout', 401, 429, 500])(
    'shows an error and wipes nothing for the failure %s',
    async failure => {
      const adapters = await renderEmailAccount();
      adapters.authServer.failure = failure;

      await deleteAccount();
      await advanceTime(adapters, { seconds: 15 });

      expect(
        screen.getByText("Couldn't delete your account"),
      ).toBeOnTheScreen();
      expect(await readAccountData(adapters)).toEqual(INTACT_DATA);
    },
  );

  async function renderFailedDeletion(failure) {
    const adapters = await renderEmailAccount();
    adapters.authServer.failure = failure;
    await deleteAccount();
    adapters.authServer.failure = null;
    return adapters;
  }

  it('completes on Retry', async () => {
    const adapters = await renderFailedDeletion('offline');

    await pressButton('Retry');

    expect(await readAccountData(adapters)).toEqual(NO_DATA);
  });

  it('is not repeated by the next launch after it was reported', async () => {
    const adapters = await renderFailedDeletion(500);

    await restartApp(adapters);

    expect(await readAccountData(adapters)).toEqual(INTACT_DATA);
  });

  it('is completed by the next launch when the app was terminated during the call', async () => {
    const adapters = await renderFailedDeletion('timeout');

    await restartApp(adapters);

    expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
    expect(await readAccountData(adapters)).toEqual(NO_DATA);
  });

  it('wipes nothing when the repeated call fails too', async () => {
    const adapters = await renderFailedDeletion('timeout');
    adapters.authServer.failure = 'offline';

    await restartApp(adapters);

    expect(
      screen.getByText(/^Deleting your account didn't finish/),
    ).toBeOnTheScreen();
    expect(await readAccountData(adapters)).toEqual(INTACT_DATA);
  });
});

describe('an Apple account', () => {
  it('is deleted after the Apple prompt', async () => {
    const adapters = await renderAppleAccount();

    await deleteAccount();

    expect(await readAccountData(adapters)).toEqual(NO_DATA);
  });

  it('is kept when the Apple prompt is cancelled', async () => {
    const adapters = await renderAppleAccount();
    adapters.appleSignIn.credential = null;

    await deleteAccount();

    expect(await readAccountData(adapters)).toEqual(INTACT_DATA);
  });
});

describe('with an expired token', () => {
  async function renderRejectedDeletion(renderAccount) {
    const adapters = await renderAccount();
    adapters.authServer.expireTokens();
    await deleteAccount();
    return adapters;
  }

  it('asks the user to sign in again', async () => {
    await renderRejectedDeletion(renderEmailAccount);

    expect(screen.getByText(/sign in again first/)).toBeOnTheScreen();
  });

  it('deletes an e-mail account after a new code', async () => {
    const adapters = await renderRejectedDeletion(renderEmailAccount);

    await pressButton('Retry');
    await enterLastCode(adapters);

    expect(getButton('Continue with e-mail')).toBeOnTheScreen();
    expect(await readAccountData(adapters)).toEqual(NO_DATA);
  });

  it('deletes nothing after a wrong code', async () => {
    const adapters = await renderRejectedDeletion(renderEmailAccount);

    await pressButton('Retry');
    await fillField('6-digit code', '999999');

    expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
    expect(await readAccountData(adapters)).toEqual(INTACT_DATA);
  });

  it('deletes an Apple account after a new Apple sign-in', async () => {
    const adapters = await renderRejectedDeletion(renderAppleAccount);

    await pressButton('Retry');

    expect(getButton('Continue with Apple')).toBeOnTheScreen();
    expect(await readAccountData(adapters)).toEqual(NO_DATA);
  });

  it('deletes nothing when a different Apple account signs in', async () => {
    const adapters = await renderRejectedDeletion(renderAppleAccount);
    const { accountsByEmail } = adapters.authServer;
    const [[appleEmail, account]] = accountsByEmail;
    accountsByEmail.set(appleEmail, {
      ...account,
      userId: 'user-2',
      email: 'other@example.com',
    });

    await pressButton('Retry');

    expect(
      screen.getByText('That is a different account. Nothing was erased.'),
    ).toBeOnTheScreen();
    expect(await readAccountData(adapters)).toEqual(INTACT_DATA);
  });
});
