import { buildBenefit } from '../../test/builders';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  restartServices,
  setUpSignedInPhone,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import {
  getBenefits,
  getImageFileNames,
  getNotificationTimes,
} from '../../test/stateQueries';

const deletedBenefit = buildBenefit({
  id: 'deleted',
  imagePath: 'deleted.png',
  expiresOn: '2027-01-18',
  offsets: [0],
});
const otherBenefit = buildBenefit({
  id: 'other',
  imagePath: 'other.png',
  expiresOn: '2027-01-19',
  offsets: [0],
});

const setUpPhone = () => setUpSignedInPhone([deletedBenefit, otherBenefit]);

function expectNothingDeleted(adapters, services) {
  expect(getBenefits(services)).toEqual([deletedBenefit, otherBenefit]);
  expect(getImageFileNames(adapters)).toEqual(['deleted.png', 'other.png']);
  expect(getNotificationTimes(adapters)).toEqual([
    '2027-01-18 09:00',
    '2027-01-19 09:00',
  ]);
}

function expectCompleteDeletion(adapters, services) {
  expect(getBenefits(services)).toEqual([otherBenefit]);
  expect(getImageFileNames(adapters)).toEqual(['other.png']);
  expect(getNotificationTimes(adapters)).toEqual(['2027-01-19 09:00']);
}

it('deletes the row, the image and the notifications of one benefit', async () => {
  const { adapters, services } = await setUpPhone();

  await services.benefits.deleteBenefit(deletedBenefit);
  await waitForBackgroundTasks();

  expectCompleteDeletion(adapters, services);
});

it('deletes nothing when the row deletion fails', async () => {
  const { adapters, services } = await setUpPhone();
  adapters.database.failStatements(/DELETE FROM benefits/);

  await expect(services.benefits.deleteBenefit(deletedBenefit)).rejects.toThrow(
    'disk I/O error',
  );

  expectNothingDeleted(adapters, services);
  expectNothingDeleted(adapters, await restartServices(adapters));
});

it('deletes nothing after a restart before the row deletion', async () => {
  const { adapters, services } = await setUpPhone();
  const suspension = suspendCall(
    adapters.database,
    'execute',
    /DELETE FROM benefits/,
  );

  services.benefits.deleteBenefit(deletedBenefit);
  await suspension;

  expectNothingDeleted(adapters, await restartServices(adapters));
});

it('keeps the file until the next launch when the reference query fails', async () => {
  const { adapters, services } = await setUpPhone();
  adapters.database.failStatements(/SELECT image_path/);

  await services.benefits.deleteBenefit(deletedBenefit);
  adapters.database.clearFailure();

  expect(getImageFileNames(adapters)).toEqual(['deleted.png', 'other.png']);
  expectCompleteDeletion(adapters, await restartServices(adapters));
});

describe.each([
  ['the file deletion', 'imageStorage', 'deleteImage'],
  ['the notification cancellation', 'notifier', 'cancelNotification'],
])('the next launch completes %s', (_name, adapterName, methodName) => {
  it('after it failed', async () => {
    const { adapters, services } = await setUpPhone();
    jest
      .spyOn(adapters[adapterName], methodName)
      .mockRejectedValueOnce(new Error('The call failed'));

    await services.benefits.deleteBenefit(deletedBenefit);

    expectCompleteDeletion(adapters, await restartServices(adapters));
  });

  it('after a restart before it', async () => {
    const { adapters, services } = await setUpPhone();
    const suspension = suspendCall(adapters[adapterName], methodName);

    services.benefits.deleteBenefit(deletedBenefit);
    await suspension;

    expectCompleteDeletion(adapters, await restartServices(adapters));
  });
});
