import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BackButton, Header } from '../../components/Header';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useBenefits } from '../../hooks/useStoreValue';
import type { Progress } from '../../services/backup/backup.service';
import { StepCard } from './StepCard';
import { useBackupTransfer } from './useBackupTransfer';

function TransferProgress({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const label = t('backup.progress', { ...progress });
  return (
    <>
      <AppText size="subhead" font="semibold">
        {label}
      </AppText>
      <ProgressBar
        label={label}
        fraction={progress.completedCount / progress.totalCount}
      />
    </>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const benefitCount = useBenefits().length;
  const { activeOperation, progress, outcome, saveBackup, restoreBackup } =
    useBackupTransfer();

  return (
    <Screen
      header={
        <Header
          title={t('backup.title')}
          left={activeOperation === null && <BackButton />}
        />
      }
      footer={
        progress ? (
          <TransferProgress progress={progress} />
        ) : (
          outcome && <Banner {...outcome} />
        )
      }
    >
      <ScrollBody gap={12}>
        <AppText color="textSecondary">{t('backup.intro')}</AppText>
        <Banner
          tone="notice"
          icon="lock-open-variant-outline"
          title={t('backup.warningTitle')}
          body={t('backup.warningBody')}
        />
        <StepCard
          stepNumber={1}
          title={t('backup.saveStep')}
          body={t('backup.saveBody', { count: benefitCount })}
          action={{
            icon: 'tray-arrow-up',
            label: t('backup.save'),
            isPending: activeOperation === 'save',
            isDisabled: benefitCount === 0 || activeOperation === 'restore',
            onPress: saveBackup,
          }}
        />
        <StepCard
          stepNumber={2}
          title={t('backup.restoreStep')}
          body={t('backup.restoreBody')}
          action={{
            variant: 'outline',
            icon: 'tray-arrow-down',
            label: t('backup.restore'),
            isPending: activeOperation === 'restore',
            isDisabled: activeOperation === 'save',
            onPress: restoreBackup,
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
