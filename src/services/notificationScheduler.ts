import type { Notifier } from '../types/adapters.types';
import type { LocalNotification } from '../types/reminder.types';

/** Applies a set of notifications to the OS with as few Notifier calls as possible. */
export function createNotificationScheduler(notifier: Notifier) {
  // Empty at launch, so that everything is scheduled again: a force-stop on
  // Android clears the alarms while their ids are still listed as pending.
  const scheduledContents = new Map<string, string>();

  async function cancelNotification(id: string): Promise<void> {
    scheduledContents.delete(id);
    await notifier.cancelNotification(id);
  }

  async function scheduleNotification(
    notification: LocalNotification,
  ): Promise<void> {
    const { id, fireAt, title, body, benefitId } = notification;
    scheduledContents.delete(id);
    await notifier.scheduleNotification(id, fireAt, title, body, benefitId);
    scheduledContents.set(id, JSON.stringify(notification));
  }

  /** Replaces the notifications in pendingIds. One failed call does not stop the others. */
  async function replaceNotifications(
    pendingIds: string[],
    notifications: LocalNotification[],
  ) {
    const ids = notifications.map(({ id }) => id);
    const obsoleteIds = pendingIds.filter(id => !ids.includes(id));
    const changedNotifications = notifications.filter(
      notification =>
        !pendingIds.includes(notification.id) ||
        scheduledContents.get(notification.id) !== JSON.stringify(notification),
    );

    // Cancelling first keeps the pending count within the OS limit.
    const results = [
      ...(await Promise.allSettled(obsoleteIds.map(cancelNotification))),
      ...(await Promise.allSettled(
        changedNotifications.map(scheduleNotification),
      )),
    ];
    return {
      scheduledIds: new Set(ids.filter(id => scheduledContents.has(id))),
      hasFailed: results.some(result => result.status === 'rejected'),
    };
  }

  return { replaceNotifications };
}
