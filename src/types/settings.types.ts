import type { OffsetDays } from './benefit.types';
import type { SignInMethod } from './session.types';

export interface Settings {
  defaultOffsets: OffsetDays[];
  /** Local time as HH:mm. */
  reminderTime: string;
}

/** State that belongs to the phone, not to an account. */
export interface DeviceSettings {
  lastSignInMethod: SignInMethod | null;
  hasRequestedNotificationPermission: boolean;
}
