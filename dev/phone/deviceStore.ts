import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '../../src/types/adapters.types';

export type Language = 'en' | 'ko';

export type Fault = 'none' | 'storage' | 'recognition' | 'scheduling';

export interface DeviceNotification {
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  benefitId: string | null;
}

interface DeviceState {
  clockOffsetMs: number;
  language: Language;
  notificationPermission: PermissionStatus;
  isPhotoAccessAllowed: boolean;
  fault: Fault;
  /** Soonest first. */
  scheduledNotifications: DeviceNotification[];
  deliveredNotifications: DeviceNotification[];
}

/** The state of the simulated OS that survives a reload. */
export const deviceStore = createStore(
  persist(
    (): DeviceState => ({
      clockOffsetMs: 0,
      language: navigator.language.startsWith('ko') ? 'ko' : 'en',
      notificationPermission: 'undetermined',
      isPhotoAccessAllowed: true,
      fault: 'none',
      scheduledNotifications: [],
      deliveredNotifications: [],
    }),
    { name: 'device' },
  ),
);

/** The state of the simulated OS that ends with the app's process. */
export const processStore = createStore(() => ({
  isForeground: true,
  isBrightnessMaximized: false,
  isKeptAwake: false,
}));
