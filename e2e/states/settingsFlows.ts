import {
  signIn,
  signInWithSampleData,
  signOut,
  submitAccountDeletion,
} from '../support/accountSteps';
import {
  openBackupScreen,
  restoreBackupFile,
  saveBackupFile,
} from '../support/backupSteps';
import { PDF_FILE } from '../support/files';
import { failNextRequest } from './apiStubs';
import type { StateFlows } from './stateFlow.types';

export const SETTINGS_FLOWS: StateFlows = {
  Settings: async (preview, captureState) => {
    const { phone, t } = preview;
    await signInWithSampleData(preview);
    await phone.tapTab(t('tabs.Settings'));
    await captureState('settings', t('settings.offsetsHint'));

    await phone.tapRow(t('settings.reminderTime'));
    await captureState('settings-time-picker', t('common.done'));

    await phone.tapDialogButton(t('common.done'));
    await phone.tapButton(t('settings.signOut'));
    await captureState('settings-sign-out-dialog', t('settings.signOutTitle'));

    await phone.tapDialogButton(t('common.cancel'));
    await phone.tapButton(t('deleteAccount.action'));
    await captureState('settings-delete-dialog', t('deleteAccount.title'));

    await phone.tapDialogButton(t('common.cancel'));
    await failNextRequest(preview, '/account', 'offline');
    await submitAccountDeletion(preview);
    await captureState('settings-delete-offline', t('accountError.offline'));

    await failNextRequest(preview, '/account', 401);
    await phone.tapDialogButton(t('common.retry'));
    await captureState(
      'settings-delete-session-expired',
      t('accountError.sessionExpired'),
    );

    await phone.tapDialogButton(t('common.retry'));
    await captureState('settings-delete-code', t('deleteAccount.codeTitle'));

    await phone.tapButton(t('common.back'));
    await submitAccountDeletion(preview);
    await captureState('welcome-account-deleted', t('deleteAccount.done'));
  },

  'Move to a new phone': async (preview, captureState) => {
    const { phone, t } = preview;
    await signInWithSampleData(preview);
    await openBackupScreen(preview);
    await captureState('backup', t('backup.intro'));

    const backupFile = await saveBackupFile(preview);
    await captureState('backup-saved', t('backup.saved'));

    await phone.tapButton(t('common.back'));
    await signOut(preview);
    await captureState('welcome-last-used', t('welcome.lastUsed'));

    await signIn(preview);
    await openBackupScreen(preview);
    await restoreBackupFile(preview, PDF_FILE);
    await captureState('backup-error', t('backup.restoreFailed'));

    await restoreBackupFile(preview, backupFile);
    await captureState('backup-restored', t('backup.restored', { count: 13 }));
  },
};
