import {strFromU8, unzipSync} from 'fflate';

import {getReceiptImageDirectory} from '@/features/receipts/data/receiptImages';
import {DEFAULT_SETTINGS} from '@/store/settings';
import {
  createFixtureEnvironment,
  exportBytes,
  listImageFiles,
} from '@test/fixtures/backupEnvironment';
import {
  FIXTURE_IMAGE_BYTES,
  readFixtureBackup,
} from '@test/fixtures/backupFixture';

let environment;

beforeEach(async () => {
  environment = await createFixtureEnvironment();
});

async function exportFiles(options) {
  return unzipSync(await exportBytes(environment, options), {
    filter: ({name}) => !name.endsWith('/'),
  });
}

async function exportJson(options) {
  const files = await exportFiles(options);
  return strFromU8(files['backup.json']);
}

it('packs the JSON file and the image directory', async () => {
  const [imageFileName] = await listImageFiles(environment);

  expect(await exportFiles()).toEqual({
    'backup.json': expect.anything(),
    [`images/${imageFileName}`]: FIXTURE_IMAGE_BYTES,
  });
});

it('writes the documented format', async () => {
  const expected = readFixtureBackup();
  [expected.receipts[0].imageFileName] = await listImageFiles(environment);

  const json = await exportJson({
    settings: {...DEFAULT_SETTINGS, ...expected.settings},
    now: new Date(expected.createdAt),
  });

  expect(JSON.parse(json)).toEqual(expected);
});

it('writes one record per line', async () => {
  const json = await exportJson();

  expect(json.split('\n')).toContain(
    '    {"categoryId":"food","startMonth":"2026-11","amount":40000},',
  );
});

it('omits the lock setting', async () => {
  const json = await exportJson({
    settings: {...DEFAULT_SETTINGS, lockEnabled: true},
  });

  expect(json).not.toContain('lockEnabled');
});

it('skips an image whose file no longer exists', async () => {
  await environment.fileSystem.deletePath(
    getReceiptImageDirectory(environment.fileSystem),
  );

  expect(Object.keys(await exportFiles())).toEqual(['backup.json']);
});

it.each([
  ['jsonTooLarge', 100_000_001, 1],
  ['archiveTooLarge', 100_000_000, 7_900_000_001],
  ['insufficientSpace', 100_000_000, 7_900_000_000],
])(
  'fails with %s for %d JSON bytes and %d image bytes',
  async (reason, jsonByteCount, imageByteCount) => {
    environment.fileSystem.getFileSize = async path =>
      path.endsWith('.json') ? jsonByteCount : imageByteCount;

    await expect(exportFiles()).rejects.toMatchObject({reason});
  },
);

it('leaves no temporary file after a failure', async () => {
  jest
    .spyOn(environment.archiver, 'createArchive')
    .mockRejectedValue(new Error('Injected failure'));

  await expect(exportFiles()).rejects.toThrow('Injected failure');

  expect(await environment.fileSystem.listDirectory('/temporary')).toEqual([]);
});
