import type { IncomingItem } from '../../src/types/import.types';
import { createBufferedEmitter } from './createBufferedEmitter';

export function createFakeShareReceiver() {
  const shares = createBufferedEmitter<IncomingItem[]>();
  return { subscribeToShares: shares.subscribe, shareItems: shares.emit };
}
