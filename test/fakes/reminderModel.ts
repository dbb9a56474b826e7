import { lightFormat, parseISO, subDays } from 'date-fns';

import type { BenefitDetails } from '../../src/types/benefit.types';

interface ModelBenefit extends BenefitDetails {
  id: string;
  isUsed: boolean;
}

/** What the user has done, as an oracle that shares no code with the reminder rules. */
interface ReminderModel {
  now: Date;
  isPermitted: boolean;
  /** null while signed out. */
  account: { benefits: ModelBenefit[]; reminderTime: string } | null;
}

function describeExpiry(offsetDays: number): string {
  return ['today', 'in 1 day'][offsetDays] ?? `in ${offsetDays} days`;
}

function getFireTime(
  expiresOn: string,
  offsetDays: number,
  reminderTime: string,
): Date {
  const day = lightFormat(
    subDays(parseISO(expiresOn), offsetDays),
    'yyyy-MM-dd',
  );
  return parseISO(`${day}T${reminderTime}`);
}

/** Returns every future reminder, soonest first. */
export function predictReminders({ account, now }: ReminderModel) {
  if (account === null) {
    return [];
  }
  return account.benefits
    .filter(benefit => !benefit.isUsed)
    .flatMap(({ id, title, place, expiresOn, offsets }) =>
      offsets.map(offsetDays => ({
        benefitId: id,
        fireAt: getFireTime(expiresOn, offsetDays, account.reminderTime),
        body: `${title} at ${place} expires ${describeExpiry(offsetDays)}`,
      })),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => Number(first.fireAt) - Number(second.fireAt));
}
