import type {
  Adapters,
  Notifier,
  PermissionStatus,
} from '../../src/types/adapters.types';
import type { LocalNotification } from '../../src/types/reminder.types';
import { createBufferedEmitter } from './createBufferedEmitter';

interface FakeNotifier extends Notifier {
  calls: { operation: 'schedule' | 'cancel'; id: string }[];
  /** Soonest first. */
  pendingNotifications: LocalNotification[];
  deliveredNotifications: LocalNotification[];
  permissionStatus: PermissionStatus;
  /** The status after requestPermission, unless permission is granted already. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
  /** While set, scheduleNotification and cancelNotification reject with it. */
  error: Error | null;
  /** Removes every pending notification, as an Android force stop does. */
  dropTriggers(): void;
  deliverDueNotifications(): void;
  /** Reports a tap, whether or not a notification with benefitId was delivered. */
  tapNotification(benefitId: string): void;
}

export function createFakeNotifier(clock: Adapters['clock']): FakeNotifier {
  const taps = createBufferedEmitter<string>();

  function recordCall(operation: 'schedule' | 'cancel', id: string) {
    fake.calls.push({ operation, id });
    if (fake.error !== null) {
      throw fake.error;
    }
  }

  function removePendingNotification(id: string) {
    fake.pendingNotifications = fake.pendingNotifications.filter(
      notification => notification.id !== id,
    );
  }

  const fake: FakeNotifier = {
    calls: [],
    pendingNotifications: [],
    deliveredNotifications: [],
    permissionStatus: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    error: null,
    async scheduleNotification(id, fireAt, title, body, benefitId) {
      recordCall('schedule', id);
      if (fireAt <= clock.getNow()) {
        throw new RangeError(
          `fireAt must be in the future; received ${fireAt.toISOString()}`,
        );
      }
      removePendingNotification(id);
      fake.pendingNotifications.push({ id, fireAt, title, body, benefitId });
      fake.pendingNotifications.sort(
        (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
      );
    },
    async cancelNotification(id) {
      recordCall('cancel', id);
      removePendingNotification(id);
    },
    getPendingNotificationIds: async () =>
      fake.pendingNotifications.map(({ id }) => id),
    async clearDeliveredNotifications() {
      fake.deliveredNotifications = [];
    },
    getPermissionStatus: async () => fake.permissionStatus,
    async requestPermission() {
      fake.promptCount += 1;
      if (fake.permissionStatus !== 'granted') {
        fake.permissionStatus = fake.promptResult;
      }
    },
    subscribeToTaps: taps.subscribe,
    dropTriggers() {
      fake.pendingNotifications = [];
    },
    deliverDueNotifications() {
      const dueNotifications = fake.pendingNotifications.filter(
        ({ fireAt }) => fireAt <= clock.getNow(),
      );
      dueNotifications.forEach(({ id }) => removePendingNotification(id));
      if (fake.permissionStatus === 'granted') {
        fake.deliveredNotifications.push(...dueNotifications);
      }
    },
    tapNotification: taps.emit,
  };
  return fake;
}
