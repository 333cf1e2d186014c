import type {Database} from '@/database/database';
import {getReceiptImageDirectory} from '@/features/receipts/data/receiptImages';
import type {FileSystem} from '@/services/fileSystem';

/** The image file name by receipt id, for each receipt whose image exists on this phone. */
export async function findStoredImages(
  database: Database,
  fileSystem: FileSystem,
): Promise<Map<string, string>> {
  const existingFileNames = new Set(
    await fileSystem.listDirectory(getReceiptImageDirectory(fileSystem)),
  );
  const receipts = await database
    .selectFrom('receipts')
    .select(['id', 'imageFileName'])
    .execute();
  const fileNamesByReceiptId = new Map<string, string>();
  for (const {id, imageFileName} of receipts) {
    if (imageFileName !== null && existingFileNames.has(imageFileName)) {
      fileNamesByReceiptId.set(id, imageFileName);
    }
  }
  return fileNamesByReceiptId;
}
