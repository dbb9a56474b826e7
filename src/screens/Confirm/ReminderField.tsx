import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { OffsetChips } from '../../components/OffsetChips';
import { Section } from '../../components/Section';
import { toggleOffset } from '../../domain/reminders/offsets';
import { planReminders } from '../../domain/reminders/planReminders';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { BenefitDraft } from './useBenefitDraft';

export function ReminderField({ draft }: { draft: BenefitDraft }) {
  const { t } = useTranslation();
  const { clock } = useServices().adapters;
  const { formatDate, formatTime } = useFormatter();
  const reminderTime = useStoreValue('settings', state => state.reminderTime);
  const { expiresOn, offsets } = draft.values;

  function describeFirstReminder(): string {
    if (offsets.length === 0) {
      return t('confirm.noReminderSelected');
    }
    const [first] = planReminders(
      [{ id: 'draft', status: 'active', expiresOn, offsets }],
      reminderTime,
      clock.getNow(),
    );
    return first
      ? t('confirm.firstReminder', {
          date: formatDate(first.fireAt, 'weekday'),
          time: formatTime(first.fireAt),
        })
      : t('confirm.noReminderLeft');
  }

  return (
    <View style={styles.field}>
      <Section title={t('confirm.remindMe')}>
        <OffsetChips
          offsets={offsets}
          onToggle={offsetDays =>
            draft.editField('offsets', toggleOffset(offsets, offsetDays))
          }
        />
      </Section>
      {expiresOn !== '' && (
        <AppText size="footnote" color="textSecondary">
          {describeFirstReminder()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4, marginTop: 8 },
});
