import type { ImagePicker } from '../../src/types/adapters.types';
import { deviceStore } from '../phone/deviceStore';
import { chooseFiles, createIncomingFile } from './browserFiles';

export const imagePicker: ImagePicker = {
  async pickImages(selectionLimit) {
    if (!deviceStore.getState().isPhotoAccessAllowed) {
      return { status: 'denied' };
    }
    const chosenFiles = await chooseFiles({
      accept: 'image/*',
      multiple: selectionLimit > 1,
    });
    const files = chosenFiles.slice(0, selectionLimit).map(createIncomingFile);
    return files.length > 0
      ? { status: 'picked', files }
      : { status: 'cancelled' };
  },
};
