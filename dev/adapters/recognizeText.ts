import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';

import type { RecognizedLine } from '../../src/types/recognition.types';
import { invertDarkImage } from './invertDarkImage';

// Out of 100. Tesseract reads shapes in a product picture as low-confidence lines.
const MIN_LINE_CONFIDENCE = 60;
// Example: "12" in "12 %"
const WORD_PATTERN = /[\p{L}\p{N}]{2}/u;
// The default global threshold loses text on colored backgrounds. Sauvola's needs dark text.
const SAUVOLA_THRESHOLDING = '2';

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const worker = await createWorker(['kor', 'eng'], OEM.LSTM_ONLY, {
    workerPath: '/tesseract/worker.min.js',
    corePath: '/tesseract',
    langPath: '/tesseract',
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_COLUMN,
    // Without it, Tesseract puts a space between Hangul syllables.
    preserve_interword_spaces: '1',
    // Screenshots state no resolution, and Tesseract logs each estimate as an error.
    user_defined_dpi: '300',
    thresholding_method: SAUVOLA_THRESHOLDING,
  });
  return worker;
}

function convertLine({ text, bbox }: Line): RecognizedLine {
  return {
    text: text.trim(),
    frame: {
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    },
  };
}

export async function recognizeText(image: Blob): Promise<RecognizedLine[]> {
  workerPromise ??= startWorker();
  const worker = await workerPromise;
  const lightImage = await invertDarkImage(image);
  const { data } = await worker.recognize(lightImage, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE)
    .map(convertLine)
    .filter(line => WORD_PATTERN.test(line.text));
}
