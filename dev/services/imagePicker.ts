import type {ImagePicker, ImagePickResult} from '@/services/imagePicker';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';

import {chooseFiles} from './fileTransfer';

export function createImagePicker(fileSystem: FakeFileSystem): ImagePicker {
  return {
    async pickImage(): Promise<ImagePickResult> {
      const [file] = await chooseFiles(fileSystem, {accept: 'image/*'});
      return file ? {status: 'picked', path: file.path} : {status: 'cancelled'};
    },
  };
}
