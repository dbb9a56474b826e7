import type { Notifier } from '../../src/types/adapters.types';
import { createBufferedEmitter } from '../../test/fakes/createBufferedEmitter';
import { deviceStore, type DeviceNotification } from '../phone/deviceStore';
import { clock } from './clock';
import { setForeground } from './lifecycle';
import { simulateFault } from './simulateFault';

const taps = createBufferedEmitter<string>();

function omitNotification(notifications: DeviceNotification[], id: string) {
  return notifications.filter(notification => notification.id !== id);
}

export const notifier: Notifier = {
  async scheduleNotification(id, fireAt, title, body, benefitId) {
    simulateFault('scheduling');
    deviceStore.setState(state => ({
      scheduledNotifications: [
        ...omitNotification(state.scheduledNotifications, id),
        { id, fireAt: fireAt.getTime(), title, body, benefitId },
      ].sort((first, second) => first.fireAt - second.fireAt),
    }));
  },
  async cancelNotification(id) {
    deviceStore.setState(state => ({
      scheduledNotifications: omitNotification(
        state.scheduledNotifications,
        id,
      ),
    }));
  },
  getPendingNotificationIds: async () =>
    deviceStore.getState().scheduledNotifications.map(({ id }) => id),
  async clearDeliveredNotifications() {
    deviceStore.setState({ deliveredNotifications: [] });
  },
  getPermissionStatus: async () =>
    deviceStore.getState().notificationPermission,
  // As on iOS, only the first request prompts. The simulated user allows it.
  async requestPermission() {
    if (deviceStore.getState().notificationPermission === 'undetermined') {
      deviceStore.setState({ notificationPermission: 'granted' });
    }
  },
  subscribeToTaps: taps.subscribe,
};

export function deliverDueNotifications(): void {
  const now = clock.getNow().getTime();
  const state = deviceStore.getState();
  const { due, future = [] } = Object.groupBy(
    state.scheduledNotifications,
    ({ fireAt }) => (fireAt <= now ? 'due' : 'future'),
  );
  if (due !== undefined) {
    const displayed = state.notificationPermission === 'granted' ? due : [];
    deviceStore.setState({
      scheduledNotifications: future,
      deliveredNotifications: [...state.deliveredNotifications, ...displayed],
    });
  }
}

export function tapNotification({ id, benefitId }: DeviceNotification): void {
  deviceStore.setState(state => ({
    deliveredNotifications: omitNotification(state.deliveredNotifications, id),
  }));
  setForeground(true);
  if (benefitId !== null) {
    taps.emit(benefitId);
  }
}
