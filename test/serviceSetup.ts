import { setImmediate } from 'node:timers/promises';

import { createServices, type Services } from '../src/services/createServices';
import { getSignedInAccount } from '../src/services/stores';
import type { Benefit } from '../src/types/benefit.types';
import {
  createFakeAdapters,
  type FakeAdapters,
} from './fakes/createFakeAdapters';
import { buildImageBytes } from './fakes/imageBytes';

/** Starts a new process on the simulated phone, without rendering. */
export async function launchServices(
  adapters: FakeAdapters,
): Promise<Services> {
  const services = createServices(adapters);
  await services.app.launchApp();
  return services;
}

export async function signInWithEmail(
  services: Services,
  adapters: FakeAdapters,
  email = 'user@example.com',
): Promise<void> {
  await services.authentication.requestEmailCode(email);
  await services.session.signInWithEmailCode(
    email,
    adapters.authServer.getLastCode()!,
  );
}

/** Stores benefits for the signed-in account, with a file for each imagePath, and syncs reminders. */
export async function seedBenefits(
  services: Services,
  benefits: Benefit[],
): Promise<void> {
  const { userId } = getSignedInAccount(services.stores);
  for (const [index, { imagePath }] of benefits.entries()) {
    if (imagePath !== null) {
      await services.adapters.imageStorage.writeImage(
        imagePath,
        buildImageBytes({ fillByte: index }),
      );
    }
  }
  if (benefits.length > 0) {
    await services.benefits.addBenefits(
      benefits.map(benefit => ({ ...benefit, userId })),
    );
  }
  await services.reminders.syncReminders();
}

/** A simulated phone with a signed-in account that owns benefits. */
export async function setUpSignedInPhone(
  benefits: Benefit[] = [],
  adapters = createFakeAdapters(),
) {
  const services = await launchServices(adapters);
  await signInWithEmail(services, adapters);
  await seedBenefits(services, benefits);
  return { adapters, services };
}

/** The fakes use only microtasks, so work that a service did not await ends before the next macrotask. */
export async function waitForBackgroundTasks(): Promise<void> {
  await setImmediate();
}

/** Starts a new process and waits for its reminder sync, recognition and resumed deletion. */
export async function restartServices(
  adapters: FakeAdapters,
): Promise<Services> {
  await waitForBackgroundTasks();
  const services = await launchServices(adapters);
  await waitForBackgroundTasks();
  return services;
}

export async function switchAccount(
  services: Services,
  adapters: FakeAdapters,
  email: string,
): Promise<void> {
  await services.session.signOut();
  await signInWithEmail(services, adapters, email);
  await waitForBackgroundTasks();
}

export async function saveBackupBytes(
  services: Services,
  adapters: FakeAdapters,
): Promise<Uint8Array> {
  await services.backup.saveBackup(() => {});
  return adapters.backupFiles.savedFiles.pop()!.bytes;
}

export function restoreBackupBytes(
  services: Services,
  adapters: FakeAdapters,
  bytes: Uint8Array,
) {
  adapters.backupFiles.queuePickedFile(bytes);
  return services.restore.restoreBackup(() => {});
}
