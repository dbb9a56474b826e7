import { z } from 'zod';

import { OFFSET_DAYS } from '../domain/reminders/offsets';
import type { DeviceSettings, Settings } from '../types/settings.types';
import type { ServiceContext } from './context';

// The format version is part of each key. A field missing from a stored value gets its default.
const DEVICE_SETTINGS_KEY = 'device.v1';

const settingsSchema = z
  .object({
    defaultOffsets: z.array(z.literal(OFFSET_DAYS)),
    reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  })
  .partial();

const deviceSettingsSchema = z
  .object({
    lastSignInMethod: z.enum(['apple', 'email']).nullable(),
    hasRequestedNotificationPermission: z.boolean(),
  })
  .partial();

/** A corrupt value has no fields: it would otherwise fail every launch and hide the benefits. */
function parseStoredFields<Fields>(
  schema: z.ZodType<Partial<Fields>>,
  json: string | null,
): Partial<Fields> {
  try {
    return schema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return {};
  }
}

function getSettingsKey(userId: string): string {
  return `settings.v1.${userId}`;
}

export async function readSettings(
  { adapters, stores }: ServiceContext,
  userId: string,
): Promise<Settings> {
  const json = await adapters.settingsStorage.getItem(getSettingsKey(userId));
  return {
    ...stores.settings.getInitialState(),
    ...parseStoredFields<Settings>(settingsSchema, json),
  };
}

export function writeSettings(
  { adapters }: ServiceContext,
  userId: string,
  settings: Settings,
): Promise<void> {
  return adapters.settingsStorage.setItem(
    getSettingsKey(userId),
    JSON.stringify(settings),
  );
}

export function deleteSettings(
  { adapters }: ServiceContext,
  userId: string,
): Promise<void> {
  return adapters.settingsStorage.removeItem(getSettingsKey(userId));
}

export async function loadDeviceSettings({
  adapters,
  stores,
}: ServiceContext): Promise<void> {
  const json = await adapters.settingsStorage.getItem(DEVICE_SETTINGS_KEY);
  stores.deviceSettings.setState(
    parseStoredFields<DeviceSettings>(deviceSettingsSchema, json),
  );
}

/** Never rejects: device settings are hints, and a failed write only repeats a prompt or hides a label. */
export async function updateDeviceSettings(
  { adapters, stores }: ServiceContext,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  stores.deviceSettings.setState(changes);
  const json = JSON.stringify(stores.deviceSettings.getState());
  await Promise.allSettled([
    adapters.settingsStorage.setItem(DEVICE_SETTINGS_KEY, json),
  ]);
}
