import {
  readStoredReminders,
  replaceReminders,
  type StoredReminder,
} from '../database/reminder.repository';
import { getReminderId } from '../domain/reminders/planReminders';
import { selectReminders } from '../domain/reminders/selectReminders';
import { createSerialQueue } from '../libs/createSerialQueue';
import type { Reminder } from '../types/reminder.types';
import { buildNotifications } from './buildNotifications';
import type { ServiceContext } from './context';
import { createNotificationScheduler } from './notificationScheduler';
import { updateDeviceSettings } from './settingsPersistence';

export type ReminderService = ReturnType<typeof createReminderService>;

export function createReminderService(context: ServiceContext) {
  const { adapters, database, i18n, stores } = context;
  const { notifier } = adapters;
  const scheduler = createNotificationScheduler(notifier);
  const runSerially = createSerialQueue();
  // Only this service writes Reminder rows, so it reads the table once per process.
  let committedReminders: StoredReminder[] | undefined;

  async function writeReminders(reminders: Reminder[]): Promise<void> {
    const storedReminders =
      committedReminders ?? (await readStoredReminders(database));
    await database.runTransaction(transaction =>
      replaceReminders(transaction, storedReminders, reminders),
    );
    committedReminders = reminders;
  }

  async function applyReminders(): Promise<void> {
    const permissionStatus = await notifier.getPermissionStatus();
    stores.reminders.setState({ permissionStatus });
    const pendingIds = await notifier.getPendingNotificationIds();

    const { benefits } = stores.benefits.getState();
    const { reminderTime } = stores.settings.getState();
    const selection = selectReminders(
      benefits,
      reminderTime,
      adapters.clock.getNow(),
      new Set(pendingIds),
    );
    const { scheduledIds, hasFailed } = await scheduler.replaceNotifications(
      pendingIds.filter(id => !selection.delayedIds.includes(id)),
      permissionStatus === 'granted'
        ? buildNotifications(i18n.t, selection, benefits)
        : [],
    );

    const reminders = selection.planned.map(reminder => {
      const id = getReminderId(reminder);
      return {
        id,
        osNotificationId: scheduledIds.has(id) ? id : null,
        ...reminder,
      };
    });
    await writeReminders(reminders);
    stores.reminders.setState({ reminders, hasSyncFailed: hasFailed });
  }

  /** Never rejects, so callers need not wait for it. Home reports hasSyncFailed. */
  async function syncReminders(): Promise<void> {
    try {
      await runSerially(applyReminders);
    } catch {
      stores.reminders.setState({ hasSyncFailed: true });
    }
  }

  function canRequestPermission(): boolean {
    const { permissionStatus } = stores.reminders.getState();
    const { hasRequestedNotificationPermission } =
      stores.deviceSettings.getState();
    return (
      permissionStatus === 'undetermined' ||
      (permissionStatus !== 'granted' && !hasRequestedNotificationPermission)
    );
  }

  /** Shows the system prompt if the user has never answered it, then syncs. Never rejects. */
  async function requestPermissionAndSync(): Promise<void> {
    const shouldPrompt = canRequestPermission();
    if (shouldPrompt) {
      stores.reminders.setState({ permissionStatus: null });
    }
    // Recorded without a prompt too: before Android 13 the permission starts
    // granted, and once it is revoked only the system settings can grant it.
    if (!stores.deviceSettings.getState().hasRequestedNotificationPermission) {
      await updateDeviceSettings(context, {
        hasRequestedNotificationPermission: true,
      });
    }
    if (shouldPrompt) {
      // A failed request leaves the permission ungranted, which the sync reports.
      await Promise.allSettled([notifier.requestPermission()]);
    }
    await syncReminders();
  }

  /** The system prompt appears once; afterwards only the system settings can change the permission. */
  function changePermission(): Promise<void> {
    return canRequestPermission()
      ? requestPermissionAndSync()
      : adapters.systemSettings.openNotificationSettings();
  }

  return { syncReminders, requestPermissionAndSync, changePermission };
}
