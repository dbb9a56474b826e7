import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '../../components/Banner';
import { BackupError } from '../../domain/backup/BackupError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { describeLocalError } from '../../libs/describeLocalError';
import type { Progress } from '../../services/backup/backup.service';

type Operation = 'save' | 'restore';
/** null when the user cancelled the system dialog. */
type Summary = Pick<BannerProps, 'title' | 'body'> | null;

export function useBackupTransfer() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { adapters, backup, restore, showSnackbar } = useServices();
  const { runAction } = useAsyncAction();
  const [activeOperation, setActiveOperation] = useState<Operation | null>(
    null,
  );
  const [progress, setProgress] = useState<Progress | null>(null);
  const [outcome, setOutcome] = useState<BannerProps | null>(null);

  // Leaving would allow a sign-out or a second transfer while this one runs.
  usePreventRemove(activeOperation !== null, () => {
    // A share or a notification tap opens a screen above this one, which must still close.
    navigation.popTo('Backup');
    showSnackbar({ text: t('backup.wait') });
  });

  async function runTransfer(
    operation: Operation,
    transfer: () => Promise<Summary>,
  ) {
    setActiveOperation(operation);
    setOutcome(null);
    adapters.screen.setKeepAwake(true);
    try {
      const summary = await transfer();
      setOutcome(
        summary && { tone: 'notice', icon: 'check-circle-outline', ...summary },
      );
    } catch (error) {
      setOutcome({
        tone: 'error',
        title: t(`backup.${operation}Failed`),
        body:
          error instanceof BackupError
            ? t(`backupError.${error.code}`)
            : describeLocalError(t, error),
      });
    } finally {
      adapters.screen.setKeepAwake(false);
      setActiveOperation(null);
      setProgress(null);
    }
  }

  async function saveFile(): Promise<Summary> {
    const isSaved = await backup.saveBackup(setProgress);
    return isSaved ? { title: t('backup.saved') } : null;
  }

  async function restoreFile(): Promise<Summary> {
    const result = await restore.restoreBackup(setProgress);
    return (
      result && {
        title: t('backup.restored', { count: result.addedCount }),
        body:
          result.existingCount > 0
            ? t('backup.alreadyPresent', { count: result.existingCount })
            : undefined,
      }
    );
  }

  return {
    activeOperation,
    progress,
    outcome,
    saveBackup: () => runAction(() => runTransfer('save', saveFile)),
    restoreBackup: () => runAction(() => runTransfer('restore', restoreFile)),
  };
}
