import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../types/adapters.types';
import type { Benefit, CalendarDate } from '../types/benefit.types';
import type { PendingImport } from '../types/import.types';
import type { Reminder } from '../types/reminder.types';
import type { Account } from '../types/session.types';
import type { DeviceSettings, Settings } from '../types/settings.types';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface StoreStates {
  app: {
    launchStatus: 'idle' | 'launching' | 'ready' | 'failed';
    today: CalendarDate;
  };
  session: {
    account: Account | null;
    /** The last e-mail code that was requested and is not yet consumed. */
    codeRequest: { email: string; resendAt: Date } | null;
  };
  benefits: {
    benefits: Benefit[];
    /** Benefits that sweeps have expired since the user last dismissed the notice. */
    newlyExpiredCount: number;
  };
  imports: { queue: PendingImport[] };
  reminders: {
    reminders: Reminder[];
    /** null before the first check and while the system prompt is open. */
    permissionStatus: PermissionStatus | null;
    hasSyncFailed: boolean;
  };
  settings: Settings;
  deviceSettings: DeviceSettings;
  snackbar: { message: SnackbarMessage | null };
}

export type Stores = {
  [Name in keyof StoreStates]: StoreApi<StoreStates[Name]>;
};

export function createStores(today: CalendarDate): Stores {
  return {
    app: createStore<StoreStates['app']>(() => ({
      launchStatus: 'idle',
      today,
    })),
    session: createStore<StoreStates['session']>(() => ({
      account: null,
      codeRequest: null,
    })),
    benefits: createStore<StoreStates['benefits']>(() => ({
      benefits: [],
      newlyExpiredCount: 0,
    })),
    imports: createStore<StoreStates['imports']>(() => ({ queue: [] })),
    reminders: createStore<StoreStates['reminders']>(() => ({
      reminders: [],
      permissionStatus: null,
      hasSyncFailed: false,
    })),
    settings: createStore<Settings>(() => ({
      defaultOffsets: [7, 1, 0],
      reminderTime: '09:00',
    })),
    deviceSettings: createStore<DeviceSettings>(() => ({
      lastSignInMethod: null,
      hasRequestedNotificationPermission: false,
    })),
    snackbar: createStore<StoreStates['snackbar']>(() => ({ message: null })),
  };
}

export function getSignedInAccount(stores: Stores): Account {
  const { account } = stores.session.getState();
  if (account === null) {
    throw new Error('The operation requires a signed-in account');
  }
  return account;
}

export function isSignedInUser(stores: Stores, userId: string): boolean {
  return stores.session.getState().account?.userId === userId;
}

/** Merges committed rows into the benefit store, ignoring those of other accounts. */
export function publishBenefits(
  stores: Stores,
  committedBenefits: Benefit[],
): void {
  const ownBenefits = committedBenefits.filter(({ userId }) =>
    isSignedInUser(stores, userId),
  );
  if (ownBenefits.length === 0) {
    return;
  }
  stores.benefits.setState(({ benefits }) => {
    const benefitsById = new Map(
      [...benefits, ...ownBenefits].map(benefit => [benefit.id, benefit]),
    );
    return { benefits: [...benefitsById.values()] };
  });
}
