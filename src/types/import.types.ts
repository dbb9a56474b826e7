import type { CalendarDate } from './benefit.types';
import type { DecodedBarcode } from './recognition.types';

export interface IncomingFile {
  kind: 'file';
  uri: string;
  /** null when the sender does not name a type. */
  mimeType: string | null;
}

export type IncomingItem = IncomingFile | { kind: 'text'; text: string };

type RecognitionStatus = 'pending' | 'running' | 'completed' | 'failed';

export interface PendingImport {
  id: string;
  /** null for a share received while signed out. */
  userId: string | null;
  /** One-based; restarts when the queue is empty. Confirm shows it as "3 of 12". */
  position: number;
  /** The reference date for "04/05" or "today only", however late the import is confirmed. */
  receivedOn: CalendarDate;
  imagePath: string | null;
  imageAspectRatio: number | null;
  /** The pasted or shared text, or the text recognized in the image. */
  sourceText: string | null;
  barcodes: DecodedBarcode[];
  recognitionStatus: RecognitionStatus;
}
