import { buildDetails } from '../../test/builders';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  restartServices,
  setUpSignedInPhone,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import {
  getBenefits,
  getImageFileNames,
  getImportQueue,
  getNotificationTimes,
} from '../../test/stateQueries';

const REMINDER_TIMES = [
  '2027-01-11 09:00',
  '2027-01-17 09:00',
  '2027-01-18 09:00',
];
const TRANSACTION_STEPS = [
  ['BEGIN', /BEGIN/],
  ['the benefit insert', /INTO benefits/],
  ['the queue row deletion', /DELETE FROM pending_imports/],
  ['COMMIT', /COMMIT/],
];

async function setUpQueuedImage() {
  const { adapters, services } = await setUpSignedInPhone();
  await services.imports.importItems([adapters.imageStorage.addSourceFile()]);
  await waitForBackgroundTasks();
  const [pendingImport] = getImportQueue(services);
  return {
    adapters,
    services,
    imagePath: pendingImport.imagePath,
    saveImport: () =>
      services.benefits.saveBenefit(buildDetails(), pendingImport),
  };
}

function expectQueuedImport({ adapters, imagePath }, services) {
  expect(getImportQueue(services)).toMatchObject([{ imagePath }]);
  expect(getBenefits(services)).toEqual([]);
  expect(getImageFileNames(adapters)).toEqual([imagePath]);
  expect(getNotificationTimes(adapters)).toEqual([]);
}

function expectSavedBenefit({ adapters, imagePath }, services) {
  expect(getImportQueue(services)).toEqual([]);
  expect(getBenefits(services)).toMatchObject([{ imagePath }]);
  expect(getImageFileNames(adapters)).toEqual([imagePath]);
  expect(getNotificationTimes(adapters)).toEqual(REMINDER_TIMES);
  expect(services.stores.reminders.getState().hasSyncFailed).toBe(false);
}

it.each(TRANSACTION_STEPS)(
  'keeps the import and its image when %s fails',
  async (_name, pattern) => {
    const phone = await setUpQueuedImage();
    phone.adapters.database.failStatements(pattern);

    await expect(phone.saveImport()).rejects.toThrow('disk I/O error');
    phone.adapters.database.clearFailure();

    expectQueuedImport(phone, phone.services);
    expectQueuedImport(phone, await restartServices(phone.adapters));
  },
);

it.each(TRANSACTION_STEPS)(
  'saves one benefit on a retry after %s failed',
  async (_name, pattern) => {
    const phone = await setUpQueuedImage();
    phone.adapters.database.failStatements(pattern);
    await expect(phone.saveImport()).rejects.toThrow('disk I/O error');
    phone.adapters.database.clearFailure();

    await phone.saveImport();

    expectSavedBenefit(phone, await restartServices(phone.adapters));
  },
);

it.each(TRANSACTION_STEPS)(
  'keeps the import and its image after a restart before %s',
  async (_name, pattern) => {
    const phone = await setUpQueuedImage();
    const suspension = suspendCall(phone.adapters.database, 'execute', pattern);

    phone.saveImport();
    await suspension;

    expectQueuedImport(phone, await restartServices(phone.adapters));
  },
);

it.each([
  [
    'between the commit and the reminder sync',
    'notifier',
    'getPermissionStatus',
    undefined,
  ],
  ['between two notifications', 'notifier', 'scheduleNotification', undefined],
  [
    'before the Reminder rows are written',
    'database',
    'execute',
    /INTO reminders/,
  ],
])(
  'schedules each reminder once after a restart %s',
  async (_name, adapterName, methodName, pattern) => {
    const phone = await setUpQueuedImage();
    const suspension = suspendCall(
      phone.adapters[adapterName],
      methodName,
      pattern,
    );

    await phone.saveImport();
    await suspension;

    expectSavedBenefit(phone, await restartServices(phone.adapters));
  },
);

it.each([
  'getPermissionStatus',
  'getPendingNotificationIds',
  'scheduleNotification',
])(
  'reports a failure of %s, which the next launch repairs',
  async methodName => {
    const phone = await setUpQueuedImage();
    jest
      .spyOn(phone.adapters.notifier, methodName)
      .mockRejectedValueOnce(new Error('The notifier failed'));

    await phone.saveImport();
    await waitForBackgroundTasks();

    expect(phone.services.stores.reminders.getState().hasSyncFailed).toBe(true);
    expectSavedBenefit(phone, await restartServices(phone.adapters));
  },
);

it('reports a failed write of the Reminder rows, which the next launch repairs', async () => {
  const phone = await setUpQueuedImage();
  const { database } = phone.adapters;
  database.failStatements(/INTO reminders/);

  await phone.saveImport();
  await waitForBackgroundTasks();
  database.clearFailure();

  expect(phone.services.stores.reminders.getState().hasSyncFailed).toBe(true);
  expectSavedBenefit(phone, await restartServices(phone.adapters));
  expect(await database.execute('SELECT * FROM reminders')).toHaveLength(3);
});
