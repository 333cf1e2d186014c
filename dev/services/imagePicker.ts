import type {ImagePicker, ImagePickResult} from '@/services/imagePicker';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';

import {chooseFiles} from './fileTransfer';
import {loadTextReader} from './textReader';

export function createImagePicker(fileSystem: FakeFileSystem): ImagePicker {
  return {
    async pickImage(): Promise<ImagePickResult> {
      void loadTextReader();
      const [file] = await chooseFiles(fileSystem, {accept: 'image/*'});
      return file ? {status: 'picked', path: file.path} : {status: 'cancelled'};
    },
  };
}
