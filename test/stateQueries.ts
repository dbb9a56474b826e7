import { lightFormat } from 'date-fns';

import type { Services } from '../src/services/createServices';
import type { Benefit } from '../src/types/benefit.types';
import type { FakeAdapters } from './fakes/createFakeAdapters';

export function getBenefits(services: Services): Benefit[] {
  return services.stores.benefits.getState().benefits;
}

export function getImportQueue(services: Services) {
  return services.stores.imports.getState().queue;
}

export function getSnackbarText(services: Services): string | undefined {
  return services.stores.snackbar.getState().message?.text;
}

export function getImageFileNames(adapters: FakeAdapters): string[] {
  return [...adapters.imageStorage.files.keys()];
}

export function formatLocalTime(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd HH:mm');
}

/** Returns the local time of each pending notification, soonest first. */
export function getNotificationTimes(adapters: FakeAdapters): string[] {
  return adapters.notifier.pendingNotifications.map(({ fireAt }) =>
    formatLocalTime(fireAt),
  );
}

export function getNotificationBodies({ notifier }: FakeAdapters): string[] {
  return notifier.pendingNotifications.map(({ body }) => body);
}

/** The titles in SQLite, for every account and status, in alphabetical order. */
export async function readStoredTitles({ database }: FakeAdapters) {
  const rows = await database.execute(
    'SELECT title FROM benefits ORDER BY title',
  );
  return rows.map(row => row.title);
}
