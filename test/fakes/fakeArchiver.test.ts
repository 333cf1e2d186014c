import {createFakeArchiver} from './fakeArchiver';
import {createFakeFileSystem} from './fakeFileSystem';

it('extracts the nested files that it archived', async () => {
  const fileSystem = createFakeFileSystem();
  const archiver = createFakeArchiver(fileSystem);
  await fileSystem.createDirectory('/data/source/notes');
  await fileSystem.writeText('/data/source/notes/list.txt', '牛乳');

  await archiver.createArchive('/data/source', '/temporary/archive.zip');
  await archiver.extractArchive('/temporary/archive.zip', '/data/output');

  expect(await fileSystem.readText('/data/output/notes/list.txt')).toBe('牛乳');
});
