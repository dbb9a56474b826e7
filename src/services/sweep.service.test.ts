import { buildBenefit } from '../../test/builders';
import { SQL_WRITE } from '../../test/fakes/fakeDatabase';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  restartServices,
  seedBenefits,
  setUpSignedInPhone,
  switchAccount,
} from '../../test/serviceSetup';
import {
  getBenefits,
  getImageFileNames,
  getSnackbarText,
} from '../../test/stateQueries';
import { StorageFullError } from '../domain/StorageFullError';

describe('expiry', () => {
  it.each([
    [new Date(2027, 0, 18, 23, 59, 59), 'active', null],
    [new Date(2027, 0, 19), 'expired', new Date(2027, 0, 19)],
  ])(
    'at %p a benefit that expires on 18 January is %s',
    async (now, status, expiredAt) => {
      const { adapters } = await setUpSignedInPhone([buildBenefit()]);
      adapters.clock.setNow(now);

      expect(getBenefits(await restartServices(adapters))).toMatchObject([
        { status, expiredAt },
      ]);
    },
  );

  it('starts the image retention at the sweep, however long ago expiresOn is', async () => {
    const { adapters } = await setUpSignedInPhone([
      buildBenefit({ imagePath: 'latte.png' }),
    ]);
    adapters.clock.advanceTime({ months: 6 });

    await restartServices(adapters);

    expect(getImageFileNames(adapters)).toEqual(['latte.png']);
  });

  it("counts each of the signed-in account's expired benefits once", async () => {
    const { adapters, services } = await setUpSignedInPhone([buildBenefit()]);
    await switchAccount(services, adapters, 'second@example.com');
    await seedBenefits(services, [buildBenefit(), buildBenefit()]);
    adapters.clock.advanceTime({ days: 11 });

    await Promise.all([services.sweep.runSweep(), services.sweep.runSweep()]);

    expect(services.stores.benefits.getState().newlyExpiredCount).toBe(2);
  });

  it('still launches with every benefit when the disk is full', async () => {
    const { adapters } = await setUpSignedInPhone([buildBenefit()]);
    adapters.clock.advanceTime({ days: 11 });
    adapters.database.failStatements(SQL_WRITE, new StorageFullError());

    const services = await restartServices(adapters);

    expect(services.stores.app.getState()).toEqual({
      launchStatus: 'ready',
      today: '2027-01-19',
    });
    expect(getBenefits(services)).toHaveLength(1);
  });
});

describe('image purge', () => {
  const DUE_TIME = new Date(2027, 0, 15, 12);
  const activeBenefit = buildBenefit({ id: 'active', imagePath: 'active.png' });
  const usedBenefit = buildBenefit({
    id: 'used',
    imagePath: 'used.png',
    status: 'used',
    usedAt: new Date(2027, 0, 8, 12),
  });

  async function setUpDueImage() {
    const phone = await setUpSignedInPhone([activeBenefit, usedBenefit]);
    phone.adapters.clock.setNow(DUE_TIME);
    return phone;
  }

  function expectPurgedImage(adapters, services) {
    expect(getBenefits(services)).toMatchObject([
      activeBenefit,
      { id: 'used', imagePath: null, imageDeletedAt: DUE_TIME },
    ]);
    expect(getImageFileNames(adapters)).toEqual(['active.png']);
  }

  it('deletes the image 7 days after the use and keeps the benefit', async () => {
    const { adapters, services } = await setUpDueImage();

    await services.sweep.runSweep();

    expectPurgedImage(adapters, services);
  });

  it("deletes another account's due image without loading its benefit", async () => {
    const { adapters, services } = await setUpDueImage();

    await switchAccount(services, adapters, 'second@example.com');

    expect(getImageFileNames(adapters)).toEqual(['active.png']);
    expect(getBenefits(services)).toEqual([]);
  });

  it.each([
    ['the query', /image_path IS NOT NULL/],
    ['the row update', /INTO benefits/],
    ['COMMIT', /COMMIT/],
  ])(
    'keeps the image until the next launch when %s fails',
    async (_name, pattern) => {
      const { adapters, services } = await setUpDueImage();
      adapters.database.failStatements(pattern);

      await services.sweep.runSweep();
      adapters.database.clearFailure();

      expect(getSnackbarText(services)).toMatch(/update the archive/);
      expect(getBenefits(services)).toEqual([activeBenefit, usedBenefit]);
      expect(getImageFileNames(adapters)).toEqual(['active.png', 'used.png']);
      expectPurgedImage(adapters, await restartServices(adapters));
    },
  );

  it('deletes the file at the next launch when the file deletion fails', async () => {
    const { adapters, services } = await setUpDueImage();
    jest
      .spyOn(adapters.imageStorage, 'deleteImage')
      .mockRejectedValueOnce(new Error('EBUSY'));

    await services.sweep.runSweep();

    expect(getImageFileNames(adapters)).toEqual(['active.png', 'used.png']);
    expectPurgedImage(adapters, await restartServices(adapters));
  });

  it('purges while the notifier fails', async () => {
    const { adapters } = await setUpDueImage();
    adapters.notifier.error = new Error('The notifier failed');

    expectPurgedImage(adapters, await restartServices(adapters));
  });

  it.each([
    ['before the row update', 'database', 'execute', /INTO benefits/],
    [
      'between the commit and the file deletion',
      'imageStorage',
      'deleteImage',
      undefined,
    ],
  ])(
    'completes after a restart %s',
    async (_name, adapterName, methodName, pattern) => {
      const { adapters, services } = await setUpDueImage();
      const suspension = suspendCall(
        adapters[adapterName],
        methodName,
        pattern,
      );

      services.sweep.runSweep();
      await suspension;

      expect(getImageFileNames(adapters)).toEqual(['active.png', 'used.png']);
      expectPurgedImage(adapters, await restartServices(adapters));
    },
  );
});
