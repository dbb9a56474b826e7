import { buildBenefit } from '../../test/builders';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  restartServices,
  seedBenefits,
  setUpSignedInPhone,
  switchAccount,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import {
  getBenefits,
  getImageFileNames,
  getSnackbarText,
} from '../../test/stateQueries';
import { AccountMismatchError } from './accountDeletion.service';

const EMAIL = 'second@example.com';

/** user-2 is signed in and owns a benefit, an import and settings. user-1 owns other.png. */
async function setUpTwoAccounts() {
  const { adapters, services } = await setUpSignedInPhone([
    buildBenefit({ imagePath: 'other.png' }),
  ]);
  await services.settings.setReminderTime('08:00');
  await switchAccount(services, adapters, EMAIL);
  await services.settings.setReminderTime('20:00');
  await services.imports.importItems([adapters.imageStorage.addSourceFile()]);
  await seedBenefits(services, [buildBenefit({ imagePath: 'own.png' })]);
  await waitForBackgroundTasks();
  return { adapters, services };
}

async function readStoredState(adapters) {
  const [rowCounts] = await adapters.database.execute(`SELECT
    (SELECT group_concat(user_id ORDER BY user_id) FROM benefits) AS benefitOwners,
    (SELECT COUNT(*) FROM pending_imports) AS importCount,
    (SELECT COUNT(*) FROM reminders) AS reminderCount,
    (SELECT is_deletion_pending FROM session) AS pendingFlag`);
  return {
    ...rowCounts,
    imageCount: adapters.imageStorage.files.size,
    notificationCount: adapters.notifier.pendingNotifications.length,
    settingsKeys: [...adapters.settingsStorage.items.keys()].filter(key =>
      key.startsWith('settings'),
    ),
    hasToken: adapters.tokenStorage.token !== null,
  };
}

const INTACT_STATE = {
  benefitOwners: 'user-1,user-2',
  importCount: 1,
  reminderCount: 3,
  pendingFlag: 0,
  imageCount: 3,
  notificationCount: 3,
  settingsKeys: ['settings.v1.user-1', 'settings.v1.user-2'],
  hasToken: true,
};
const WIPED_STATE = {
  benefitOwners: 'user-1',
  importCount: 0,
  reminderCount: 0,
  pendingFlag: null,
  imageCount: 1,
  notificationCount: 0,
  settingsKeys: ['settings.v1.user-1'],
  hasToken: false,
};

async function interruptDeletion(services, adapter, methodName, pattern) {
  const suspension = suspendCall(adapter, methodName, pattern);
  services.accountDeletion.deleteAccount();
  return suspension;
}

async function deleteWithNewCode(
  { adapters, authentication, accountDeletion },
  email,
) {
  await authentication.requestEmailCode(email);
  await accountDeletion.deleteAccountWithEmailCode(
    email,
    adapters.authServer.getLastCode(),
  );
}

it('deletes the account on the server and wipes only its data', async () => {
  const { adapters, services } = await setUpTwoAccounts();

  await services.accountDeletion.deleteAccount();

  expect([...adapters.authServer.accountsByEmail.keys()]).toEqual([
    'user@example.com',
  ]);
  expect(await readStoredState(adapters)).toEqual(WIPED_STATE);
  expect(getImageFileNames(adapters)).toEqual(['other.png']);
  expect(services.stores.session.getState().account).toBeNull();
});

it.each([
  ['offline', 'offline'],
  [401, 'unauthorized'],
  [500, 'unavailable'],
])(
  'wipes nothing after the failure %s, nor at the next launch',
  async (failure, code) => {
    const { adapters, services } = await setUpTwoAccounts();
    adapters.authServer.failure = failure;

    await expect(
      services.accountDeletion.deleteAccount(),
    ).rejects.toMatchObject({ code });
    adapters.authServer.failure = null;
    await restartServices(adapters);

    expect(await readStoredState(adapters)).toEqual(INTACT_STATE);
  },
);

it('does not call the server when the pending flag cannot be written', async () => {
  const { adapters, services } = await setUpTwoAccounts();
  adapters.database.failStatements(/UPDATE session/);

  await expect(services.accountDeletion.deleteAccount()).rejects.toThrow(
    'disk I/O error',
  );

  expect(adapters.authServer.accountsByEmail.has(EMAIL)).toBe(true);
});

describe('the next launch', () => {
  it.each([
    ['the request', 'tokenStorage', 'getToken', undefined],
    ['the settings deletion', 'settingsStorage', 'removeItem', undefined],
    ['the session row deletion', 'database', 'execute', /DELETE FROM session/],
    ['the image deletion', 'imageStorage', 'deleteImage', undefined],
    ['the token deletion', 'tokenStorage', 'clearToken', undefined],
    [
      'the notification cancellation',
      'notifier',
      'cancelNotification',
      undefined,
    ],
  ])(
    'completes a deletion that ended before %s',
    async (_name, adapterName, methodName, pattern) => {
      const { adapters, services } = await setUpTwoAccounts();
      await interruptDeletion(
        services,
        adapters[adapterName],
        methodName,
        pattern,
      );

      await restartServices(adapters);

      expect(adapters.authServer.accountsByEmail.has(EMAIL)).toBe(false);
      expect(await readStoredState(adapters)).toEqual(WIPED_STATE);
    },
  );

  it('completes a wipe that failed after the 204', async () => {
    const { adapters, services } = await setUpTwoAccounts();
    adapters.database.failStatements(/DELETE FROM pending_imports/);
    await expect(services.accountDeletion.deleteAccount()).rejects.toThrow(
      'disk I/O error',
    );
    adapters.database.clearFailure();

    await restartServices(adapters);

    expect(await readStoredState(adapters)).toEqual(WIPED_STATE);
  });

  it.each(['offline', 401, 500])(
    'reports the failure %s of a repeated call and wipes nothing',
    async failure => {
      const { adapters, services } = await setUpTwoAccounts();
      await interruptDeletion(services, adapters.tokenStorage, 'getToken');
      adapters.authServer.failure = failure;

      expect(getSnackbarText(await restartServices(adapters))).toMatch(
        /nothing was erased/,
      );
      expect(await readStoredState(adapters)).toEqual(INTACT_STATE);
    },
  );
});

it('wipes the deleted account, not one that signed in before the wipe', async () => {
  const { adapters, services } = await setUpTwoAccounts();
  const request = suspendCall(adapters, 'httpAdapter');
  await interruptDeletion(services, adapters.tokenStorage, 'getToken');
  const restartedServices = await restartServices(adapters);
  const resumeRequest = await request;
  await switchAccount(restartedServices, adapters, 'user@example.com');

  resumeRequest();
  await waitForBackgroundTasks();

  expect(getBenefits(restartedServices)).toMatchObject([{ userId: 'user-1' }]);
  expect(getImageFileNames(adapters)).toEqual(['other.png']);
});

describe('signing in again', () => {
  it.each([
    ['the token has expired', ({ authServer }) => authServer.expireTokens()],
    [
      'the keychain cannot be read',
      ({ tokenStorage }) =>
        jest
          .spyOn(tokenStorage, 'getToken')
          .mockRejectedValue(new Error('Keystore error')),
    ],
    [
      'the keychain cannot be written',
      ({ tokenStorage }) =>
        jest
          .spyOn(tokenStorage, 'setToken')
          .mockRejectedValue(new Error('Keystore error')),
    ],
    [
      'another phone has deleted it',
      ({ authServer }) => authServer.accountsByEmail.delete(EMAIL),
    ],
  ])('deletes the account when %s', async (_name, injectFailure) => {
    const { adapters, services } = await setUpTwoAccounts();
    injectFailure(adapters);

    await deleteWithNewCode(services, EMAIL);

    expect(adapters.authServer.accountsByEmail.has(EMAIL)).toBe(false);
    expect(await readStoredState(adapters)).toEqual(WIPED_STATE);
  });

  it.each([
    ['address', services => deleteWithNewCode(services, 'user@example.com')],
    [
      'Apple account',
      services => services.accountDeletion.deleteAccountWithApple(),
    ],
  ])('deletes nothing with a different %s', async (_name, deleteAccount) => {
    const { adapters, services } = await setUpTwoAccounts();

    await expect(deleteAccount(services)).rejects.toThrow(AccountMismatchError);

    expect(
      adapters.authServer.requests.map(({ route }) => route),
    ).not.toContain('DELETE /account');
    expect(adapters.tokenStorage.token).toBe('session-token-2');
    expect(await readStoredState(adapters)).toEqual(INTACT_STATE);
  });
});
