import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { OffsetChips } from '../../components/OffsetChips';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { setTimeOfDay, toTimeOfDay } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useErrorReporter } from '../../hooks/useReportedAction';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { adapters, reminders, settings } = useServices();
  const { formatTime } = useFormatter();
  const reportError = useErrorReporter();
  const { defaultOffsets, reminderTime } = useStoreValue(
    'settings',
    state => state,
  );
  const permissionStatus = useStoreValue(
    'reminders',
    state => state.permissionStatus,
  );
  const reminderDate = setTimeOfDay(adapters.clock.getNow(), reminderTime);
  const { openPicker, pickerSheet } = useDateTimePicker(
    'time',
    t('settings.reminderTime'),
    date => settings.setReminderTime(toTimeOfDay(date)).catch(reportError),
  );

  return (
    <>
      <AppText size="footnote" color="textSecondary" style={styles.hint}>
        {t('settings.offsetsHint')}
      </AppText>
      <OffsetChips
        offsets={defaultOffsets}
        onToggle={offsetDays =>
          settings.toggleDefaultOffset(offsetDays).catch(reportError)
        }
      />
      <ListRow
        icon="clock-outline"
        label={t('settings.reminderTime')}
        value={formatTime(reminderDate)}
        onPress={() => openPicker(reminderDate)}
      />
      <ListRow
        icon="bell-outline"
        label={t('settings.notifications')}
        value={
          permissionStatus
            ? t(`settings.permission.${permissionStatus}`)
            : undefined
        }
        onPress={() => reminders.changePermission().catch(reportError)}
      />
      {pickerSheet}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: 6 },
});
