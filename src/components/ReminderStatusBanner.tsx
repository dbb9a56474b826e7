import { useTranslation } from 'react-i18next';

import type { ReminderProblem } from '../hooks/useReminderProblem';
import { useReportedAction } from '../hooks/useReportedAction';
import { useServices } from '../hooks/useServices';
import { Banner } from './Banner';

export function ReminderStatusBanner({
  problem,
}: {
  problem: ReminderProblem;
}) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { runAction } = useReportedAction();

  return problem === 'permissionMissing' ? (
    <Banner
      tone="notice"
      icon="bell-off-outline"
      title={t('home.remindersOffTitle')}
      body={t('home.remindersOffBody')}
      action={{
        label: t('home.turnOn'),
        onPress: () => runAction(reminders.changePermission),
      }}
    />
  ) : (
    <Banner
      tone="error"
      icon="bell-alert-outline"
      title={t('home.remindersFailedTitle')}
      body={t('home.remindersFailedBody')}
      action={{ label: t('common.retry'), onPress: reminders.syncReminders }}
    />
  );
}
