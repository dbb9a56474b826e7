import type { ShareReceiver } from '../../src/types/adapters.types';
import type { IncomingItem } from '../../src/types/import.types';
import { createBufferedEmitter } from '../../test/fakes/createBufferedEmitter';
import { runInBackground } from './lifecycle';

const shares = createBufferedEmitter<IncomingItem[]>();

export const shareReceiver: ShareReceiver = {
  subscribeToShares: shares.subscribe,
};

export function shareItems(items: IncomingItem[]): void {
  runInBackground(() => shares.emit(items));
}
