import {BEST_SPEED, listContents, unzip, zip} from 'react-native-zip-archive';

import type {ArchiveEntry, Archiver} from '../archiver';

export const archiver: Archiver = {
  async createArchive(
    sourceDirectory: string,
    archivePath: string,
  ): Promise<void> {
    // Photos do not compress, and the JSON grows by a tenth for less than half the time.
    await zip(sourceDirectory, archivePath, BEST_SPEED);
  },

  async listEntries(archivePath: string): Promise<ArchiveEntry[]> {
    const entries = await listContents(archivePath);
    return entries.map(({path, size, isDirectory}) => ({
      path,
      uncompressedSize: size,
      isDirectory,
    }));
  },

  async extractArchive(
    archivePath: string,
    outputDirectory: string,
  ): Promise<void> {
    await unzip(archivePath, outputDirectory);
  },
};
