import {listContents, unzip, zip} from 'react-native-zip-archive';

import type {ArchiveEntry, Archiver} from '../archiver';

export const archiver: Archiver = {
  async createArchive(
    sourceDirectory: string,
    archivePath: string,
  ): Promise<void> {
    await zip(sourceDirectory, archivePath);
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
