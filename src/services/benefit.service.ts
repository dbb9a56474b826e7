import {
  deleteBenefitRow,
  readBenefit,
  writeBenefits,
} from '../database/benefit.repository';
import { deleteImports } from '../database/import.repository';
import {
  applyDetails,
  createBenefit,
  MANUAL_SOURCE,
  markUnused,
  markUsed,
} from '../domain/benefits/lifecycle';
import { toBenefitSource } from '../domain/imports/pendingImport';
import type {
  Benefit,
  BenefitDetails,
  BenefitSource,
} from '../types/benefit.types';
import type { PendingImport } from '../types/import.types';
import type { ServiceContext } from './context';
import type { ImageService } from './image.service';
import type { ImportService } from './import.service';
import type { ReminderService } from './reminder.service';
import { getSignedInAccount, publishBenefits } from './stores';

export type BenefitService = ReturnType<typeof createBenefitService>;

interface Dependencies {
  images: ImageService;
  imports: ImportService;
  reminders: ReminderService;
}

export function createBenefitService(
  { adapters, database, stores }: ServiceContext,
  { images, imports, reminders }: Dependencies,
) {
  const { clock, imageStorage } = adapters;

  function buildBenefit(
    source: BenefitSource,
    details: BenefitDetails,
    id = adapters.random.generateUuid(),
  ): Benefit {
    const identity = { id, userId: getSignedInAccount(stores).userId };
    return createBenefit(identity, source, details, clock.getNow());
  }

  /** Inserts benefits and deletes the queue rows that they came from in one transaction. */
  async function addBenefits(
    benefits: Benefit[],
    importIds: string[] = [],
  ): Promise<void> {
    await database.runTransaction(async transaction => {
      await writeBenefits(transaction, benefits);
      await deleteImports(transaction, importIds);
    });
    publishBenefits(stores, benefits);
    imports.dequeueImports(importIds);
    reminders.requestPermissionAndSync();
  }

  /** Without pendingImport, the benefit is a manual entry. */
  async function saveBenefit(
    details: BenefitDetails,
    pendingImport?: PendingImport,
  ): Promise<void> {
    if (pendingImport) {
      const source = toBenefitSource(pendingImport, details.code);
      // With the import's id, a repeated save writes the same row.
      const benefit = buildBenefit(source, details, pendingImport.id);
      await addBenefits([benefit], [pendingImport.id]);
    } else {
      await addBenefits([buildBenefit(MANUAL_SOURCE, details)]);
    }
  }

  /** Saves a new benefit with the source, the balance and a copy of the image of an archived one. */
  async function saveBenefitCopy(
    originalId: string,
    details: BenefitDetails,
  ): Promise<void> {
    const [original] = await images.omitMissingImages([
      await readBenefit(
        database,
        getSignedInAccount(stores).userId,
        originalId,
      ),
    ]);
    const copy = {
      ...buildBenefit(original, details),
      balance: original.balance,
    };
    try {
      if (original.imagePath !== null) {
        copy.imagePath = images.generateFileName(original.imagePath);
        await imageStorage.copyImage(
          imageStorage.getImageUri(original.imagePath),
          copy.imagePath,
        );
      }
      await addBenefits([copy]);
    } catch (error) {
      await images.releaseImages([copy]);
      throw error;
    }
  }

  /** update receives the committed row, so concurrent updates do not overwrite each other. */
  async function updateBenefit(
    benefitId: string,
    update: (benefit: Benefit, now: Date) => Benefit,
  ): Promise<void> {
    const { userId } = getSignedInAccount(stores);
    const updatedBenefit = await database.runTransaction(async transaction => {
      const benefit = update(
        await readBenefit(transaction, userId, benefitId),
        clock.getNow(),
      );
      await writeBenefits(transaction, [benefit]);
      return benefit;
    });
    publishBenefits(stores, [updatedBenefit]);
    reminders.syncReminders();
  }

  async function deleteBenefit(benefit: Benefit): Promise<void> {
    await deleteBenefitRow(database, benefit);
    stores.benefits.setState(({ benefits }) => ({
      benefits: benefits.filter(({ id }) => id !== benefit.id),
    }));
    await images.releaseImages([benefit]);
    reminders.syncReminders();
  }

  return {
    addBenefits,
    saveBenefit,
    saveBenefitCopy,
    updateBenefit,
    deleteBenefit,
    editBenefit: (benefitId: string, details: BenefitDetails) =>
      updateBenefit(benefitId, (benefit, now) =>
        applyDetails(benefit, details, now),
      ),
    markBenefitUsed: (benefitId: string) => updateBenefit(benefitId, markUsed),
    restoreBenefit: (benefitId: string) => updateBenefit(benefitId, markUnused),
  };
}
