import type {Database} from '@/database/database';
import {createId} from '@/database/values';
import type {FileSystem} from '@/services/fileSystem';
import type {Services} from '@/services/services';

import {deleteUnreferencedReceipts} from './receiptRepository';

export function getReceiptImageDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/receipts`;
}

export function getReceiptImagePath(
  fileSystem: FileSystem,
  fileName: string,
): string {
  return `${getReceiptImageDirectory(fileSystem)}/${fileName}`;
}

export function getReceiptImageUri(
  fileSystem: FileSystem,
  fileName: string,
): string {
  return fileSystem.getUri(getReceiptImagePath(fileSystem, fileName));
}

export function createReceiptImageFileName(): string {
  return `${createId()}.jpg`;
}

/**
 * Stores a normalized copy and resolves to its file name. The source is deleted even on failure,
 * because its EXIF data can hold a location.
 */
export async function storeReceiptImage(
  {fileSystem, imageProcessor}: Pick<Services, 'fileSystem' | 'imageProcessor'>,
  temporaryPath: string,
): Promise<string> {
  const fileName = createReceiptImageFileName();
  try {
    await fileSystem.createDirectory(getReceiptImageDirectory(fileSystem));
    await imageProcessor.normalizeImage(
      temporaryPath,
      getReceiptImagePath(fileSystem, fileName),
    );
    return fileName;
  } finally {
    await fileSystem.deletePath(temporaryPath);
  }
}

function listImageFileNames(fileSystem: FileSystem): Promise<string[]> {
  return fileSystem.listDirectory(getReceiptImageDirectory(fileSystem));
}

async function deleteImagesUnlessReferenced(
  database: Database,
  fileSystem: FileSystem,
  fileNames: string[],
): Promise<void> {
  const receipts = await database
    .selectFrom('receipts')
    .select('imageFileName')
    .execute();
  const referencedFileNames = new Set(
    receipts.map(receipt => receipt.imageFileName),
  );
  for (const fileName of fileNames) {
    if (referencedFileNames.has(fileName)) continue;
    await fileSystem.deletePath(getReceiptImagePath(fileSystem, fileName));
  }
}

/** Deletes every image that no receipt row refers to, including that of an open review. */
export async function deleteUnreferencedImages(
  database: Database,
  fileSystem: FileSystem,
): Promise<void> {
  const fileNames = await listImageFileNames(fileSystem);
  await deleteImagesUnlessReferenced(database, fileSystem, fileNames);
}

/**
 * Deletes the receipts without an entry, and the images without a receipt. The directory listing
 * and the row deletion both start immediately, so a photo taken during the cleanup is in neither.
 */
export async function cleanUpReceipts(
  database: Database,
  fileSystem: FileSystem,
): Promise<void> {
  const [fileNames] = await Promise.all([
    listImageFileNames(fileSystem),
    deleteUnreferencedReceipts(database),
  ]);
  await deleteImagesUnlessReferenced(database, fileSystem, fileNames);
}
