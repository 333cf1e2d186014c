import type {Database} from '@/database/database';
import {SCHEMA_VERSION} from '@/database/migrations';
import {getReceiptImagePath} from '@/features/receipts/data/receiptImages';
import type {FileSystem} from '@/services/fileSystem';
import type {Settings} from '@/store/settings';
import {toIsoDate} from '@/utils/dates';
import type {ProgressListener} from '@/utils/progress';

import {IMAGE_DIRECTORY_NAME, JSON_FILE_NAME} from '../domain/archiveLayout';
import {
  BACKUP_FORMAT,
  backupSettingsSchema,
  type BackupHeader,
} from '../domain/backup';
import {validateExportSize, type BackupSize} from '../domain/sizeLimits';
import {serializeBackup} from './serializeBackup';
import {findStoredImages} from './storedImages';
import {
  discardTemporaryPath,
  runInWorkingDirectory,
  type FileServices,
} from './temporaryFiles';

export type ExportStep = 'writeRecords' | 'copyImages' | 'createArchive';

interface ExportOptions {
  settings: Settings;
  now: Date;
  onProgress?: ProgressListener<ExportStep>;
}

/** Reads in one transaction, so the records agree with each other and with the image list. */
function readSnapshot(
  database: Database,
  fileSystem: FileSystem,
  {settings, now}: ExportOptions,
): Promise<{json: string; imageFileNames: string[]}> {
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    createdAt: now.toISOString(),
    settings: backupSettingsSchema.parse(settings),
  };
  return database.transaction().execute(async transaction => {
    const json = await serializeBackup(transaction, header);
    const storedImages = await findStoredImages(transaction, fileSystem);
    return {json, imageFileNames: [...new Set(storedImages.values())]};
  });
}

async function measureBackup(
  fileSystem: FileSystem,
  jsonPath: string,
  imageFileNames: string[],
): Promise<BackupSize> {
  const jsonByteCount = await fileSystem.getFileSize(jsonPath);
  let unpackedByteCount = jsonByteCount;
  for (const fileName of imageFileNames) {
    unpackedByteCount += await fileSystem.getFileSize(
      getReceiptImagePath(fileSystem, fileName),
    );
  }
  return {jsonByteCount, unpackedByteCount};
}

async function writeBackupFiles(
  database: Database,
  fileSystem: FileSystem,
  outputDirectory: string,
  options: ExportOptions,
): Promise<void> {
  const jsonPath = `${outputDirectory}/${JSON_FILE_NAME}`;
  const imageDirectory = `${outputDirectory}/${IMAGE_DIRECTORY_NAME}`;
  await fileSystem.createDirectory(imageDirectory);

  const {json, imageFileNames} = await readSnapshot(
    database,
    fileSystem,
    options,
  );
  await fileSystem.writeText(jsonPath, json);
  validateExportSize(
    await measureBackup(fileSystem, jsonPath, imageFileNames),
    await fileSystem.getFreeByteCount(),
  );

  for (const [index, fileName] of imageFileNames.entries()) {
    await options.onProgress?.('copyImages', index / imageFileNames.length);
    await fileSystem.copyFile(
      getReceiptImagePath(fileSystem, fileName),
      `${imageDirectory}/${fileName}`,
    );
  }
}

/** Writes every record, setting and image to a temporary ZIP file, and resolves to its path. */
export function exportBackup(
  database: Database,
  {archiver, fileSystem}: FileServices,
  options: ExportOptions,
): Promise<string> {
  return runInWorkingDirectory(fileSystem, async workingDirectory => {
    const contentDirectory = `${workingDirectory}/content`;
    const archivePath = `${workingDirectory}/${BACKUP_FORMAT}-${toIsoDate(options.now)}.zip`;
    await writeBackupFiles(database, fileSystem, contentDirectory, options);

    await options.onProgress?.('createArchive', 0);
    await archiver.createArchive(contentDirectory, archivePath);
    await options.onProgress?.('createArchive', 1);
    await discardTemporaryPath(fileSystem, contentDirectory);
    return archivePath;
  });
}
