import type {FileSystem} from '@/services/fileSystem';

export const CSV_MIME_TYPE = 'text/csv';

/** Writes `text` to the temporary directory, and resolves to the file's path. */
export async function writeCsvFile(
  fileSystem: FileSystem,
  fileName: string,
  text: string,
): Promise<string> {
  const path = `${fileSystem.temporaryDirectory}/${fileName}`;
  // The operating system can clear the directory at any time.
  await fileSystem.createDirectory(fileSystem.temporaryDirectory);
  await fileSystem.writeText(path, text);
  return path;
}
