import { addDays, addHours, lightFormat } from 'date-fns';
import fc from 'fast-check';

import { buildDetails } from '../../test/builders';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import {
  launchServices,
  restartServices,
  switchAccount,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import { predictReminders } from '../../test/fakes/reminderModel';
import { getBenefits } from '../../test/stateQueries';

// Los Angeles changes its clocks on 14 March and Auckland on 4 April.
const START_TIME = new Date(2027, 2, 10, 12);

function toDetails({ title, daysUntilExpiry, offsets }, now) {
  const expiresOn = lightFormat(addDays(now, daysUntilExpiry), 'yyyy-MM-dd');
  return buildDetails({ title, expiresOn, offsets });
}

// Each action changes the app and the model in the same way.
const BENEFIT_ACTIONS = {
  async editBenefit({ services, model }, { drafts }, benefit) {
    const details = toDetails(drafts[0], model.now);
    await services.benefits.editBenefit(benefit.id, details);
    Object.assign(benefit, details);
  },
  async markUsed({ services }, _step, benefit) {
    await services.benefits.markBenefitUsed(benefit.id);
    benefit.isUsed = true;
  },
  async restoreBenefit({ services, model }, _step, selectedBenefit) {
    const benefit =
      model.account.benefits.find(({ isUsed }) => isUsed) ?? selectedBenefit;
    await services.benefits.restoreBenefit(benefit.id);
    benefit.isUsed = false;
  },
  async deleteBenefit({ services, model: { account } }, _step, benefit) {
    await services.benefits.deleteBenefit(
      getBenefits(services).find(({ id }) => id === benefit.id),
    );
    account.benefits = account.benefits.filter(other => other !== benefit);
  },
};

const ACCOUNT_ACTIONS = {
  async saveBenefits({ services, model }, { drafts }) {
    for (const draft of drafts) {
      const details = toDetails(draft, model.now);
      await services.benefits.saveBenefit(details);
      const { id } = getBenefits(services).at(-1);
      model.account.benefits.push({ ...details, id, isUsed: false });
    }
  },
  async setReminderTime({ services, model }, { reminderTime }) {
    await services.settings.setReminderTime(reminderTime);
    model.account.reminderTime = reminderTime;
  },
  async signOut({ services, model }) {
    await services.session.signOut();
    model.account = null;
  },
};

// runSweep is what a return to the foreground calls.
const PHONE_ACTIONS = {
  async signIn({ adapters, services, model, accounts }, { email }) {
    await switchAccount(services, adapters, email);
    accounts[email] ??= { benefits: [], reminderTime: '09:00' };
    model.account = accounts[email];
  },
  async advanceClock({ adapters, services, model }, { hourCount }) {
    await waitForBackgroundTasks();
    model.now = addHours(model.now, hourCount);
    adapters.clock.setNow(model.now);
    adapters.notifier.deliverDueNotifications();
    await services.sweep.runSweep();
  },
  async setPermission({ adapters, services, model }, { isPermitted }) {
    adapters.notifier.permissionStatus = isPermitted ? 'granted' : 'denied';
    model.isPermitted = isPermitted;
    await services.sweep.runSweep();
  },
  async dropTriggers({ adapters, services }) {
    adapters.notifier.dropTriggers();
    await services.sweep.runSweep();
  },
  async restartApp(state) {
    state.services = await restartServices(state.adapters);
  },
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { weight: 1, arbitrary: fc.constant('saveBenefits') },
    {
      weight: 5,
      arbitrary: fc.constantFrom(
        ...[BENEFIT_ACTIONS, ACCOUNT_ACTIONS, PHONE_ACTIONS].flatMap(
          Object.keys,
        ),
      ),
    },
  ),
  benefitIndex: fc.nat(),
  drafts: fc.array(
    fc.record({
      title: fc.constantFrom('Latte', 'Mocha', '치킨'),
      daysUntilExpiry: fc.integer({ min: -2, max: 40 }),
      offsets: fc.subarray([14, 7, 3, 1, 0]),
    }),
    { minLength: 1, maxLength: 20, size: 'max' },
  ),
  email: fc.constantFrom('first@example.com', 'second@example.com'),
  hourCount: fc.integer({ min: 1, max: 240 }),
  isPermitted: fc.constantFrom(true, true, false),
  reminderTime: fc.constantFrom('00:00', '02:30', '09:00', '12:00', '23:59'),
  /** When false, the next action starts while this action's sync is running. */
  isChecked: fc.boolean(),
});

async function runStep(state, step) {
  const benefits = state.model.account?.benefits;
  const benefit = benefits?.[step.benefitIndex % benefits.length];
  const availableActions = {
    ...PHONE_ACTIONS,
    ...(benefits && ACCOUNT_ACTIONS),
    ...(benefit && BENEFIT_ACTIONS),
  };
  await availableActions[step.actionName]?.(state, step, benefit);
}

const getTime = ({ fireAt }) => fireAt.getTime();
const getKey = ({ benefitId, fireAt, body }) =>
  `${benefitId} ${fireAt.toISOString()} ${body}`;

/** Simultaneous reminders at the limit are interchangeable, so times and contents are compared separately. */
async function expectSoonestReminders({ adapters, model }) {
  await waitForBackgroundTasks();
  const planned = predictReminders(model);
  const expected = model.isPermitted ? planned : [];
  const expectedKeys = new Set(expected.map(getKey));
  const pending = adapters.notifier.pendingNotifications;
  const keys = pending
    .filter(({ benefitId }) => benefitId !== null)
    .map(getKey);
  const overflowTimes = pending
    .filter(({ benefitId }) => benefitId === null)
    .map(getTime);
  const rows = await adapters.database.execute(
    'SELECT fire_at FROM reminders ORDER BY fire_at',
  );

  expect(pending.map(getTime)).toEqual(expected.slice(0, 50).map(getTime));
  expect(keys).toEqual([...new Set(keys)].filter(key => expectedKeys.has(key)));
  expect(overflowTimes).toEqual(
    expected.length > 50 ? [getTime(expected[49])] : [],
  );
  expect(rows.map(row => row.fire_at)).toEqual(planned.map(getTime));
}

async function checkSteps(steps) {
  const adapters = createFakeAdapters();
  adapters.clock.setNow(START_TIME);
  adapters.notifier.promptResult = 'denied';
  const state = {
    adapters,
    services: await launchServices(adapters),
    accounts: {},
    model: { now: START_TIME, isPermitted: true, account: null },
  };
  await PHONE_ACTIONS.signIn(state, { email: 'first@example.com' });
  for (const step of steps) {
    await runStep(state, step);
    if (step.isChecked) {
      await expectSoonestReminders(state);
    }
  }
  await expectSoonestReminders(state);
}

it('schedules the soonest planned reminders within the limit after any sequence of actions', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 40,
    size: 'max',
  });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), {
    seed: 20270108,
    numRuns: 60,
    // Shrinking a long sequence exceeds the test timeout, which would hide the counterexample.
    endOnFailure: true,
  });
});
