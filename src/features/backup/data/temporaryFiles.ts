import {createId} from '@/database/values';
import type {FileSystem} from '@/services/fileSystem';
import type {Services} from '@/services/services';

export type FileServices = Pick<Services, 'archiver' | 'fileSystem'>;

/** Never rejects, because the next cold start deletes whatever remains. */
export function discardTemporaryPath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  return fileSystem.deletePath(path).catch(() => undefined);
}

/** Calls `writeFiles` with a new temporary directory, and discards the directory if it fails. */
export async function runInWorkingDirectory<Result>(
  fileSystem: FileSystem,
  writeFiles: (workingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const workingDirectory = `${fileSystem.temporaryDirectory}/backup-${createId()}`;
  try {
    await fileSystem.createDirectory(workingDirectory);
    return await writeFiles(workingDirectory);
  } catch (error) {
    await discardTemporaryPath(fileSystem, workingDirectory);
    throw error;
  }
}
