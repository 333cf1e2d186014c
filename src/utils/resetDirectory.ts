import type {FileSystem} from '@/services/fileSystem';

/** Leaves an empty directory at `path`. */
export async function resetDirectory(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  await fileSystem.deletePath(path);
  await fileSystem.createDirectory(path);
}
