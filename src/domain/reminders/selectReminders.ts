import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';

import type { Benefit } from '../../types/benefit.types';
import type { PlannedReminder } from '../../types/reminder.types';
import { getReminderId, planReminders } from './planReminders';

/** iOS keeps 64 pending notifications; notifee documents 50 for Android. */
const MAX_PENDING_NOTIFICATIONS = 50;

export interface ReminderSelection {
  /** Every future reminder, soonest first. */
  planned: PlannedReminder[];
  /** The planned reminders that get a notification of their own. */
  scheduled: PlannedReminder[];
  /** When to ask the user to open the app; null when every planned reminder is scheduled. */
  overflowAt: Date | null;
  /** Today's notifications that are due but still pending, because inexact alarms fire late. */
  delayedIds: string[];
}

function isBenefitUnchanged(
  benefits: Benefit[],
  { benefitId, fireAt }: PlannedReminder,
): boolean {
  return benefits.some(
    ({ id, updatedAt }) => id === benefitId && updatedAt <= fireAt,
  );
}

export function selectReminders(
  benefits: Benefit[],
  reminderTime: string,
  now: Date,
  pendingIds: Set<string>,
): ReminderSelection {
  // An alarm from an earlier day, or one whose benefit changed since, would show outdated text.
  const reminders = planReminders(
    benefits,
    reminderTime,
    endOfDay(subDays(now, 1)),
  );
  const planned = reminders.filter(
    ({ fireAt }) => fireAt.getTime() > now.getTime(),
  );
  const delayedIds = reminders
    .filter(({ fireAt }) => fireAt.getTime() <= now.getTime())
    .filter(reminder => pendingIds.has(getReminderId(reminder)))
    .filter(reminder => isBenefitUnchanged(benefits, reminder))
    .map(getReminderId)
    .slice(0, MAX_PENDING_NOTIFICATIONS - 1);

  const capacity = MAX_PENDING_NOTIFICATIONS - delayedIds.length;
  if (planned.length <= capacity) {
    return { planned, scheduled: planned, overflowAt: null, delayedIds };
  }
  return {
    planned,
    scheduled: planned.slice(0, capacity - 1),
    overflowAt: planned[capacity - 1].fireAt,
    delayedIds,
  };
}
