import type {ImagePicker, ImagePickResult} from '@/services/imagePicker';

import {EMPTY_JPEG_BYTES} from './emptyJpeg';
import type {FakeFileSystem} from './fakeFileSystem';

export interface FakeImagePicker extends ImagePicker {
  status: ImagePickResult['status'];
  imageBytes: Uint8Array;
}

export function createFakeImagePicker(
  fileSystem: FakeFileSystem,
): FakeImagePicker {
  const picker: FakeImagePicker = {
    status: 'picked',
    imageBytes: EMPTY_JPEG_BYTES,

    async pickImage(): Promise<ImagePickResult> {
      const {status, imageBytes} = picker;
      if (status !== 'picked') return {status};
      const path = await fileSystem.writeTemporaryFile(
        'picked.jpg',
        imageBytes,
      );
      return {status, path};
    },
  };
  return picker;
}
