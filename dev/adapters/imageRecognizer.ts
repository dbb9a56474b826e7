import type { ImageRecognizer } from '../../src/types/adapters.types';
import { readBlob } from './browserFiles';
import { decodeBarcodes } from './decodeBarcodes';
import { recognizeText } from './recognizeText';

export const imageRecognizer: ImageRecognizer = {
  async recognizeImage(imageUri) {
    const image = await readBlob(imageUri);
    const [lines, barcodes] = await Promise.all([
      recognizeText(image),
      decodeBarcodes(image),
    ]);
    return { lines, barcodes };
  },
};
