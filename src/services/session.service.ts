import type { Session } from '../api/apiClient';
import { readBenefits } from '../database/benefit.repository';
import { claimImports, readImportQueue } from '../database/import.repository';
import { deleteSession, writeSession } from '../database/session.repository';
import type { Account, SignInMethod } from '../types/session.types';
import type { AuthenticationService } from './authentication.service';
import type { ServiceContext } from './context';
import type { RecognitionService } from './recognition.service';
import type { ReminderService } from './reminder.service';
import { readSettings, updateDeviceSettings } from './settingsPersistence';
import type { SweepService } from './sweep.service';

export type SessionService = ReturnType<typeof createSessionService>;

interface Dependencies {
  authentication: AuthenticationService;
  recognition: RecognitionService;
  reminders: ReminderService;
  sweep: SweepService;
}

export function createSessionService(
  context: ServiceContext,
  { authentication, recognition, reminders, sweep }: Dependencies,
) {
  const { adapters, database, stores } = context;

  async function loadAccount(account: Account): Promise<void> {
    const settings = await readSettings(context, account.userId);
    // Queued together, so that no sweep or share commits between the reads and is then overwritten.
    const [benefits, queue] = await Promise.all([
      readBenefits(database, account.userId),
      readImportQueue(database),
    ]);
    stores.settings.setState(settings);
    stores.benefits.setState({ benefits });
    stores.imports.setState({ queue });
    stores.session.setState({ account });
    recognition.recognizeQueue();
  }

  /** Clears what remains of an account in memory and in the OS after its session row is deleted. */
  async function unloadAccount(): Promise<void> {
    stores.session.setState({ account: null });
    stores.benefits.setState(stores.benefits.getInitialState());
    stores.imports.setState(stores.imports.getInitialState());
    stores.snackbar.setState(stores.snackbar.getInitialState());
    // Every signed-out launch runs this again, which repairs a failed step.
    await Promise.allSettled([
      adapters.tokenStorage.clearToken(),
      adapters.notifier.clearDeliveredNotifications(),
      reminders.syncReminders(),
    ]);
  }

  async function startSession(
    session: Session,
    signInMethod: SignInMethod,
  ): Promise<void> {
    const account = {
      userId: session.account.userId,
      email: session.account.email,
      signInMethod,
    };
    await adapters.tokenStorage.setToken(session.sessionToken);
    await database.runTransaction(async transaction => {
      await writeSession(transaction, account);
      await claimImports(transaction);
    });
    await loadAccount(account);
    await sweep.runSweep();
    await updateDeviceSettings(context, { lastSignInMethod: signInMethod });
  }

  async function signInWithEmailCode(
    email: string,
    code: string,
  ): Promise<void> {
    await authentication.verifyEmailCode(email, code, session =>
      startSession(session, 'email'),
    );
  }

  async function signInWithApple(): Promise<void> {
    const result = await authentication.authenticateWithApple();
    if (result !== null) {
      await startSession(result.session, 'apple');
    }
  }

  async function signOut(): Promise<void> {
    await deleteSession(database);
    await unloadAccount();
  }

  return {
    loadAccount,
    unloadAccount,
    signInWithEmailCode,
    signInWithApple,
    signOut,
  };
}
