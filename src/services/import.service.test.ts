import { buildDetails } from '../../test/builders';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { suspendCall } from '../../test/fakes/suspendCall';
import {
  launchServices,
  restartServices,
  setUpSignedInPhone,
  signInWithEmail,
  switchAccount,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import {
  getImageFileNames,
  getImportQueue,
  getSnackbarText,
} from '../../test/stateQueries';

function addSourceFiles(adapters, fileCount) {
  return Array.from({ length: fileCount }, () =>
    adapters.imageStorage.addSourceFile(),
  );
}

const getPositions = services =>
  getImportQueue(services).map(({ position }) => position);

async function setUpQueue(fileCount) {
  const { adapters, services } = await setUpSignedInPhone();
  await services.imports.importItems(addSourceFiles(adapters, fileCount));
  await waitForBackgroundTasks();
  return { adapters, services, queue: getImportQueue(services) };
}

/** Starts an import and suspends it between the file copy and the queue row. */
async function startSuspendedImport(services, adapters) {
  const suspension = suspendCall(adapters.imageStorage, 'getDimensions');
  const completion = services.imports.importItems(addSourceFiles(adapters, 1));
  const resumeCall = await suspension;
  return function completeImport() {
    resumeCall();
    return completion;
  };
}

describe('the queue', () => {
  it('keeps its positions and images after a save, a skip and a restart', async () => {
    const { adapters, services, queue } = await setUpQueue(4);

    await services.benefits.saveBenefit(buildDetails(), queue[0]);
    await services.imports.discardImports([queue[1]]);

    expect(getPositions(await restartServices(adapters))).toEqual([3, 4]);
    expect(getImageFileNames(adapters)).toEqual([
      queue[0].imagePath,
      queue[2].imagePath,
      queue[3].imagePath,
    ]);
  });

  it('appends a later share and leaves the current import unchanged', async () => {
    const { services, queue } = await setUpQueue(2);

    await services.imports.importItems([{ kind: 'text', text: 'Mocha' }]);

    expect(getImportQueue(services)).toMatchObject([
      ...queue,
      { position: 3, sourceText: 'Mocha' },
    ]);
  });

  it('gives concurrent batches distinct positions', async () => {
    const { adapters, services } = await setUpSignedInPhone();

    await Promise.all([
      services.imports.importItems(addSourceFiles(adapters, 2)),
      services.imports.importItems(addSourceFiles(adapters, 2)),
    ]);

    expect(getPositions(services)).toEqual([1, 2, 3, 4]);
  });

  it('deletes the image copies on Cancel', async () => {
    const { adapters, services, queue } = await setUpQueue(2);

    await services.imports.discardImports(queue);

    expect(getImageFileNames(adapters)).toEqual([]);
  });

  it('starts at position 1 again once it is empty', async () => {
    const { services, queue } = await setUpQueue(2);
    await services.imports.discardImports(queue);

    await services.imports.importText('Mocha');

    expect(getPositions(services)).toEqual([1]);
  });

  it('keeps an image that has no row yet during a foreground sweep', async () => {
    const { adapters, services } = await setUpSignedInPhone();
    const unsubscribe = services.app.subscribeToSystemEvents();
    const completeImport = await startSuspendedImport(services, adapters);

    adapters.lifecycle.returnToForeground();
    await services.app.launchApp();
    await waitForBackgroundTasks();
    await completeImport();
    unsubscribe();

    expect(getImageFileNames(adapters)).toEqual([
      getImportQueue(services)[0].imagePath,
    ]);
  });
});

describe('ownership', () => {
  it('appends a signed-out share to the queue of the next account, also after a restart', async () => {
    const { adapters, services } = await setUpQueue(1);
    await services.session.signOut();
    await services.imports.importItems(addSourceFiles(adapters, 1));
    const restartedServices = await restartServices(adapters);

    await signInWithEmail(restartedServices, adapters);

    expect(getPositions(restartedServices)).toEqual([1, 2]);
    expect(getImageFileNames(adapters)).toHaveLength(2);
  });

  it('gives a signed-out share to one account only', async () => {
    const adapters = createFakeAdapters();
    const services = await launchServices(adapters);
    await services.imports.importText('Mocha');
    await signInWithEmail(services, adapters);

    await switchAccount(services, adapters, 'second@example.com');

    expect(getImportQueue(services)).toEqual([]);
  });

  it('queues a signed-out share whose copy ends after sign-in', async () => {
    const adapters = createFakeAdapters();
    const services = await launchServices(adapters);
    const completeImport = await startSuspendedImport(services, adapters);

    await signInWithEmail(services, adapters);
    await completeImport();

    expect(getImportQueue(services)).toMatchObject([{ userId: 'user-1' }]);
  });

  it.each([
    ['user@example.com', 1],
    ['second@example.com', 0],
  ])(
    'after a sign-out during the copy, %s finds %d imports',
    async (email, expectedCount) => {
      const { adapters, services } = await setUpSignedInPhone();
      const completeImport = await startSuspendedImport(services, adapters);

      await services.session.signOut();
      await completeImport();
      await signInWithEmail(services, adapters, email);

      expect(getImportQueue(services)).toHaveLength(expectedCount);
    },
  );
});

describe('limits and failures', () => {
  it.each([
    [{ byteCount: 10_000_000 }, /under 10 MB/],
    [{ isCorrupt: true }, /damaged/],
    [{ mimeType: 'application/pdf' }, /Only images and text/],
  ])(
    'names the cause for a file with %j and continues the batch',
    async (options, expectedMessage) => {
      const { adapters, services } = await setUpSignedInPhone();
      const files = [options, { byteCount: 9_999_999 }].map(
        adapters.imageStorage.addSourceFile,
      );

      await services.imports.importItems(files);

      expect(getSnackbarText(services)).toMatch(expectedMessage);
      expect(getPositions(services)).toEqual([1]);
      expect(getImageFileNames(adapters)).toHaveLength(1);
    },
  );

  it.each([
    ['textTooLong', 'a'.repeat(50_001)],
    ['emptyText', ' \n'],
  ])('rejects text with %s', async (code, text) => {
    const { services } = await setUpSignedInPhone();

    await expect(services.imports.importText(text)).rejects.toMatchObject({
      code,
    });
  });

  it('accepts 30 of 31 images and says so', async () => {
    const { services, queue } = await setUpQueue(31);

    expect(queue).toHaveLength(30);
    expect(getSnackbarText(services)).toMatch(/30 images at a time/);
  });

  it("deletes the picker's temporary copies, including those of rejected files", async () => {
    const { adapters } = await setUpQueue(31);

    expect(adapters.imageStorage.releasedUris).toHaveLength(31);
  });

  it.each([
    [
      'the file copy',
      /out of storage/,
      ({ imageStorage }) => Object.assign(imageStorage, { isDiskFull: true }),
    ],
    [
      'the queue insert',
      /saving failed/,
      ({ database }) => database.failStatements(/INTO pending_imports/),
    ],
  ])(
    'reports a failure of %s and keeps the earlier imports',
    async (_name, expectedMessage, injectFailure) => {
      const { adapters, services, queue } = await setUpQueue(1);
      injectFailure(adapters);

      await services.imports.importItems(addSourceFiles(adapters, 1));

      expect(getSnackbarText(services)).toMatch(expectedMessage);
      expect(getImportQueue(services)).toEqual(queue);
      expect(getImageFileNames(adapters)).toEqual([queue[0].imagePath]);
    },
  );

  it('deletes only the unreferenced file after a restart between the copy and the insert', async () => {
    const { adapters, services, queue } = await setUpQueue(1);
    await startSuspendedImport(services, adapters);

    await restartServices(adapters);

    expect(getImageFileNames(adapters)).toEqual([queue[0].imagePath]);
  });
});
