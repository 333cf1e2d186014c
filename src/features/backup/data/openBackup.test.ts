import Encoding from 'encoding-japanese';
import {strToU8, zipSync} from 'fflate';

import {
  createEmptyEnvironment,
  openBytes,
} from '@test/fixtures/backupEnvironment';
import {
  encodeBackupJson,
  encodeBackupZip,
  FIXTURE_IMAGE_BYTES,
  readFixtureBackup,
} from '@test/fixtures/backupFixture';

const JSON_BYTES = encodeBackupJson();
const OTHER_BYTES = strToU8('other');

let environment;

beforeEach(async () => {
  environment = await createEmptyEnvironment();
});

it.each([
  [
    'Okatte',
    {'backup.json': JSON_BYTES, 'images/market.jpg': FIXTURE_IMAGE_BYTES},
  ],
  [
    'macOS Finder',
    {
      '家計簿 2027/backup.json': JSON_BYTES,
      '家計簿 2027/images/market.jpg': FIXTURE_IMAGE_BYTES,
      '家計簿 2027/.DS_Store': OTHER_BYTES,
      '__MACOSX/家計簿 2027/._backup.json': OTHER_BYTES,
    },
  ],
  [
    'Windows PowerShell',
    {
      'copy\\backup.json': JSON_BYTES,
      'copy\\images\\market.jpg': FIXTURE_IMAGE_BYTES,
    },
  ],
])('finds the image in an archive made by %s', async (_tool, files) => {
  const {imagePathsByFileName} = await openBytes(environment, zipSync(files));

  expect(
    await environment.fileSystem.readBytes(
      imagePathsByFileName.get('market.jpg'),
    ),
  ).toEqual(FIXTURE_IMAGE_BYTES);
});

it('counts the missing images of the JSON file alone', async () => {
  expect(await openBytes(environment, JSON_BYTES, 'backup.json')).toMatchObject(
    {missingImageCount: 1},
  );
});

it('accepts a note that contains the replacement character', async () => {
  const backup = readFixtureBackup();
  backup.entries[0].note = '\uFFFD';

  const openedBackup = await openBytes(environment, encodeBackupJson(backup));

  expect(openedBackup.backup.entries[0].note).toBe('\uFFFD');
});

it.each([
  ['truncated.zip', 'damaged', encodeBackupZip().slice(0, 900)],
  ['truncated-without-extension', 'damaged', encodeBackupZip().slice(0, 900)],
  ['foreign.zip', 'notBackup', zipSync({'notes.txt': OTHER_BYTES})],
  ['photo.jpg', 'notBackup', FIXTURE_IMAGE_BYTES],
  [
    'two.zip',
    'multipleBackups',
    zipSync({'a/backup.json': JSON_BYTES, 'b/backup.json': JSON_BYTES}),
  ],
  [
    'shift-jis.json',
    'notUtf8',
    new Uint8Array(Encoding.convert(JSON_BYTES, 'SJIS', 'UTF8')),
  ],
])('rejects %s as %s', async (name, reason, bytes) => {
  await expect(openBytes(environment, bytes, name)).rejects.toMatchObject({
    reason,
  });
});

it.each([
  ['unsafePath', '../okatte.sqlite', 1, 1],
  ['unsafePath', 'images\\..\\..\\a.jpg', 1, 1],
  ['unsafePath', '/data/a.jpg', 1, 1],
  ['jsonTooLarge', 'images/a.jpg', 100_000_001, 1],
  ['archiveTooLarge', 'images/a.jpg', 1, 8_000_000_000],
  ['insufficientSpace', 'images/a.jpg', 1, 7_999_999_999],
])(
  'fails with %s before extracting %s',
  async (reason, path, jsonByteCount, imageByteCount) => {
    const extractArchive = jest.spyOn(environment.archiver, 'extractArchive');
    jest.spyOn(environment.archiver, 'listEntries').mockResolvedValue([
      {
        path: 'backup.json',
        uncompressedSize: jsonByteCount,
        isDirectory: false,
      },
      {path, uncompressedSize: imageByteCount, isDirectory: false},
    ]);

    await expect(
      openBytes(environment, encodeBackupZip()),
    ).rejects.toMatchObject({reason});
    expect(extractArchive).not.toHaveBeenCalled();
  },
);

it('leaves no temporary file after rejecting a backup', async () => {
  const bytes = encodeBackupZip({...readFixtureBackup(), schemaVersion: 999});

  await expect(openBytes(environment, bytes)).rejects.toThrow();

  expect(await environment.fileSystem.listDirectory('/temporary')).toEqual([]);
});
