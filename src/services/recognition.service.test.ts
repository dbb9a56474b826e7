import { buildDetails } from '../../test/builders';
import { buildRecognition } from '../../test/fakes/fakeImageRecognizer';
import {
  restartServices,
  setUpSignedInPhone,
  switchAccount,
  waitForBackgroundTasks,
} from '../../test/serviceSetup';
import { getImportQueue } from '../../test/stateQueries';

const getStatuses = services =>
  getImportQueue(services).map(({ recognitionStatus }) => recognitionStatus);

/** Queues two images; the recognition of the first stays pending until the test settles it. */
async function setUpRunningRecognition() {
  const { adapters, services } = await setUpSignedInPhone();
  const { addSourceFile } = adapters.imageStorage;
  const recognition = adapters.imageRecognizer.queueDeferredResult();
  await services.imports.importItems([addSourceFile(), addSourceFile()]);
  await waitForBackgroundTasks();
  return { adapters, services, recognition };
}

it('queues the images before recognition ends and recognizes one at a time', async () => {
  const { services } = await setUpRunningRecognition();

  expect(getStatuses(services)).toEqual(['running', 'pending']);
});

it('keeps a result across a restart without recognizing again', async () => {
  const { adapters, recognition } = await setUpRunningRecognition();
  const barcodes = [{ format: 'code128', value: '001234567890' }];
  recognition.resolve(buildRecognition('Latte', barcodes));

  const services = await restartServices(adapters);

  expect(getImportQueue(services)[0]).toMatchObject({
    sourceText: 'Latte',
    barcodes,
  });
  expect(adapters.imageRecognizer.requestedUris).toHaveLength(2);
});

it('continues with the next image after a failure', async () => {
  const { services, recognition } = await setUpRunningRecognition();

  recognition.reject(new Error('Text recognition failed'));
  await waitForBackgroundTasks();

  expect(getStatuses(services)).toEqual(['failed', 'completed']);
});

it('does not repeat a recognition that a crash interrupted', async () => {
  const { adapters } = await setUpRunningRecognition();

  expect(getStatuses(await restartServices(adapters))).toEqual([
    'failed',
    'completed',
  ]);
  expect(adapters.imageRecognizer.requestedUris).toHaveLength(2);
});

it('repeats an interrupted recognition when the user retries', async () => {
  const { adapters } = await setUpRunningRecognition();
  const services = await restartServices(adapters);

  await services.recognition.retryRecognition(getImportQueue(services)[0]);

  expect(getStatuses(services)).toEqual(['completed', 'completed']);
});

it.each([
  ['skipped', (services, first) => services.imports.discardImports([first])],
  [
    'saved',
    (services, first) => services.benefits.saveBenefit(buildDetails(), first),
  ],
])(
  'does not queue a %s import again when its result arrives',
  async (_name, removeImport) => {
    const { adapters, services, recognition } = await setUpRunningRecognition();
    await removeImport(services, getImportQueue(services)[0]);

    recognition.resolve(buildRecognition('Latte'));
    await waitForBackgroundTasks();

    expect(getImportQueue(services)).toMatchObject([{ position: 2 }]);
    expect(getImportQueue(await restartServices(adapters))).toMatchObject([
      { position: 2 },
    ]);
  },
);

it('does not show a late result to another account', async () => {
  const { adapters, services, recognition } = await setUpRunningRecognition();
  await switchAccount(services, adapters, 'second@example.com');

  recognition.resolve(buildRecognition('Latte'));
  await waitForBackgroundTasks();

  expect(getImportQueue(services)).toEqual([]);
});
