import type { TFunction } from 'i18next';

import { getReminderId } from '../domain/reminders/planReminders';
import type { ReminderSelection } from '../domain/reminders/selectReminders';
import type { Benefit } from '../types/benefit.types';
import type {
  LocalNotification,
  PlannedReminder,
} from '../types/reminder.types';

const OVERFLOW_NOTIFICATION_ID = 'overflow';

function buildReminderNotification(
  t: TFunction,
  reminder: PlannedReminder,
  { title, place }: Benefit,
): LocalNotification {
  const isExpiryDay = reminder.offsetDays === 0;
  const subject =
    place === null ? title : t('notification.titleAtPlace', { title, place });
  const predicate = isExpiryDay
    ? t('notification.expiresToday')
    : t('notification.expiresIn', { count: reminder.offsetDays });
  return {
    id: getReminderId(reminder),
    fireAt: reminder.fireAt,
    title: t(
      isExpiryDay ? 'notification.lastDayTitle' : 'notification.soonTitle',
    ),
    body: `${subject} ${predicate}`,
    benefitId: reminder.benefitId,
  };
}

export function buildNotifications(
  t: TFunction,
  { scheduled, overflowAt }: ReminderSelection,
  benefits: Benefit[],
): LocalNotification[] {
  const benefitsById = new Map(benefits.map(benefit => [benefit.id, benefit]));
  const notifications = scheduled.map(reminder =>
    buildReminderNotification(
      t,
      reminder,
      benefitsById.get(reminder.benefitId)!,
    ),
  );
  if (overflowAt !== null) {
    notifications.push({
      id: OVERFLOW_NOTIFICATION_ID,
      fireAt: overflowAt,
      title: t('notification.overflowTitle'),
      body: t('notification.overflowBody'),
      benefitId: null,
    });
  }
  return notifications;
}
