import {unzipSync, zipSync, type UnzipFileInfo, type Zippable} from 'fflate';

import type {ArchiveEntry, Archiver} from '@/services/archiver';

import type {FakeFileSystem} from './fakeFileSystem';
import {getParentPath} from './paths';

/** Reads and writes real ZIP files in `fileSystem`. */
export function createFakeArchiver(fileSystem: FakeFileSystem): Archiver {
  async function readDirectoryTree(directory: string): Promise<Zippable> {
    const tree: Zippable = {};
    for (const name of await fileSystem.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      tree[name] = fileSystem.hasFile(path)
        ? await fileSystem.readBytes(path)
        : await readDirectoryTree(path);
    }
    return tree;
  }

  return {
    async createArchive(
      sourceDirectory: string,
      archivePath: string,
    ): Promise<void> {
      if (fileSystem.hasFile(archivePath)) {
        throw new Error(`archivePath must not exist, received ${archivePath}`);
      }
      const tree = await readDirectoryTree(sourceDirectory);
      await fileSystem.writeBytes(archivePath, zipSync(tree));
    },

    async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(archivePath), {
        // Returning false reads the entry's header without decompressing its data.
        filter({name, originalSize}: UnzipFileInfo): boolean {
          entries.push({
            path: name,
            uncompressedSize: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(
      archivePath: string,
      outputDirectory: string,
    ): Promise<void> {
      const contents = unzipSync(await fileSystem.readBytes(archivePath));
      for (const [entryPath, bytes] of Object.entries(contents)) {
        const path = `${outputDirectory}/${entryPath}`;
        await fileSystem.createDirectory(getParentPath(path));
        if (!path.endsWith('/')) await fileSystem.writeBytes(path, bytes);
      }
    },
  };
}
