import type { DatabaseConnection } from '../types/adapters.types';
import type { Reminder } from '../types/reminder.types';
import { upsertRows } from './upsertRows';

function toRow(reminder: Reminder) {
  return {
    id: reminder.id,
    benefit_id: reminder.benefitId,
    offset_days: reminder.offsetDays,
    fire_at: reminder.fireAt.getTime(),
    os_notification_id: reminder.osNotificationId,
  };
}

/** Makes the table equal to reminders, writing only the rows that differ. */
export async function replaceReminders(
  transaction: DatabaseConnection,
  reminders: Reminder[],
): Promise<void> {
  // id determines every column except os_notification_id.
  const rows = await transaction.execute(
    'SELECT id, os_notification_id FROM reminders',
  );
  const storedNotificationIds = new Map(
    rows.map(row => [String(row.id), row.os_notification_id]),
  );
  const currentIds = new Set(reminders.map(reminder => reminder.id));
  const obsoleteIds = [...storedNotificationIds.keys()].filter(
    id => !currentIds.has(id),
  );
  const changedReminders = reminders.filter(
    reminder =>
      storedNotificationIds.get(reminder.id) !== reminder.osNotificationId,
  );

  await transaction.execute(
    'DELETE FROM reminders WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(obsoleteIds)],
  );
  await upsertRows(transaction, 'reminders', changedReminders.map(toRow));
}
