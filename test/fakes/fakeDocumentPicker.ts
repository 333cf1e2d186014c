import type {DocumentPicker, PickedFile} from '@/services/documentPicker';

import type {FakeFileSystem} from './fakeFileSystem';
import {readNamedFile, type NamedFile} from './namedFile';

type SaveResult = 'saved' | 'cancelled';

export interface FakeDocumentPicker extends DocumentPicker {
  saveResult: SaveResult;
  savedFiles: NamedFile[];
  /** Sets the result of the next `pickFiles` call, which is otherwise cancelled. */
  selectFiles(files: NamedFile[]): void;
}

export function createFakeDocumentPicker(
  fileSystem: FakeFileSystem,
): FakeDocumentPicker {
  let selectedFiles: NamedFile[] = [];

  async function copyPickedFile({name, bytes}: NamedFile): Promise<PickedFile> {
    return {name, path: await fileSystem.writeTemporaryFile(name, bytes)};
  }

  const picker: FakeDocumentPicker = {
    saveResult: 'saved',
    savedFiles: [],

    selectFiles(files: NamedFile[]): void {
      selectedFiles = files;
    },

    async pickFiles(options: {allowMultiple: boolean}): Promise<PickedFile[]> {
      const files = selectedFiles;
      selectedFiles = [];
      if (!options.allowMultiple && files.length > 1) {
        throw new Error(
          `allowMultiple is false, but ${files.length} files are selected`,
        );
      }
      return Promise.all(files.map(copyPickedFile));
    },

    async saveFile(path: string): Promise<SaveResult> {
      const file = await readNamedFile(fileSystem, path);
      if (picker.saveResult === 'saved') picker.savedFiles.push(file);
      return picker.saveResult;
    },
  };
  return picker;
}
