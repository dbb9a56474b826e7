import { buildBenefit, buildVariedBenefits } from '../../test/builders';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  launchServices,
  restartServices,
  setUpSignedInPhone,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import { getBenefits, getImageFileNames } from '../../test/stateQueries';

describe('launch', () => {
  it.each([0, 150, 1500])(
    'runs 8 SQL reads with %d benefits',
    async benefitCount => {
      const { adapters } = await setUpSignedInPhone(
        buildVariedBenefits(benefitCount),
      );
      await waitForBackgroundTasks();
      adapters.database.executedSql = [];

      await restartServices(adapters);

      expect(adapters.database.countReads()).toBe(8);
    },
  );

  it('does not wait for the notifier', async () => {
    const { adapters } = await setUpSignedInPhone([buildBenefit()]);
    suspendCall(adapters.notifier, 'scheduleNotification');

    const { stores } = await launchServices(adapters);

    expect(stores.app.getState().launchStatus).toBe('ready');
  });

  it('erases nothing when the database fails to open, and loads on a retry', async () => {
    const benefit = buildBenefit({ imagePath: 'latte.png' });
    const { adapters } = await setUpSignedInPhone([benefit]);
    jest
      .spyOn(adapters, 'openDatabase')
      .mockRejectedValueOnce(new Error('unable to open database file'));
    const services = await restartServices(adapters);
    expect(services.stores.app.getState().launchStatus).toBe('failed');

    await services.app.launchApp();

    expect(getBenefits(services)).toEqual([benefit]);
    expect(getImageFileNames(adapters)).toEqual(['latte.png']);
  });
});

describe('system events', () => {
  afterEach(() => jest.useRealTimers());

  it('rewrites the notifications after a language change', async () => {
    const { adapters, services } = await setUpSignedInPhone([
      buildBenefit({ title: '라떼', place: null, offsets: [1] }),
    ]);
    const unsubscribe = services.app.subscribeToSystemEvents();

    adapters.locale.languageCodes = ['ko'];
    adapters.lifecycle.returnToForeground();
    await waitForBackgroundTasks();
    unsubscribe();

    expect(adapters.notifier.pendingNotifications).toMatchObject([
      { body: '라떼 유효기간이 1일 남았어요' },
    ]);
  });

  // The days have 23 hours in Los Angeles and 25 hours in Auckland.
  it.each([
    ['2027-03-14', new Date(2027, 2, 13, 12), new Date(2027, 2, 15)],
    ['2027-04-04', new Date(2027, 3, 3, 12), new Date(2027, 3, 5)],
  ])(
    'expires a benefit of %s at local midnight while the app stays open',
    async (expiresOn, now, midnight) => {
      const { adapters, services } = await setUpSignedInPhone([
        buildBenefit({ expiresOn }),
      ]);
      jest.useFakeTimers({ now });
      adapters.clock.getNow = () => new Date();
      services.app.subscribeToSystemEvents();

      await jest.advanceTimersByTimeAsync(48 * 60 * 60 * 1000);

      expect(getBenefits(services)).toMatchObject([
        { status: 'expired', expiredAt: midnight },
      ]);
    },
  );
});
