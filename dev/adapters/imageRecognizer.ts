import type { ImageRecognizer } from '../../src/types/adapters.types';
import { readBlob } from './browserFiles';
import { decodeBarcodes } from './decodeBarcodes';
import { recognizeText } from './recognizeText';
import { simulateFault } from './simulateFault';

export const imageRecognizer: ImageRecognizer = {
  async recognizeImage(imageUri) {
    simulateFault('recognition');
    const image = await readBlob(imageUri);
    const [lines, barcodes] = await Promise.all([
      recognizeText(image),
      decodeBarcodes(image),
    ]);
    return { lines, barcodes };
  },
};
