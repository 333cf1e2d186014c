import type {PickedFile} from '@/services/documentPicker';
import type {FileSystem} from '@/services/fileSystem';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';
import {getFileName} from '@test/fakes/paths';

interface FileChooserOptions {
  accept?: string;
  multiple?: boolean;
}

/** Opens the browser's file chooser and copies the chosen files to the temporary directory. */
export async function chooseFiles(
  fileSystem: FakeFileSystem,
  options: FileChooserOptions,
): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true, ...options});
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const pickedFiles: PickedFile[] = [];
  for (const file of Array.from(input.files ?? [])) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const path = await fileSystem.writeTemporaryFile(file.name, bytes);
    pickedFiles.push({name: file.name, path});
  }
  return pickedFiles;
}

export function downloadFile(fileSystem: FileSystem, path: string): void {
  const link = document.createElement('a');
  link.href = fileSystem.getUri(path);
  link.download = getFileName(path);
  link.click();
}
