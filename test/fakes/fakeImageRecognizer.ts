import type { ImageRecognizer } from '../../src/types/adapters.types';
import type {
  DecodedBarcode,
  Recognition,
} from '../../src/types/recognition.types';

/** Each queued entry answers one call. Without one, nothing is recognized. */
interface FakeImageRecognizer extends ImageRecognizer {
  requestedUris: string[];
  queueResult(recognition: Recognition): void;
  /** The call stays pending until the test resolves or rejects it. */
  queueDeferredResult(): PromiseWithResolvers<Recognition>;
}

const LINE_SPACING = 60;

/** Lays out the lines of text from top to bottom. */
export function buildRecognition(
  text: string,
  barcodes: DecodedBarcode[] = [],
): Recognition {
  const lines = text
    .split('\n')
    .filter(line => line !== '')
    .map((line, index) => ({
      text: line,
      frame: { left: 40, top: index * LINE_SPACING, width: 600, height: 36 },
    }));
  return { lines, barcodes };
}

export function createFakeImageRecognizer(): FakeImageRecognizer {
  const responders: (() => Promise<Recognition>)[] = [];

  const fake: FakeImageRecognizer = {
    requestedUris: [],
    queueResult(recognition) {
      responders.push(async () => recognition);
    },
    queueDeferredResult() {
      const deferred = Promise.withResolvers<Recognition>();
      responders.push(() => deferred.promise);
      return deferred;
    },
    async recognizeImage(imageUri) {
      fake.requestedUris.push(imageUri);
      return responders.shift()?.() ?? buildRecognition('');
    },
  };
  return fake;
}
