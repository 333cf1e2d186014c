import {File} from 'expo-file-system';
import RNFS from 'react-native-fs';

import type {FileSystem} from '../fileSystem';
import {getBaseName, toFileUri} from './paths';

/** Holds the database and `dataDirectory`. Relative to the documents directory. */
export const STORAGE_LOCATION = 'okatte';
export const STORAGE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/${STORAGE_LOCATION}`;

/** Contents go through expo-file-system, because react-native-fs transcodes them in JavaScript. */
export const fileSystem: FileSystem = {
  dataDirectory: `${STORAGE_DIRECTORY}/files`,
  // react-native-share can share only from the cache directory on Android.
  temporaryDirectory: `${RNFS.CachesDirectoryPath}/okatte`,

  async createDirectory(path: string): Promise<void> {
    await RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true});
  },

  async listDirectory(path: string): Promise<string[]> {
    return (await RNFS.exists(path)) ? RNFS.readdir(path) : [];
  },

  async deletePath(path: string): Promise<void> {
    if (await RNFS.exists(path)) await RNFS.unlink(path);
  },

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await RNFS.copyFile(sourcePath, targetPath);
  },

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await RNFS.moveFile(sourcePath, targetPath);
  },

  async getFileSize(path: string): Promise<number> {
    const {size} = await RNFS.stat(path);
    return size;
  },

  async getFreeByteCount(): Promise<number> {
    const {freeSpace} = await RNFS.getFSInfo();
    return freeSpace;
  },

  async readBytes(path: string): Promise<Uint8Array> {
    return new File(toFileUri(path)).bytes();
  },

  async readText(path: string): Promise<string> {
    return new File(toFileUri(path)).text();
  },

  async writeText(path: string, text: string): Promise<void> {
    // Passed as bytes, so that no native string conversion can drop a leading byte order mark.
    new File(toFileUri(path)).write(new TextEncoder().encode(text));
  },

  getUri: toFileUri,
};

/** Moves a file or directory that a library created, and deletes it when the move fails. */
export async function moveOrDelete(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  try {
    await fileSystem.moveFile(sourcePath, targetPath);
  } catch (error) {
    await fileSystem.deletePath(sourcePath);
    throw error;
  }
}

/** Resolves to the new path. The base name of `sourcePath` is kept, so it must be unique. */
export async function moveToTemporaryDirectory(
  sourcePath: string,
): Promise<string> {
  // The operating system may clear the cache at any time.
  await fileSystem.createDirectory(fileSystem.temporaryDirectory);
  const targetPath = `${fileSystem.temporaryDirectory}/${getBaseName(sourcePath)}`;
  await moveOrDelete(sourcePath, targetPath);
  return targetPath;
}
