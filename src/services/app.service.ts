import { addDays } from 'date-fns/addDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { startOfDay } from 'date-fns/startOfDay';

import { failRunningRecognitions } from '../database/import.repository';
import { migrateDatabase } from '../database/migrations';
import { readSession } from '../database/session.repository';
import { selectLanguage } from '../libs/i18n/createI18n';
import type { Unsubscribe } from '../types/adapters.types';
import type { AccountDeletionService } from './accountDeletion.service';
import type { ServiceContext } from './context';
import type { ImageService } from './image.service';
import type { ImportService } from './import.service';
import type { SessionService } from './session.service';
import { loadDeviceSettings } from './settingsPersistence';
import type { SweepService } from './sweep.service';

interface Dependencies {
  accountDeletion: AccountDeletionService;
  images: ImageService;
  imports: ImportService;
  session: SessionService;
  sweep: SweepService;
}

export function createAppService(
  context: ServiceContext,
  { accountDeletion, images, imports, session, sweep }: Dependencies,
) {
  const { adapters, database, i18n, stores } = context;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadStoredState(): Promise<void> {
    await migrateDatabase(database);
    await loadDeviceSettings(context);
    // These steps repair an interrupted run. One that fails is repeated by the next launch.
    await Promise.allSettled([
      failRunningRecognitions(database),
      images.deleteOrphanedImages(),
      adapters.backupFiles.deleteTemporaryFiles(),
    ]);

    const storedSession = await readSession(database);
    await (storedSession
      ? session.loadAccount(storedSession.account)
      : session.unloadAccount());
    await sweep.runSweep();
    if (storedSession?.isDeletionPending) {
      accountDeletion.resumeDeletion();
    }
  }

  /** Loads once per process. When Android remounts the app in a live process, it only refreshes. */
  async function launchApp(): Promise<void> {
    const { launchStatus } = stores.app.getState();
    if (launchStatus === 'launching') {
      return;
    }
    if (launchStatus === 'ready') {
      return refreshApp();
    }
    stores.app.setState({ launchStatus: 'launching' });
    try {
      await loadStoredState();
      stores.app.setState({ launchStatus: 'ready' });
    } catch {
      stores.app.setState({ launchStatus: 'failed' });
    }
  }

  function scheduleMidnightRefresh(): void {
    const now = adapters.clock.getNow();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      refreshApp,
      differenceInMilliseconds(startOfDay(addDays(now, 1)), now),
    );
  }

  async function refreshApp(): Promise<void> {
    scheduleMidnightRefresh();
    const language = selectLanguage(adapters.locale.getLanguageCodes());
    if (language !== i18n.language) {
      await i18n.changeLanguage(language);
    }
    await sweep.runSweep();
  }

  /** Call only after launchApp has succeeded. */
  function subscribeToSystemEvents(): Unsubscribe {
    scheduleMidnightRefresh();
    const unsubscribeFromShares = adapters.shareReceiver.subscribeToShares(
      imports.importItems,
    );
    const unsubscribeFromForeground = adapters.lifecycle.subscribeToForeground(
      isForeground => {
        if (isForeground) {
          refreshApp();
        }
      },
    );
    return () => {
      clearTimeout(midnightTimer);
      unsubscribeFromShares();
      unsubscribeFromForeground();
    };
  }

  return { launchApp, subscribeToSystemEvents };
}
