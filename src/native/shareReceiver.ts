import { Platform } from 'react-native';
import ShareMenu, {
  type AndroidShare,
  type IosShare,
  type ShareEntry,
} from 'react-native-share-menu';

import type { ShareReceiver } from '../types/adapters.types';
import type { IncomingItem } from '../types/import.types';
import { createIncomingFile } from './incomingFile';
import { lifecycle } from './lifecycle';

function convertEntry({ data, mimeType }: ShareEntry): IncomingItem {
  return mimeType === 'text/plain'
    ? { kind: 'text', text: data }
    : createIncomingFile(data, mimeType);
}

/** An intent has one type, which is a wildcard when it mixes images with other files. */
function getFileMimeType(
  { mimeType, fileMimeTypes }: AndroidShare,
  fileIndex: number,
): string | null {
  if (mimeType !== '*/*') {
    return mimeType;
  }
  const fileMimeType = fileMimeTypes?.[fileIndex] ?? null;
  // FileProvider reports this type for any file without an extension, including an image.
  return fileMimeType === 'application/octet-stream' ? null : fileMimeType;
}

function convertAndroidShare(share: AndroidShare): IncomingItem[] {
  const { data, mimeType } = share;
  if (typeof data === 'string' && mimeType === 'text/plain') {
    return [{ kind: 'text', text: data }];
  }
  return [data ?? []]
    .flat()
    .map((uri, index) =>
      createIncomingFile(uri, getFileMimeType(share, index)),
    );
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
    // Android reports nothing until the activity resumes, and a live process can mount before that.
    const unsubscribeFromForeground = lifecycle.subscribeToForeground(
      isForeground => {
        if (isForeground && Platform.OS === 'android') {
          consumeShare();
        }
      },
    );
    consumeShare();
    return () => {
      subscription.remove();
      unsubscribeFromForeground();
    };
  },
};
