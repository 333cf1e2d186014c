import type {ArchiveEntry} from '@/services/archiver';
import type {PickedFile} from '@/services/documentPicker';
import type {ProgressListener} from '@/utils/progress';

import {normalizeSeparators, parseArchiveLayout} from '../domain/archiveLayout';
import {listImageFileNames, type Backup} from '../domain/backup';
import {BackupError} from '../domain/backupError';
import {validateRestoreSize} from '../domain/sizeLimits';
import {readBackupJson} from './readBackupJson';
import {
  discardTemporaryPath,
  runInWorkingDirectory,
  type FileServices,
} from './temporaryFiles';

type OpenStep = 'extractArchive' | 'validateRecords';

interface BackupFiles {
  jsonPath: string;
  imagePathsByFileName: Map<string, string>;
}

export interface OpenedBackup {
  /** The name that the user saw in the picker. */
  fileName: string;
  backup: Backup;
  imagePathsByFileName: Map<string, string>;
  /** The images that receipts reference and the file does not contain. */
  missingImageCount: number;
  /** The temporary directory that contains the extracted files. */
  workingDirectory: string;
}

async function extractBackupFiles(
  {archiver, fileSystem}: FileServices,
  archivePath: string,
  entries: ArchiveEntry[],
  outputDirectory: string,
): Promise<BackupFiles> {
  const {jsonPath, images, size} = parseArchiveLayout(entries);
  validateRestoreSize(size, await fileSystem.getFreeByteCount());
  await archiver.extractArchive(archivePath, outputDirectory).catch(() => {
    throw new BackupError('damaged');
  });

  // A stored backslash becomes a directory on Android and stays in the file name on iOS.
  const rootNames = new Set(await fileSystem.listDirectory(outputDirectory));
  const resolvePath = (path: string): string =>
    `${outputDirectory}/${rootNames.has(path) ? path : normalizeSeparators(path)}`;

  return {
    jsonPath: resolvePath(jsonPath),
    imagePathsByFileName: new Map(
      images.map(({fileName, path}) => [fileName, resolvePath(path)]),
    ),
  };
}

async function locateBackupFiles(
  services: FileServices,
  file: PickedFile,
  outputDirectory: string,
): Promise<BackupFiles> {
  const {archiver, fileSystem} = services;
  const entries = await archiver.listEntries(file.path).catch(() => null);
  if (entries)
    return extractBackupFiles(services, file.path, entries, outputDirectory);
  if (file.name.toLowerCase().endsWith('.zip'))
    throw new BackupError('damaged');

  const byteCount = await fileSystem.getFileSize(file.path);
  validateRestoreSize(
    {jsonByteCount: byteCount, unpackedByteCount: byteCount},
    await fileSystem.getFreeByteCount(),
  );
  return {jsonPath: file.path, imagePathsByFileName: new Map()};
}

/** Reads and validates a picked ZIP or JSON file, and discards the picked copy. No record changes. */
export function openBackup(
  services: FileServices,
  file: PickedFile,
  onProgress?: ProgressListener<OpenStep>,
): Promise<OpenedBackup> {
  const {fileSystem} = services;
  return runInWorkingDirectory(fileSystem, async workingDirectory => {
    const {jsonPath, imagePathsByFileName} = await locateBackupFiles(
      services,
      file,
      workingDirectory,
    );

    await onProgress?.('validateRecords', 0);
    const backup = await readBackupJson(fileSystem, jsonPath);
    const missingImageCount = listImageFileNames(backup.receipts).filter(
      fileName => !imagePathsByFileName.has(fileName),
    ).length;
    return {
      fileName: file.name,
      backup,
      imagePathsByFileName,
      missingImageCount,
      workingDirectory,
    };
  }).finally(() => discardTemporaryPath(fileSystem, file.path));
}
