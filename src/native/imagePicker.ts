import { launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from '../types/adapters.types';
import { createIncomingFile } from './incomingFile';

export const imagePicker: ImagePicker = {
  async pickImages(selectionLimit) {
    const {
      assets = [],
      didCancel,
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode "${errorCode}"`,
        { cause: errorMessage },
      );
    }
    const files = assets.flatMap(({ uri, type }) =>
      uri ? [createIncomingFile(uri, type)] : [],
    );
    return { status: 'picked', files };
  },
};
