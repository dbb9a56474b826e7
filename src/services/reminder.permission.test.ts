import { buildDetails } from '../../test/builders';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  restartServices,
  setUpSignedInPhone,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import { getBenefits } from '../../test/stateQueries';

function setUpPhone(permissionStatus, promptResult) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.notifier, { permissionStatus, promptResult });
  jest.spyOn(adapters.systemSettings, 'openNotificationSettings');
  return setUpSignedInPhone([], adapters);
}

async function saveBenefit(services) {
  await services.benefits.saveBenefit(buildDetails());
  await waitForBackgroundTasks();
}

describe.each([
  ['iOS', 'undetermined'],
  ['Android', 'denied'],
])('on %s, whose initial status is %s', (_platform, initialStatus) => {
  it('does not ask at launch or sign-in', async () => {
    const { adapters } = await setUpPhone(initialStatus, 'granted');

    await restartServices(adapters);

    expect(adapters.notifier.promptCount).toBe(0);
  });

  it.each([
    ['granted', 3],
    ['denied', 0],
  ])(
    'asks at the first save, and when %s schedules %d notifications',
    async (promptResult, expectedCount) => {
      const { adapters, services } = await setUpPhone(
        initialStatus,
        promptResult,
      );

      await saveBenefit(services);

      expect(services.stores.reminders.getState().permissionStatus).toBe(
        promptResult,
      );
      expect(adapters.notifier.pendingNotifications).toHaveLength(
        expectedCount,
      );
    },
  );

  it('does not ask again after a refusal, also after a restart', async () => {
    const { adapters, services } = await setUpPhone(initialStatus, 'denied');

    await saveBenefit(services);
    await saveBenefit(services);
    await saveBenefit(await restartServices(adapters));

    expect(adapters.notifier.promptCount).toBe(1);
  });

  it('opens the system settings after a refusal', async () => {
    const { adapters, services } = await setUpPhone(initialStatus, 'denied');
    await saveBenefit(services);

    await services.reminders.changePermission();

    expect(
      adapters.systemSettings.openNotificationSettings,
    ).toHaveBeenCalledTimes(1);
  });
});

it('keeps the benefit after a restart while the prompt is open', async () => {
  const { adapters, services } = await setUpPhone('undetermined', 'granted');
  const suspension = suspendCall(adapters.notifier, 'requestPermission');

  await saveBenefit(services);
  await suspension;

  expect(getBenefits(await restartServices(adapters))).toHaveLength(1);
});

describe('a permission that was granted without a prompt, as before Android 13, and is then revoked', () => {
  async function setUpRevokedPermission() {
    const { adapters, services } = await setUpPhone('granted', 'denied');
    await saveBenefit(services);
    adapters.notifier.permissionStatus = 'denied';
    return { adapters, services: await restartServices(adapters) };
  }

  it('is not requested by a later save', async () => {
    const { adapters, services } = await setUpRevokedPermission();

    await saveBenefit(services);

    expect(adapters.notifier.promptCount).toBe(0);
  });

  it('is changed in the system settings', async () => {
    const { adapters, services } = await setUpRevokedPermission();

    await services.reminders.changePermission();

    expect(
      adapters.systemSettings.openNotificationSettings,
    ).toHaveBeenCalledTimes(1);
  });
});
