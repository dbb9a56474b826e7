import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

import { PALETTES } from '../libs/theme/colors';
import type { Notifier, PermissionStatus } from '../types/adapters.types';
import { registerTapHandlers } from './notificationTaps';

const CHANNEL_ID = 'reminders';
const CHANNEL_NAMES = { en: 'Expiry reminders', ko: '쿠폰 만료 알림' };
/** notifee throws for a past timestamp, and fireAt can pass while a call is queued. */
const MINIMUM_DELAY_MS = 2000;

/** notifee parses a title or body as HTML on Android. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

/** For an existing channel, Android updates the name and keeps the user's settings. */
async function createChannel(): Promise<void> {
  const language =
    findBestLanguageTag(['en', 'ko'] as const)?.languageTag ?? 'en';
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: CHANNEL_NAMES[language],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** Without the exact-alarm permission, notifee resolves for an exact alarm but schedules nothing. */
async function selectAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

export function createNotifier(): Notifier {
  return {
    async scheduleNotification(id, fireAt, title, body, benefitId) {
      await createChannel();
      const alarmType = await selectAlarmType();
      await notifee.createTriggerNotification(
        {
          id,
          title: escapeText(title),
          body: escapeText(body),
          data: {
            fireAt: fireAt.toISOString(),
            ...(benefitId !== null && { benefitId }),
          },
          android: {
            channelId: CHANNEL_ID,
            category: AndroidCategory.REMINDER,
            color: PALETTES.light.brand,
            pressAction: { id: 'default' },
            smallIcon: 'ic_notification',
            style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(fireAt.getTime(), Date.now() + MINIMUM_DELAY_MS),
          alarmManager: { type: alarmType },
        },
      );
    },
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    getPendingNotificationIds: () => notifee.getTriggerNotificationIds(),
    clearDeliveredNotifications: () => notifee.cancelDisplayedNotifications(),
    getPermissionStatus,
    async requestPermission() {
      await notifee.requestPermission();
    },
    subscribeToTaps: registerTapHandlers(),
  };
}
