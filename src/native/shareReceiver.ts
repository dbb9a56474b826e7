import ShareMenu, {
  type AndroidShare,
  type IosShare,
  type ShareEntry,
} from 'react-native-share-menu';

import type { ShareReceiver } from '../types/adapters.types';
import type { IncomingItem } from '../types/import.types';
import { createIncomingFile } from './incomingFile';

function convertEntry({ data, mimeType }: ShareEntry): IncomingItem {
  return mimeType === 'text/plain'
    ? { kind: 'text', text: data }
    : createIncomingFile(data, mimeType);
}

function convertAndroidShare({ data, mimeType }: AndroidShare): IncomingItem[] {
  if (Array.isArray(data)) {
    return data.map(uri => createIncomingFile(uri, mimeType));
  }
  return data === null ? [] : [convertEntry({ data, mimeType })];
}

function convertShare(share: AndroidShare | IosShare): IncomingItem[] {
  return 'mimeType' in share
    ? convertAndroidShare(share)
    : (share.data ?? []).map(convertEntry);
}

export const shareReceiver: ShareReceiver = {
  subscribeToShares(listener) {
    function consumeShare(): void {
      ShareMenu.getInitialShare(share => {
        const items = share ? convertShare(share) : [];
        if (items.length > 0) {
          listener(items);
        }
      });
    }

    // The event's payload is ignored: the library also keeps it for getInitialShare, and only that
    // call clears it, so reading both would report the share twice.
    const subscription = ShareMenu.addNewShareListener(consumeShare);
    consumeShare();
    return () => subscription.remove();
  },
};
