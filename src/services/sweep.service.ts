import {
  readActiveBenefitsExpiringBefore,
  readArchivedBenefitsWithImage,
  writeBenefits,
} from '../database/benefit.repository';
import {
  isImageDueForDeletion,
  markExpired,
  markImageDeleted,
} from '../domain/benefits/lifecycle';
import { toCalendarDate } from '../domain/dates';
import type { ServiceContext } from './context';
import type { ImageService } from './image.service';
import type { ReminderService } from './reminder.service';
import { isSignedInUser, publishBenefits } from './stores';

export type SweepService = ReturnType<typeof createSweepService>;

export function createSweepService(
  { adapters, database, i18n, stores, showSnackbar }: ServiceContext,
  { images, reminders }: { images: ImageService; reminders: ReminderService },
) {
  async function expireBenefits(now: Date): Promise<void> {
    const expiredBenefits = await database.runTransaction(async transaction => {
      const dueBenefits = await readActiveBenefitsExpiringBefore(
        transaction,
        toCalendarDate(now),
      );
      const benefits = dueBenefits.map(benefit => markExpired(benefit, now));
      await writeBenefits(transaction, benefits);
      return benefits;
    });
    publishBenefits(stores, expiredBenefits);
    const ownCount = expiredBenefits.filter(({ userId }) =>
      isSignedInUser(stores, userId),
    ).length;
    stores.benefits.setState(state => ({
      newlyExpiredCount: state.newlyExpiredCount + ownCount,
    }));
  }

  async function purgeImages(now: Date): Promise<void> {
    const purge = await database.runTransaction(async transaction => {
      const archivedBenefits = await readArchivedBenefitsWithImage(transaction);
      const dueBenefits = archivedBenefits.filter(benefit =>
        isImageDueForDeletion(benefit, now),
      );
      const purgedBenefits = dueBenefits.map(benefit =>
        markImageDeleted(benefit, now),
      );
      await writeBenefits(transaction, purgedBenefits);
      return { dueBenefits, purgedBenefits };
    });
    publishBenefits(stores, purge.purgedBenefits);
    await images.releaseImages(purge.dueBenefits);
  }

  /**
   * Expires benefits and purges images of every account, then starts a reminder
   * sync. Never rejects: a phone with a full disk must still show its coupons.
   */
  async function runSweep(): Promise<void> {
    const now = adapters.clock.getNow();
    try {
      await expireBenefits(now);
      await purgeImages(now);
    } catch {
      showSnackbar({ text: i18n.t('error.sweepFailed') });
    }
    stores.app.setState({ today: toCalendarDate(now) });
    reminders.syncReminders();
  }

  function dismissExpiryNotice(): void {
    stores.benefits.setState({ newlyExpiredCount: 0 });
  }

  return { runSweep, dismissExpiryNotice };
}
