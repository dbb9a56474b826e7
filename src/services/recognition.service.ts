import { updateRecognition } from '../database/import.repository';
import { joinRecognizedLines } from '../domain/extraction/joinRecognizedLines';
import { createSerialQueue } from '../libs/createSerialQueue';
import type { PendingImport } from '../types/import.types';
import type { ServiceContext } from './context';

export type RecognitionService = ReturnType<typeof createRecognitionService>;

export function createRecognitionService({
  adapters,
  database,
  stores,
}: ServiceContext) {
  const runSerially = createSerialQueue();

  /** A failed write is tolerated: Confirm reads the store, and Save reports a database failure. */
  async function publishImport(updatedImport: PendingImport): Promise<void> {
    await Promise.allSettled([updateRecognition(database, updatedImport)]);
    stores.imports.setState(({ queue }) => ({
      queue: queue.map(queued =>
        queued.id === updatedImport.id ? updatedImport : queued,
      ),
    }));
  }

  async function recognizeImport(
    pendingImport: PendingImport,
    imagePath: string,
  ): Promise<void> {
    // A launch that finds 'running' knows that recognition may have crashed the app.
    await publishImport({ ...pendingImport, recognitionStatus: 'running' });
    try {
      const { lines, barcodes } = await adapters.imageRecognizer.recognizeImage(
        adapters.imageStorage.getImageUri(imagePath),
      );
      await publishImport({
        ...pendingImport,
        recognitionStatus: 'completed',
        sourceText: joinRecognizedLines(lines),
        barcodes,
      });
    } catch {
      await publishImport({ ...pendingImport, recognitionStatus: 'failed' });
    }
  }

  async function recognizeRemainingImports(): Promise<void> {
    const nextImport = stores.imports
      .getState()
      .queue.find(queued => queued.recognitionStatus === 'pending');
    if (nextImport?.imagePath) {
      await recognizeImport(nextImport, nextImport.imagePath);
      await recognizeRemainingImports();
    }
  }

  /** Recognizes the queued images one at a time, ahead of Confirm. Never rejects. */
  function recognizeQueue(): Promise<void> {
    return runSerially(recognizeRemainingImports);
  }

  async function retryRecognition(pendingImport: PendingImport): Promise<void> {
    await publishImport({ ...pendingImport, recognitionStatus: 'pending' });
    await recognizeQueue();
  }

  return { recognizeQueue, retryRecognition };
}
