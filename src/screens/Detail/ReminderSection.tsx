import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ReminderStatusBanner } from '../../components/ReminderStatusBanner';
import { Section } from '../../components/Section';
import { useFormatter } from '../../hooks/useFormatter';
import { useReminderProblem } from '../../hooks/useReminderProblem';
import { useStoreValue } from '../../hooks/useStoreValue';

export function ReminderSection({ benefitId }: { benefitId: string }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const problem = useReminderProblem();
  const reminders = useStoreValue('reminders', state => state.reminders).filter(
    reminder => reminder.benefitId === benefitId,
  );

  return (
    <Section title={t('detail.reminders')}>
      {problem && <ReminderStatusBanner problem={problem} />}
      {reminders.map(({ id, offsetDays, fireAt }) => (
        <ListRow
          key={id}
          icon="bell-outline"
          label={t(`reminderOffset.days${offsetDays}`)}
          value={`${formatDate(fireAt, 'weekday')} · ${formatTime(fireAt)}`}
        />
      ))}
      {reminders.length === 0 && (
        <ListRow icon="bell-off-outline" label={t('detail.noReminders')} />
      )}
    </Section>
  );
}
