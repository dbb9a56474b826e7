import type { DatabaseConnection } from '../types/adapters.types';
import type { Reminder } from '../types/reminder.types';
import { upsertRows } from './upsertRows';

/** id determines every other column. */
export type StoredReminder = Pick<Reminder, 'id' | 'osNotificationId'>;

function toRow(reminder: Reminder) {
  return {
    id: reminder.id,
    benefit_id: reminder.benefitId,
    offset_days: reminder.offsetDays,
    fire_at: reminder.fireAt.getTime(),
    os_notification_id: reminder.osNotificationId,
  };
}

export async function readStoredReminders(
  connection: DatabaseConnection,
): Promise<StoredReminder[]> {
  const rows = await connection.execute(
    'SELECT id, os_notification_id AS osNotificationId FROM reminders',
  );
  return rows as StoredReminder[];
}

/** Changes the table from storedReminders to reminders, writing only the rows that differ. */
export async function replaceReminders(
  transaction: DatabaseConnection,
  storedReminders: StoredReminder[],
  reminders: Reminder[],
): Promise<void> {
  const storedNotificationIds = new Map(
    storedReminders.map(({ id, osNotificationId }) => [id, osNotificationId]),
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
