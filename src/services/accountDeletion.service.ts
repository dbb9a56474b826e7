import type { Session } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import {
  deleteAccountRows,
  setDeletionPending,
} from '../database/session.repository';
import type { AuthenticationService } from './authentication.service';
import type { ServiceContext } from './context';
import type { ImageService } from './image.service';
import type { SessionService } from './session.service';
import { deleteSettings, updateDeviceSettings } from './settingsPersistence';
import { getSignedInAccount, isSignedInUser } from './stores';

export type AccountDeletionService = ReturnType<
  typeof createAccountDeletionService
>;

export class AccountMismatchError extends Error {
  constructor() {
    super('The reauthenticated userId differs from the signed-in userId');
    this.name = 'AccountMismatchError';
  }
}

interface Dependencies {
  authentication: AuthenticationService;
  images: ImageService;
  session: SessionService;
}

export function createAccountDeletionService(
  context: ServiceContext,
  { authentication, images, session }: Dependencies,
) {
  const { adapters, api, database, i18n, stores, showSnackbar } = context;

  /** A missing or unreadable token is handled like a rejected one: the user signs in again. */
  async function readSessionToken(): Promise<string> {
    const token = await adapters.tokenStorage.getToken().catch(() => null);
    if (token === null) {
      throw new ApiError('unauthorized');
    }
    return token;
  }

  async function wipeLocalData(userId: string): Promise<void> {
    // The session row holds the pending flag, so a crash before its deletion repeats the wipe.
    await deleteSettings(context, userId);
    await updateDeviceSettings(context, { lastSignInMethod: null });
    const imageOwners = await database.runTransaction(transaction =>
      deleteAccountRows(transaction, userId),
    );
    await images.releaseImages(imageOwners);
    if (isSignedInUser(stores, userId)) {
      await session.unloadAccount();
    }
    showSnackbar({ text: i18n.t('deleteAccount.done') });
  }

  async function deleteRemoteAndLocalData(
    appleAuthorizationCode: string | null,
    renewedToken?: string,
  ): Promise<void> {
    const { userId } = getSignedInAccount(stores);
    await setDeletionPending(database, userId, true);
    try {
      const sessionToken = renewedToken ?? (await readSessionToken());
      await api.deleteAccount(sessionToken, appleAuthorizationCode);
    } catch (error) {
      await setDeletionPending(database, userId, false);
      throw error;
    }
    await wipeLocalData(userId);
  }

  /** Resolves without deleting when the user cancels Apple's prompt. */
  async function deleteAccount(): Promise<void> {
    if (getSignedInAccount(stores).signInMethod === 'email') {
      return deleteRemoteAndLocalData(null);
    }
    // The server needs a fresh authorization code to revoke the app's Apple tokens.
    const credential = await adapters.appleSignIn.requestCredential(
      adapters.random.generateUuid(),
    );
    if (credential !== null) {
      await deleteRemoteAndLocalData(credential.authorizationCode);
    }
  }

  async function deleteWithRenewedSession(
    { account, sessionToken }: Session,
    appleAuthorizationCode: string | null,
  ): Promise<void> {
    const { userId, email } = getSignedInAccount(stores);
    // An address whose account was already deleted elsewhere signs in with a new userId.
    const isSameUser =
      account.userId === userId || (email !== null && account.email === email);
    if (!isSameUser) {
      throw new AccountMismatchError();
    }
    // Only a resumed deletion reads the stored token, so a failing keychain does not prevent this one.
    await Promise.allSettled([adapters.tokenStorage.setToken(sessionToken)]);
    await deleteRemoteAndLocalData(appleAuthorizationCode, sessionToken);
  }

  async function deleteAccountWithEmailCode(
    email: string,
    code: string,
  ): Promise<void> {
    await authentication.verifyEmailCode(email, code, renewedSession =>
      deleteWithRenewedSession(renewedSession, null),
    );
  }

  async function deleteAccountWithApple(): Promise<void> {
    const result = await authentication.authenticateWithApple();
    if (result !== null) {
      await deleteWithRenewedSession(result.session, result.authorizationCode);
    }
  }

  /** Repeats a deletion whose result a previous launch never received. Never rejects. */
  async function resumeDeletion(): Promise<void> {
    try {
      await deleteRemoteAndLocalData(null);
    } catch {
      showSnackbar({ text: i18n.t('deleteAccount.resumeFailed') });
    }
  }

  return {
    deleteAccount,
    deleteAccountWithEmailCode,
    deleteAccountWithApple,
    resumeDeletion,
  };
}
