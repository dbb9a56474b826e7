import { ImportError } from './ImportError';
import { MAX_TEXT_LENGTH } from './limits';

export function validateImportText(text: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new ImportError('textTooLong');
  }
  if (text.trim() === '') {
    throw new ImportError('emptyText');
  }
}
