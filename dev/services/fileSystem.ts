import {del, entries as readEntries, set} from 'idb-keyval';

import {
  createFakeFileSystem,
  type FakeFileSystem,
  type FileSystemEntry,
} from '@test/fakes/fakeFileSystem';

import {fileStore} from './indexedDbStores';

/** An image view fails to decode this, as it fails to load a missing file on a phone. */
const MISSING_FILE_URI = 'data:,';

/** The in-memory file system with blob URIs, and its data directory saved to IndexedDB. */
export async function createFileSystem(): Promise<FakeFileSystem> {
  const entries = new Map(
    await readEntries<string, FileSystemEntry>(fileStore),
  );
  const blobUris = new WeakMap<Uint8Array, string>();
  const fileSystem = createFakeFileSystem({entries, onChange: saveEntry});

  async function saveEntry(path: string): Promise<void> {
    if (!path.startsWith(fileSystem.dataDirectory)) return;
    if (entries.has(path)) await set(path, entries.get(path), fileStore);
    else await del(path, fileStore);
  }

  function getUri(path: string): string {
    const entry = entries.get(path);
    if (entry === undefined || entry === 'directory') return MISSING_FILE_URI;
    const uri =
      blobUris.get(entry) ?? URL.createObjectURL(new Blob([entry.slice()]));
    blobUris.set(entry, uri);
    return uri;
  }

  return {...fileSystem, getUri};
}
