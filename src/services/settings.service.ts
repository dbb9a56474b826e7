import { toggleOffset } from '../domain/reminders/offsets';
import { createSerialQueue } from '../libs/createSerialQueue';
import type { OffsetDays } from '../types/benefit.types';
import type { Settings } from '../types/settings.types';
import type { ServiceContext } from './context';
import type { ReminderService } from './reminder.service';
import { writeSettings } from './settingsPersistence';
import { getSignedInAccount } from './stores';

export function createSettingsService(
  context: ServiceContext,
  { reminders }: { reminders: ReminderService },
) {
  const { stores } = context;
  const runSerially = createSerialQueue();

  function updateSettings(
    update: (settings: Settings) => Settings,
  ): Promise<void> {
    return runSerially(async () => {
      const settings = update(stores.settings.getState());
      await writeSettings(context, getSignedInAccount(stores).userId, settings);
      stores.settings.setState(settings);
    });
  }

  return {
    toggleDefaultOffset: (offsetDays: OffsetDays) =>
      updateSettings(settings => ({
        ...settings,
        defaultOffsets: toggleOffset(settings.defaultOffsets, offsetDays),
      })),

    async setReminderTime(reminderTime: string): Promise<void> {
      await updateSettings(settings => ({ ...settings, reminderTime }));
      reminders.syncReminders();
    },
  };
}
