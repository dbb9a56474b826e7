import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type { Notifier } from '../types/adapters.types';

type TapListener = (benefitId: string) => void;

/** Registers notifee's handlers at once, because iOS emits a cold-start tap only once. */
export function registerTapHandlers(): Notifier['subscribeToTaps'] {
  const listeners = new Set<TapListener>();
  const bufferedBenefitIds: string[] = [];
  const reportedKeys = new Set<string>();

  function flushTaps(): void {
    if (listeners.size > 0) {
      for (const benefitId of bufferedBenefitIds.splice(0)) {
        listeners.forEach(listener => listener(benefitId));
      }
    }
  }

  function reportTap({ id, data }: Notification = {}): void {
    // Android reports one tap as an event and as the initial notification. An id is reused when a
    // reminder is scheduled again, so the key includes fireAt.
    const key = `${id}@${data?.fireAt}`;
    if (typeof data?.benefitId === 'string' && !reportedKeys.has(key)) {
      reportedKeys.add(key);
      bufferedBenefitIds.push(data.benefitId);
      flushTaps();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToTaps(listener) {
    listeners.add(listener);
    flushTaps();
    // Android drops the event of a tap that resumes the activity before JavaScript starts.
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
