import type {FileSystem} from '@/services/fileSystem';

import {getFileName} from './paths';

/** A file outside the app's directories: one that the user picks, saves or shares. */
export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export async function readNamedFile(
  fileSystem: FileSystem,
  path: string,
): Promise<NamedFile> {
  return {name: getFileName(path), bytes: await fileSystem.readBytes(path)};
}
