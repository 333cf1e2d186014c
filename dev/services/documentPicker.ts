import type {DocumentPicker, PickedFile} from '@/services/documentPicker';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';

import {chooseFiles, downloadFile} from './fileTransfer';

export function createDocumentPicker(
  fileSystem: FakeFileSystem,
): DocumentPicker {
  return {
    pickFiles(options: {allowMultiple: boolean}): Promise<PickedFile[]> {
      return chooseFiles(fileSystem, {multiple: options.allowMultiple});
    },

    async saveFile(path: string): Promise<'saved'> {
      downloadFile(fileSystem, path);
      return 'saved';
    },
  };
}
