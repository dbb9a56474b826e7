import { buildBenefit, buildDetails } from '../../test/builders';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  restartServices,
  setUpSignedInPhone,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import { getNotificationTimes } from '../../test/stateQueries';
import { toCalendarDate } from '../domain/dates';

const benefit = buildBenefit({ id: 'latte' });

/** One reminder a day, from 9 January. */
function buildDailyBenefits(benefitCount) {
  return Array.from({ length: benefitCount }, (_, index) =>
    buildBenefit({
      id: `day-${index + 1}`,
      expiresOn: toCalendarDate(new Date(2027, 0, 9 + index)),
      offsets: [0],
    }),
  ).reverse();
}

describe('the notification limit', () => {
  it.each([
    [50, 'day-50'],
    [51, null],
    [150, null],
  ])(
    'with %d reminders, the 50th and last notification has benefitId %s',
    async (benefitCount, benefitId) => {
      const { adapters } = await setUpSignedInPhone(
        buildDailyBenefits(benefitCount),
      );

      expect(adapters.notifier.pendingNotifications.slice(48)).toMatchObject([
        { benefitId: 'day-49', fireAt: new Date(2027, 1, 26, 9) },
        { benefitId, fireAt: new Date(2027, 1, 27, 9) },
      ]);
    },
  );

  it('asks the user to open the app in the last notification', async () => {
    const { adapters } = await setUpSignedInPhone(buildDailyBenefits(51));

    expect(adapters.notifier.pendingNotifications[49].body).toMatch(
      /^Open Tillday/,
    );
  });

  it('stores every Reminder row', async () => {
    const { adapters } = await setUpSignedInPhone(buildDailyBenefits(250));

    const rows = await adapters.database.execute(
      'SELECT COUNT(*) AS row_count, COUNT(os_notification_id) AS scheduled_count FROM reminders',
    );

    expect(rows).toEqual([{ row_count: 250, scheduled_count: 49 }]);
  });

  it('counts a late alarm', async () => {
    const { adapters, services } = await setUpSignedInPhone(
      buildDailyBenefits(60),
    );
    adapters.clock.setNow(new Date(2027, 0, 9, 9, 10));

    await services.reminders.syncReminders();

    expect(adapters.notifier.pendingNotifications).toHaveLength(50);
  });
});

describe('an inexact alarm that is late', () => {
  async function setUpLateAlarm() {
    const phone = await setUpSignedInPhone([benefit]);
    phone.adapters.clock.setNow(new Date(2027, 0, 17, 9, 10));
    return phone;
  }

  it.each([
    ['a sync', services => services.reminders.syncReminders()],
    ['a restart', services => restartServices(services.adapters)],
    [
      'saving another benefit',
      services => services.benefits.saveBenefit(buildDetails()),
    ],
  ])('stays pending after %s', async (_name, runAction) => {
    const { adapters, services } = await setUpLateAlarm();

    await runAction(services);
    await waitForBackgroundTasks();

    expect(getNotificationTimes(adapters)).toContain('2027-01-17 09:00');
  });

  it.each([
    [
      'an edit',
      services =>
        services.benefits.editBenefit(
          'latte',
          buildDetails({ title: 'Mocha' }),
        ),
    ],
    ['marking as used', services => services.benefits.markBenefitUsed('latte')],
    ['a deletion', services => services.benefits.deleteBenefit(benefit)],
    [
      'a new reminder time',
      services => services.settings.setReminderTime('20:00'),
    ],
    ['sign-out', services => services.session.signOut()],
  ])('is cancelled by %s', async (_name, runAction) => {
    const { adapters, services } = await setUpLateAlarm();

    await runAction(services);
    await waitForBackgroundTasks();

    expect(getNotificationTimes(adapters)).not.toContain('2027-01-17 09:00');
  });

  it('is cancelled on the next day, when its day count is wrong', async () => {
    const { adapters, services } = await setUpLateAlarm();
    adapters.clock.setNow(new Date(2027, 0, 18, 8));

    await services.reminders.syncReminders();

    expect(getNotificationTimes(adapters)).toEqual(['2027-01-18 09:00']);
  });
});

it('leaves a delivered notification in the tray and does not repeat it', async () => {
  const { adapters } = await setUpSignedInPhone([benefit]);
  adapters.clock.setNow(new Date(2027, 0, 17, 9));
  adapters.notifier.deliverDueNotifications();

  await restartServices(adapters);

  expect(adapters.notifier.deliveredNotifications).toHaveLength(2);
  expect(getNotificationTimes(adapters)).toEqual(['2027-01-18 09:00']);
});

it('neither schedules nor cancels when nothing has changed', async () => {
  const { adapters, services } = await setUpSignedInPhone(
    buildDailyBenefits(60),
  );
  adapters.notifier.calls = [];

  await services.reminders.syncReminders();

  expect(adapters.notifier.calls).toEqual([]);
});

it('schedules again at launch, because the OS can list alarms that it has cleared', async () => {
  const { adapters } = await setUpSignedInPhone([benefit]);
  adapters.notifier.calls = [];

  await restartServices(adapters);

  expect(adapters.notifier.calls.map(call => call.operation)).toEqual([
    'schedule',
    'schedule',
    'schedule',
  ]);
});

it('runs a sync that is requested during another one afterwards', async () => {
  const { adapters, services } = await setUpSignedInPhone();
  const suspension = suspendCall(adapters.notifier, 'scheduleNotification');
  await services.benefits.addBenefits([benefit]);
  const resumeScheduling = await suspension;

  await services.benefits.markBenefitUsed('latte');
  await waitForBackgroundTasks();
  resumeScheduling();
  await waitForBackgroundTasks();

  expect(getNotificationTimes(adapters)).toEqual([]);
});

it('schedules a failed notification on a retry and clears the failure', async () => {
  const { adapters, services } = await setUpSignedInPhone([benefit]);
  adapters.notifier.error = new Error('The notifier failed');
  await services.benefits.editBenefit(
    'latte',
    buildDetails({ title: 'Mocha', offsets: [0] }),
  );
  await waitForBackgroundTasks();
  adapters.notifier.error = null;

  await services.reminders.syncReminders();

  expect(adapters.notifier.pendingNotifications).toMatchObject([
    { body: 'Mocha at Maple Coffee expires today' },
  ]);
  expect(services.stores.reminders.getState().hasSyncFailed).toBe(false);
});

it('writes the Reminder rows on a retry after their transaction failed', async () => {
  const { adapters, services } = await setUpSignedInPhone([benefit]);
  adapters.database.failStatements(/INTO reminders/);
  await services.benefits.editBenefit('latte', buildDetails({ offsets: [3] }));
  await waitForBackgroundTasks();
  adapters.database.clearFailure();

  await services.reminders.syncReminders();

  expect(
    await adapters.database.execute('SELECT offset_days FROM reminders'),
  ).toEqual([{ offset_days: 3 }]);
});
