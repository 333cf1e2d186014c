export interface ArchiveEntry {
  /** Relative to the archive root, as stored. */
  path: string;
  uncompressedSize: number;
  isDirectory: boolean;
}

/** Reads and writes ZIP files. */
export interface Archiver {
  /** Puts the contents of `sourceDirectory` at the archive root. `archivePath` must not exist. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Rejects when `archivePath` is not a readable ZIP file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
}
