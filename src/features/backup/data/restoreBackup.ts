import type {Database} from '@/database/database';
import {
  createReceiptImageFileName,
  deleteUnreferencedImages,
  getReceiptImageDirectory,
  getReceiptImagePath,
} from '@/features/receipts/data/receiptImages';
import type {FileSystem} from '@/services/fileSystem';
import type {ProgressListener} from '@/utils/progress';

import {listImageFileNames, type BackupRecord} from '../domain/backup';
import {replaceAllRecords} from './backupRepository';
import type {OpenedBackup} from './openBackup';
import {findStoredImages} from './storedImages';

type RestoreStep = 'restoreImages' | 'restoreRecords' | 'deleteOldFiles';

/** Moves the extracted images in under unused names. Returns the new name by the backup's name. */
async function importImages(
  fileSystem: FileSystem,
  {backup, imagePathsByFileName}: OpenedBackup,
  onProgress?: ProgressListener<RestoreStep>,
): Promise<Map<string, string>> {
  await fileSystem.createDirectory(getReceiptImageDirectory(fileSystem));
  const fileNames = listImageFileNames(backup.receipts);
  const newFileNames = new Map<string, string>();
  for (const [index, fileName] of fileNames.entries()) {
    const sourcePath = imagePathsByFileName.get(fileName);
    if (sourcePath === undefined) continue;
    await onProgress?.('restoreImages', index / fileNames.length);
    const newFileName = createReceiptImageFileName();
    await fileSystem.moveFile(
      sourcePath,
      getReceiptImagePath(fileSystem, newFileName),
    );
    newFileNames.set(fileName, newFileName);
  }
  return newFileNames;
}

/** A receipt whose image is not in the backup keeps the image that it has on this phone. */
function resolveImageFileName(
  {id, imageFileName}: BackupRecord<'receipts'>,
  importedImages: Map<string, string>,
  storedImages: Map<string, string>,
): string | null {
  if (imageFileName === null) return null;
  return importedImages.get(imageFileName) ?? storedImages.get(id) ?? null;
}

/**
 * Replaces every record and image. The one commit switches from the old image files to the new
 * ones, so after a failure or a crash the data is wholly old or wholly new. It consumes the
 * extracted images: open the file again before a retry.
 */
export async function restoreBackup(
  database: Database,
  fileSystem: FileSystem,
  openedBackup: OpenedBackup,
  onProgress?: ProgressListener<RestoreStep>,
): Promise<void> {
  const {backup} = openedBackup;
  try {
    const storedImages = await findStoredImages(database, fileSystem);
    const importedImages = await importImages(
      fileSystem,
      openedBackup,
      onProgress,
    );
    const receipts = backup.receipts.map(receipt => ({
      ...receipt,
      imageFileName: resolveImageFileName(
        receipt,
        importedImages,
        storedImages,
      ),
    }));
    await database
      .transaction()
      .execute(transaction =>
        replaceAllRecords(transaction, {...backup, receipts}, ratio =>
          onProgress?.('restoreRecords', ratio),
        ),
      );
    await onProgress?.('deleteOldFiles', 0);
  } finally {
    // A failure here does not change the outcome, and the next cold start repeats the deletion.
    await deleteUnreferencedImages(database, fileSystem).catch(() => undefined);
  }
}
