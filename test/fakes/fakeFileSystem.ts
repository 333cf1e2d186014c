import {strFromU8, strToU8} from 'fflate';

import type {FileSystem} from '@/services/fileSystem';

import {getFileName, getParentPath} from './paths';

const DATA_DIRECTORY = '/data';
const TEMPORARY_DIRECTORY = '/temporary';
const DEFAULT_FREE_BYTE_COUNT = 8_000_000_000;

export type FileSystemEntry = Uint8Array | 'directory';

export interface FakeFileSystem extends FileSystem {
  freeByteCount: number;
  hasFile(path: string): boolean;
  /** Replaces an existing file. The directory of `path` must exist. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes to an unused path in the temporary directory and resolves to that path. */
  writeTemporaryFile(name: string, bytes: Uint8Array): Promise<string>;
}

interface FakeFileSystemOptions {
  /** The contents by path, updated in place. */
  entries?: Map<string, FileSystemEntry>;
  /** Awaited after the entry at `path` is written or deleted. */
  onChange?(path: string): Promise<void>;
}

/** An in-memory file system that rejects a call which breaks a precondition. */
export function createFakeFileSystem({
  entries = new Map(),
  onChange,
}: FakeFileSystemOptions = {}): FakeFileSystem {
  let temporaryFileCount = 0;
  entries.set(DATA_DIRECTORY, 'directory');
  entries.set(TEMPORARY_DIRECTORY, 'directory');

  function getFileBytes(path: string): Uint8Array {
    const entry = entries.get(path);
    if (entry === undefined || entry === 'directory') {
      throw new Error(`path must be an existing file, received ${path}`);
    }
    return entry;
  }

  const fileSystem: FakeFileSystem = {
    dataDirectory: DATA_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,
    freeByteCount: DEFAULT_FREE_BYTE_COUNT,

    hasFile(path: string): boolean {
      return entries.has(path) && entries.get(path) !== 'directory';
    },

    async createDirectory(path: string): Promise<void> {
      assertAppPath(path);
      if (entries.get(path) === 'directory') return;
      if (entries.has(path)) {
        throw new Error(`path must not be a file, received ${path}`);
      }
      const parentPath = getParentPath(path);
      if (parentPath !== '') await fileSystem.createDirectory(parentPath);
      entries.set(path, 'directory');
      await onChange?.(path);
    },

    async listDirectory(path: string): Promise<string[]> {
      assertAppPath(path);
      return [...entries.keys()]
        .filter(entryPath => getParentPath(entryPath) === path)
        .map(getFileName);
    },

    async deletePath(path: string): Promise<void> {
      assertAppPath(path);
      for (const entryPath of entries.keys()) {
        if (!isWithinDirectory(entryPath, path)) continue;
        entries.delete(entryPath);
        await onChange?.(entryPath);
      }
    },

    async copyFile(sourcePath: string, targetPath: string): Promise<void> {
      if (entries.has(targetPath)) {
        throw new Error(`targetPath must not exist, received ${targetPath}`);
      }
      await fileSystem.writeBytes(targetPath, getFileBytes(sourcePath));
    },

    async moveFile(sourcePath: string, targetPath: string): Promise<void> {
      await fileSystem.copyFile(sourcePath, targetPath);
      await fileSystem.deletePath(sourcePath);
    },

    async getFileSize(path: string): Promise<number> {
      return getFileBytes(path).length;
    },

    async getFreeByteCount(): Promise<number> {
      return fileSystem.freeByteCount;
    },

    async readBytes(path: string): Promise<Uint8Array> {
      return getFileBytes(path).slice();
    },

    async readText(path: string): Promise<string> {
      return strFromU8(getFileBytes(path));
    },

    async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
      assertAppPath(path);
      if (entries.get(getParentPath(path)) !== 'directory') {
        throw new Error(`The directory of path must exist, received ${path}`);
      }
      if (entries.get(path) === 'directory') {
        throw new Error(`path must not be a directory, received ${path}`);
      }
      entries.set(path, new Uint8Array(bytes));
      await onChange?.(path);
    },

    async writeText(path: string, text: string): Promise<void> {
      await fileSystem.writeBytes(path, strToU8(text));
    },

    async writeTemporaryFile(name: string, bytes: Uint8Array): Promise<string> {
      temporaryFileCount += 1;
      const path = `${TEMPORARY_DIRECTORY}/${temporaryFileCount}-${name}`;
      await fileSystem.writeBytes(path, bytes);
      return path;
    },

    getUri(path: string): string {
      return `file://${path}`;
    },
  };
  return fileSystem;
}

function isWithinDirectory(path: string, directory: string): boolean {
  return path === directory || path.startsWith(`${directory}/`);
}

function assertAppPath(path: string): void {
  const isInAppDirectory =
    isWithinDirectory(path, DATA_DIRECTORY) ||
    isWithinDirectory(path, TEMPORARY_DIRECTORY);
  if (!isInAppDirectory || path.split('/').includes('..')) {
    throw new Error(
      `path must be in ${DATA_DIRECTORY} or ${TEMPORARY_DIRECTORY}, received ${path}`,
    );
  }
}
