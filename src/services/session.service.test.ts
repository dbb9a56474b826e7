import { buildBenefit } from '../../test/builders';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  launchServices,
  restartServices,
  setUpSignedInPhone,
  signInWithEmail,
  switchAccount,
} from '../../test/serviceSetup';
import {
  getBenefits,
  getImageFileNames,
  getImportQueue,
  getNotificationTimes,
} from '../../test/stateQueries';

const getAccount = services => services.stores.session.getState().account;

describe('two accounts on one phone', () => {
  const benefit = buildBenefit({
    id: 'latte',
    imagePath: 'latte.png',
    offsets: [0],
  });

  async function setUpSecondAccount() {
    const { adapters, services } = await setUpSignedInPhone([benefit]);
    await services.settings.setReminderTime('20:00');
    await services.imports.importText('Mocha');
    await switchAccount(services, adapters, 'second@example.com');
    return { adapters, services };
  }

  it('shows the second account nothing of the first', async () => {
    const { adapters, services } = await setUpSecondAccount();

    expect(getBenefits(services)).toEqual([]);
    expect(getImportQueue(services)).toEqual([]);
    expect(getNotificationTimes(adapters)).toEqual([]);
    expect(services.stores.settings.getState().reminderTime).toBe('09:00');
  });

  it("rejects an update of the other account's benefit", async () => {
    const { services } = await setUpSecondAccount();

    await expect(services.benefits.markBenefitUsed('latte')).rejects.toThrow(
      RangeError,
    );
  });

  it('restores the data and notifications of an account that signs in again', async () => {
    const { adapters } = await setUpSecondAccount();
    const services = await restartServices(adapters);

    await switchAccount(services, adapters, 'user@example.com');

    expect(getBenefits(services)).toEqual([benefit]);
    expect(getImageFileNames(adapters)).toEqual(['latte.png']);
    expect(getImportQueue(services)).toMatchObject([{ sourceText: 'Mocha' }]);
    expect(getNotificationTimes(adapters)).toEqual(['2027-01-18 20:00']);
  });
});

it('shows the result of a foreground sweep that runs while the account loads', async () => {
  const { adapters, services } = await setUpSignedInPhone([buildBenefit()]);
  await services.session.signOut();
  adapters.clock.advanceTime({ days: 11 });
  const suspension = suspendCall(
    adapters.database,
    'execute',
    /FROM benefits WHERE user_id/,
  );
  const signIn = signInWithEmail(services, adapters);
  const resumeQuery = await suspension;

  const sweep = services.sweep.runSweep();
  resumeQuery();
  await Promise.all([signIn, sweep]);

  expect(getBenefits(services)).toMatchObject([{ status: 'expired' }]);
});

it('cancels at the next launch the notifications that sign-out could not', async () => {
  const { adapters, services } = await setUpSignedInPhone([buildBenefit()]);
  adapters.notifier.error = new Error('The notifier failed');
  await services.session.signOut();
  adapters.notifier.error = null;

  await restartServices(adapters);

  expect(getNotificationTimes(adapters)).toEqual([]);
});

it.each([
  [59, 1],
  [60, 2],
])(
  'a repeated code request after %d seconds gives %d e-mails in total',
  async (seconds, expectedCount) => {
    const adapters = createFakeAdapters();
    const { authentication } = await launchServices(adapters);
    await authentication.requestEmailCode('user@example.com');
    adapters.clock.advanceTime({ seconds });

    await authentication.requestEmailCode('user@example.com');

    expect(adapters.authServer.sentCodes).toHaveLength(expectedCount);
  },
);

describe('the keychain', () => {
  it('is not needed to launch offline with every benefit', async () => {
    const { adapters } = await setUpSignedInPhone([buildBenefit()]);
    adapters.tokenStorage.readError = new Error('The keychain is locked');
    adapters.authServer.failure = 'offline';

    const services = await restartServices(adapters);

    expect(getAccount(services).userId).toBe('user-1');
    expect(getBenefits(services)).toHaveLength(1);
  });

  it('makes account deletion ask for a new sign-in when it cannot be read', async () => {
    const { adapters, services } = await setUpSignedInPhone([buildBenefit()]);
    adapters.tokenStorage.readError = new Error('The keychain is locked');

    await expect(
      services.accountDeletion.deleteAccount(),
    ).rejects.toMatchObject({ code: 'unauthorized' });

    expect(getBenefits(await restartServices(adapters))).toHaveLength(1);
  });

  it('allows a retry with the same code after a failed write', async () => {
    const adapters = createFakeAdapters();
    const services = await launchServices(adapters);
    jest
      .spyOn(adapters.tokenStorage, 'setToken')
      .mockRejectedValueOnce(new Error('Keystore error'));
    await expect(signInWithEmail(services, adapters)).rejects.toThrow(
      'Keystore error',
    );

    await services.session.signInWithEmailCode(
      'user@example.com',
      adapters.authServer.getLastCode(),
    );

    expect(getAccount(services).userId).toBe('user-1');
  });

  it('does not prevent sign-out when the token cannot be cleared', async () => {
    const { adapters, services } = await setUpSignedInPhone();
    jest
      .spyOn(adapters.tokenStorage, 'clearToken')
      .mockRejectedValue(new Error('Keystore error'));

    await services.session.signOut();

    expect(getAccount(await restartServices(adapters))).toBeNull();
  });

  it('is cleared of a token that survived an uninstall', async () => {
    const adapters = createFakeAdapters();
    adapters.tokenStorage.token = 'previous-installation';

    await launchServices(adapters);

    expect(adapters.tokenStorage.token).toBeNull();
  });
});

describe('an Apple account', () => {
  async function setUpAppleAccount(adapters = createFakeAdapters()) {
    const services = await launchServices(adapters);
    await services.session.signInWithApple();
    return { adapters, services };
  }

  it('stays signed out, without an error, when the user cancels', async () => {
    const adapters = createFakeAdapters();
    adapters.appleSignIn.credential = null;

    const { services } = await setUpAppleAccount(adapters);

    expect(getAccount(services)).toBeNull();
  });

  it('sends the server the nonce that Apple received', async () => {
    const { adapters } = await setUpAppleAccount();

    expect(adapters.appleSignIn.requestedNonces).toEqual([
      adapters.authServer.requests[0].body.nonce,
    ]);
  });

  it('is remembered as the method used last', async () => {
    const { adapters, services } = await setUpAppleAccount();
    await services.session.signOut();

    const { stores } = await restartServices(adapters);

    expect(stores.deviceSettings.getState().lastSignInMethod).toBe('apple');
  });

  it.each(['deleteAccount', 'deleteAccountWithApple'])(
    'sends a fresh authorization code in %s',
    async methodName => {
      const { adapters, services } = await setUpAppleAccount();
      adapters.appleSignIn.credential.authorizationCode = 'fresh-code';

      await services.accountDeletion[methodName]();

      expect(adapters.authServer.requests.at(-1)).toMatchObject({
        route: 'DELETE /account',
        headers: { 'Apple-Authorization-Code': 'fresh-code' },
      });
    },
  );

  it("is not deleted when the user cancels Apple's prompt", async () => {
    const { adapters, services } = await setUpAppleAccount();
    adapters.appleSignIn.credential = null;

    await services.accountDeletion.deleteAccount();

    expect(getAccount(await restartServices(adapters)).userId).toBe('user-1');
  });
});
