import {
  appendImports,
  deleteImports,
  type NewImport,
  readImportQueue,
} from '../database/import.repository';
import { toCalendarDate } from '../domain/dates';
import {
  getImportErrorCode,
  type ImportErrorCode,
} from '../domain/imports/ImportError';
import { MAX_BATCH_SIZE } from '../domain/imports/limits';
import { validateImportText } from '../domain/imports/validateImportText';
import type { IncomingItem, PendingImport } from '../types/import.types';
import type { ServiceContext } from './context';
import type { ImageService } from './image.service';
import type { RecognitionService } from './recognition.service';

export type ImportService = ReturnType<typeof createImportService>;

export function createImportService(
  { adapters, database, i18n, stores, showSnackbar }: ServiceContext,
  {
    images,
    recognition,
  }: { images: ImageService; recognition: RecognitionService },
) {
  async function prepareImport(item: IncomingItem): Promise<NewImport> {
    const id = adapters.random.generateUuid();
    const receivedOn = toCalendarDate(adapters.clock.getNow());
    if (item.kind === 'file') {
      const image = await images.storeIncomingImage(item);
      return {
        id,
        receivedOn,
        ...image,
        sourceText: null,
        barcodes: [],
        recognitionStatus: 'pending',
      };
    }
    validateImportText(item.text);
    return {
      id,
      receivedOn,
      imagePath: null,
      imageAspectRatio: null,
      sourceText: item.text,
      barcodes: [],
      recognitionStatus: 'completed',
    };
  }

  async function enqueueImports(
    newImports: NewImport[],
    userId?: string,
  ): Promise<void> {
    const queue = await database.runTransaction(async transaction => {
      await appendImports(transaction, newImports, userId);
      return readImportQueue(transaction);
    });
    stores.imports.setState({ queue });
    recognition.recognizeQueue();
  }

  function reportRejections(errorCodes: ImportErrorCode[]): void {
    const lines = [...new Set(errorCodes)].map(code =>
      i18n.t(`importError.${code}`, {
        count: errorCodes.filter(other => other === code).length,
      }),
    );
    if (lines.length > 0) {
      showSnackbar({ text: lines.join('\n') });
    }
  }

  /** Queues the acceptable items and tells the user why the others were rejected. Never rejects. */
  async function importItems(items: IncomingItem[]): Promise<void> {
    // Read before the copies, during which the user can sign out.
    const userId = stores.session.getState().account?.userId;
    const newImports: NewImport[] = [];
    const errorCodes = items
      .slice(MAX_BATCH_SIZE)
      .map((): ImportErrorCode => 'batchTooLarge');
    for (const item of items.slice(0, MAX_BATCH_SIZE)) {
      try {
        newImports.push(await prepareImport(item));
      } catch (error) {
        errorCodes.push(getImportErrorCode(error, 'unreadableImage'));
      }
    }
    try {
      await enqueueImports(newImports, userId);
    } catch (error) {
      errorCodes.push(getImportErrorCode(error, 'writeFailed'));
      await images.releaseImages(newImports);
    }
    reportRejections(errorCodes);
    await Promise.allSettled(
      items
        .filter(item => item.kind === 'file')
        .map(file => adapters.imageStorage.releaseSource(file.uri)),
    );
  }

  async function importText(text: string): Promise<void> {
    await enqueueImports([await prepareImport({ kind: 'text', text })]);
  }

  /** Updates the store only; the caller deletes the rows. */
  function dequeueImports(importIds: string[]): void {
    stores.imports.setState(({ queue }) => ({
      queue: queue.filter(queued => !importIds.includes(queued.id)),
    }));
  }

  async function discardImports(
    pendingImports: PendingImport[],
  ): Promise<void> {
    const importIds = pendingImports.map(({ id }) => id);
    try {
      await deleteImports(database, importIds);
    } finally {
      // Confirm closes even when the disk is full, or it would block the saved benefits.
      dequeueImports(importIds);
    }
    await images.releaseImages(pendingImports);
  }

  return { importItems, importText, dequeueImports, discardImports };
}
