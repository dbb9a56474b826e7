import { createApiClient } from '../api/apiClient';
import { createDatabase } from '../database/database';
import { toCalendarDate } from '../domain/dates';
import { createI18n } from '../libs/i18n/createI18n';
import type { Adapters } from '../types/adapters.types';
import { createAccountDeletionService } from './accountDeletion.service';
import { createAppService } from './app.service';
import { createAuthenticationService } from './authentication.service';
import { createBackupService } from './backup/backup.service';
import { createRestoreService } from './backup/restore.service';
import { createBalanceService } from './balance.service';
import { createBenefitService } from './benefit.service';
import type { ServiceContext } from './context';
import { createImageService } from './image.service';
import { createImportService } from './import.service';
import { createRecognitionService } from './recognition.service';
import { createReminderService } from './reminder.service';
import { createSessionService } from './session.service';
import { createSettingsService } from './settings.service';
import { createStores } from './stores';
import { createSweepService } from './sweep.service';

export type Services = ReturnType<typeof createServices>;

/** Performs no I/O; `app.launchApp` starts it. */
export function createServices(adapters: Adapters) {
  const stores = createStores(toCalendarDate(adapters.clock.getNow()));
  const context: ServiceContext = {
    adapters,
    api: createApiClient(adapters.apiUrl, adapters.httpAdapter),
    database: createDatabase(() => adapters.openDatabase()),
    i18n: createI18n(adapters.locale.getLanguageCodes()),
    stores,
    showSnackbar: message => stores.snackbar.setState({ message }),
  };

  const images = createImageService(context);
  const reminders = createReminderService(context);
  const recognition = createRecognitionService(context);
  const authentication = createAuthenticationService(context);
  const settings = createSettingsService(context, { reminders });
  const imports = createImportService(context, { images, recognition });
  const benefits = createBenefitService(context, {
    images,
    imports,
    reminders,
  });
  const sweep = createSweepService(context, { images, reminders });
  const session = createSessionService(context, {
    authentication,
    recognition,
    reminders,
    sweep,
  });
  const accountDeletion = createAccountDeletionService(context, {
    authentication,
    images,
    session,
  });

  return {
    adapters,
    i18n: context.i18n,
    stores,
    showSnackbar: context.showSnackbar,
    hideSnackbar: () => stores.snackbar.setState({ message: null }),
    accountDeletion,
    app: createAppService(context, {
      accountDeletion,
      images,
      imports,
      session,
      sweep,
    }),
    authentication,
    backup: createBackupService(context, { images }),
    balances: createBalanceService(context, { benefits }),
    benefits,
    imports,
    recognition,
    reminders,
    restore: createRestoreService(context, { benefits, images, sweep }),
    session,
    settings,
    sweep,
  };
}
