import {createFridgeItems} from '@/features/fridge/data/fridgeRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense, buildFridgeItem} from '@test/factories';
import {EMPTY_JPEG_BYTES} from '@test/fakes/emptyJpeg';
import {createFakeFileSystem} from '@test/fakes/fakeFileSystem';
import {createFakeImageProcessor} from '@test/fakes/fakeImageProcessor';
import {selectRows} from '@test/receiptFixtures';

import {
  cleanUpReceipts,
  deleteUnreferencedImages,
  storeReceiptImage,
} from './receiptImages';
import {createImageOnlyReceipt} from './receiptRepository';

let database;
let fileSystem;
let imageProcessor;

beforeEach(async () => {
  database = await createTestDatabase();
  fileSystem = createFakeFileSystem();
  imageProcessor = createFakeImageProcessor(fileSystem);
});

async function storePhoto() {
  const path = await fileSystem.writeTemporaryFile(
    'photo.jpg',
    EMPTY_JPEG_BYTES,
  );
  return storeReceiptImage({fileSystem, imageProcessor}, path);
}

async function storeReceipt() {
  const fileName = await storePhoto();
  return {
    fileName,
    receiptId: await createImageOnlyReceipt(database, fileName),
  };
}

function listImages() {
  return fileSystem.listDirectory('/data/receipts');
}

describe('storeReceiptImage', () => {
  it('deletes the original photo', async () => {
    await storePhoto();

    expect(await fileSystem.listDirectory('/temporary')).toEqual([]);
  });

  it('deletes an original that cannot be decoded', async () => {
    imageProcessor.error = new Error('Cannot decode');

    await expect(storePhoto()).rejects.toThrow('Cannot decode');

    expect(await fileSystem.listDirectory('/temporary')).toEqual([]);
  });
});

describe('deleteUnreferencedImages', () => {
  it('keeps only the images that have a receipt', async () => {
    const {fileName} = await storeReceipt();
    await storePhoto();

    await deleteUnreferencedImages(database, fileSystem);

    expect(await listImages()).toEqual([fileName]);
  });
});

describe('cleanUpReceipts', () => {
  it('keeps only the images that an entry refers to', async () => {
    const {fileName, receiptId} = await storeReceipt();
    await createEntry(database, buildExpense({receiptId}));
    await createEntry(database, buildExpense());
    await storeReceipt();
    await storePhoto();

    await cleanUpReceipts(database, fileSystem);

    expect(await listImages()).toEqual([fileName]);
  });

  it('deletes a receipt that only a fridge item refers to, and keeps the item', async () => {
    const {receiptId} = await storeReceipt();
    await createFridgeItems(database, [buildFridgeItem({receiptId})]);

    await cleanUpReceipts(database, fileSystem);

    expect(await selectRows(database, 'receipts', ['id'])).toEqual([]);
    expect(
      await selectRows(database, 'fridgeItems', ['name', 'receiptId']),
    ).toEqual([{name: 'Milk', receiptId: null}]);
  });

  it('keeps a photo that is taken while it waits for the database', async () => {
    const transaction = await database.startTransaction().execute();
    const cleanup = cleanUpReceipts(database, fileSystem);

    const fileName = await storePhoto();
    await transaction.commit().execute();
    await cleanup;

    expect(await listImages()).toEqual([fileName]);
  });
});
