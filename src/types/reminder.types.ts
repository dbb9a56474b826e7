import type { OffsetDays } from './benefit.types';

export interface PlannedReminder {
  benefitId: string;
  offsetDays: OffsetDays;
  fireAt: Date;
}

export interface Reminder extends PlannedReminder {
  id: string;
  /** null while the reminder is beyond the OS limit or could not be scheduled. */
  osNotificationId: string | null;
}

export interface LocalNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  benefitId: string | null;
}
