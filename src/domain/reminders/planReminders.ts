import type { Benefit } from '../../types/benefit.types';
import type { PlannedReminder } from '../../types/reminder.types';
import { parseCalendarDate, parseTimeOfDay } from '../dates';

/** Returns every reminder of the active benefits whose fireAt is after now, soonest first. */
export function planReminders(
  benefits: Pick<Benefit, 'id' | 'status' | 'expiresOn' | 'offsets'>[],
  reminderTime: string,
  now: Date,
): PlannedReminder[] {
  const { hours, minutes } = parseTimeOfDay(reminderTime);
  return benefits
    .filter(benefit => benefit.status === 'active')
    .flatMap(benefit => {
      const expiryDate = parseCalendarDate(benefit.expiresOn);
      return benefit.offsets.map(offsetDays => ({
        benefitId: benefit.id,
        offsetDays,
        // The constructor takes local time and carries a day below 1 into the previous month.
        fireAt: new Date(
          expiryDate.getFullYear(),
          expiryDate.getMonth(),
          expiryDate.getDate() - offsetDays,
          hours,
          minutes,
        ),
      }));
    })
    .filter(reminder => reminder.fireAt.getTime() > now.getTime())
    .sort(
      (first, second) =>
        first.fireAt.getTime() - second.fireAt.getTime() ||
        first.offsetDays - second.offsetDays,
    );
}

/** Includes fireAt, so a reminder that moves is a different notification. */
export function getReminderId(reminder: PlannedReminder): string {
  return `${reminder.benefitId}:${reminder.offsetDays}:${reminder.fireAt.getTime()}`;
}
