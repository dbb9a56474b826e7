import type {
  ImagePicker,
  ImagePickerResult,
} from '../../src/types/adapters.types';

interface FakeImagePicker extends ImagePicker {
  /** Each result answers one call. Without one, the user cancels. */
  queueResult(result: ImagePickerResult): void;
}

export function createFakeImagePicker(): FakeImagePicker {
  const results: ImagePickerResult[] = [];

  return {
    queueResult: result => results.push(result),
    async pickImages(selectionLimit) {
      const result = results.shift() ?? { status: 'cancelled' };
      return result.status === 'picked'
        ? { ...result, files: result.files.slice(0, selectionLimit) }
        : result;
    },
  };
}
