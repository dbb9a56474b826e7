import { buildBenefit, buildDetails } from '../../test/builders';
import { buildImageBytes } from '../../test/fakes/imageBytes';
import { suspendCall } from '../../test/fakes/suspendCall';
import { restartServices, setUpSignedInPhone } from '../../test/serviceSetup';
import {
  getBenefits,
  getImageFileNames,
  getImportQueue,
} from '../../test/stateQueries';
import { StorageFullError } from '../domain/StorageFullError';

const NOW = new Date(2027, 0, 8, 12);

it('keeps every field across a restart', async () => {
  const benefit = buildBenefit({
    title: `라떼 ☕️🎁 '); DROP TABLE benefits; --`,
    code: '0012345678901234567890',
    note: 'Line 1\n"Line 2"',
    sourceType: 'image',
    imagePath: 'latte.png',
    imageAspectRatio: 0.6,
    decodedCode128: '0012345678901234567890',
    balance: {
      currencyCode: 'USD',
      initialAmount: 2500,
      payments: [{ id: 'payment-1', amount: 1250, paidOn: '2027-01-05' }],
    },
  });
  const { adapters } = await setUpSignedInPhone([benefit]);

  expect(getBenefits(await restartServices(adapters))).toEqual([benefit]);
});

it('saves one benefit when the same import is saved five times at once', async () => {
  const { adapters, services } = await setUpSignedInPhone();
  await services.imports.importText('Latte');
  const [pendingImport] = getImportQueue(services);

  await Promise.all(
    Array.from({ length: 5 }, () =>
      services.benefits.saveBenefit(buildDetails(), pendingImport),
    ),
  );

  expect(getBenefits(await restartServices(adapters))).toHaveLength(1);
});

it('applies both of two concurrent updates', async () => {
  const { adapters, services } = await setUpSignedInPhone([
    buildBenefit({ id: 'latte' }),
  ]);

  await Promise.all([
    services.benefits.markBenefitUsed('latte'),
    services.benefits.editBenefit('latte', buildDetails({ title: 'Mocha' })),
  ]);

  expect(getBenefits(await restartServices(adapters))).toMatchObject([
    { title: 'Mocha', status: 'used', usedAt: NOW },
  ]);
});

it('does not recreate a deleted benefit through a later update', async () => {
  const benefit = buildBenefit();
  const { adapters, services } = await setUpSignedInPhone([benefit]);
  await services.benefits.deleteBenefit(benefit);

  await expect(services.benefits.restoreBenefit(benefit.id)).rejects.toThrow(
    RangeError,
  );

  expect(getBenefits(await restartServices(adapters))).toEqual([]);
});

describe('restoreBenefit', () => {
  const usedBenefit = buildBenefit({
    id: 'latte',
    status: 'used',
    usedAt: NOW,
    imagePath: 'latte.png',
  });

  it('clears usedAt, so the image outlasts the retention period', async () => {
    const { adapters, services } = await setUpSignedInPhone([usedBenefit]);

    await services.benefits.restoreBenefit('latte');
    adapters.clock.advanceTime({ days: 8 });

    expect(getBenefits(await restartServices(adapters))).toMatchObject([
      { status: 'active', usedAt: null },
    ]);
    expect(getImageFileNames(adapters)).toEqual(['latte.png']);
  });

  it('archives the benefit as expired when Undo follows its last midnight', async () => {
    const { adapters, services } = await setUpSignedInPhone([
      { ...usedBenefit, expiresOn: '2027-01-08' },
    ]);
    adapters.clock.setNow(new Date(2027, 0, 9));

    await services.benefits.restoreBenefit('latte');

    expect(getBenefits(services)).toMatchObject([
      { status: 'expired', usedAt: null },
    ]);
  });
});

describe('saveBenefitCopy', () => {
  const original = buildBenefit({
    id: 'original',
    status: 'expired',
    expiresOn: '2027-01-07',
    expiredAt: NOW,
    sourceType: 'image',
    imagePath: 'original.png',
    imageAspectRatio: 0.6,
  });

  it("keeps the copy's image when the original's is purged", async () => {
    const { adapters, services } = await setUpSignedInPhone([original]);

    await services.benefits.saveBenefitCopy('original', buildDetails());
    adapters.clock.advanceTime({ days: 8 });
    await services.sweep.runSweep();

    const [, copy] = getBenefits(services);
    expect(copy).toMatchObject({ status: 'active', expiredAt: null });
    expect([...adapters.imageStorage.files]).toEqual([
      [copy.imagePath, buildImageBytes()],
    ]);
  });

  it('saves without an image when the file no longer exists', async () => {
    const { adapters, services } = await setUpSignedInPhone([original]);
    adapters.imageStorage.files.clear();

    await services.benefits.saveBenefitCopy('original', buildDetails());

    expect(getBenefits(services)[1]).toMatchObject({
      status: 'active',
      imagePath: null,
      imageAspectRatio: null,
    });
  });

  it.each([
    [
      'the file copy',
      ({ imageStorage }) => Object.assign(imageStorage, { isDiskFull: true }),
    ],
    [
      'the insert',
      ({ database }) =>
        database.failStatements(/INTO benefits/, new StorageFullError()),
    ],
  ])('changes nothing when %s fails', async (_name, injectFailure) => {
    const { adapters, services } = await setUpSignedInPhone([original]);
    injectFailure(adapters);

    await expect(
      services.benefits.saveBenefitCopy('original', buildDetails()),
    ).rejects.toThrow(StorageFullError);

    expect(getBenefits(services)).toEqual([original]);
    expect(getImageFileNames(adapters)).toEqual(['original.png']);
  });

  it('deletes only the copied file after a restart before the insert', async () => {
    const { adapters, services } = await setUpSignedInPhone([original]);
    const suspension = suspendCall(
      adapters.database,
      'execute',
      /INTO benefits/,
    );
    services.benefits.saveBenefitCopy('original', buildDetails());
    await suspension;

    expect(getBenefits(await restartServices(adapters))).toEqual([original]);
    expect(getImageFileNames(adapters)).toEqual(['original.png']);
  });
});
