import {get, getMany, setMany} from 'idb-keyval';

import {databaseStore} from './indexedDbStores';

const CHUNK_BYTE_COUNT = 32_768;
const HEADER_KEY = 'header';

interface Header {
  revision: string;
  byteCount: number;
}

interface DatabaseFile {
  initialBytes: Uint8Array;
  saveBytes(bytes: Uint8Array): Promise<void>;
}

/** The SQLite file in IndexedDB, as chunks keyed by offset. A save writes only changed chunks. */
export async function openDatabaseFile(): Promise<DatabaseFile> {
  let savedHeader = await readHeader();
  let savedBytes = await readBytes(savedHeader?.byteCount ?? 0);

  async function saveBytes(bytes: Uint8Array): Promise<void> {
    // Mixing these chunks with those that another tab saved would corrupt the file.
    const isStale = (await readHeader())?.revision !== savedHeader?.revision;
    const chunks = getChunkOffsets(bytes.length)
      .filter(offset => isStale || !isChunkEqual(bytes, savedBytes, offset))
      .map((offset): [number, Uint8Array] => [
        offset,
        bytes.slice(offset, offset + CHUNK_BYTE_COUNT),
      ]);
    const header = {revision: crypto.randomUUID(), byteCount: bytes.length};
    await setMany([[HEADER_KEY, header], ...chunks], databaseStore);
    savedHeader = header;
    savedBytes = bytes;
  }

  return {initialBytes: savedBytes.slice(), saveBytes};
}

function readHeader(): Promise<Header | undefined> {
  return get<Header>(HEADER_KEY, databaseStore);
}

async function readBytes(byteCount: number): Promise<Uint8Array> {
  const chunks = await getMany<Uint8Array>(
    getChunkOffsets(byteCount),
    databaseStore,
  );
  const bytes = new Uint8Array(byteCount);
  chunks.forEach((chunk, index) => {
    if (chunk) bytes.set(chunk, index * CHUNK_BYTE_COUNT);
  });
  return bytes;
}

function getChunkOffsets(byteCount: number): number[] {
  const length = Math.ceil(byteCount / CHUNK_BYTE_COUNT);
  return Array.from({length}, (_, index) => index * CHUNK_BYTE_COUNT);
}

function isChunkEqual(
  left: Uint8Array,
  right: Uint8Array,
  offset: number,
): boolean {
  const leftChunk = left.subarray(offset, offset + CHUNK_BYTE_COUNT);
  const rightChunk = right.subarray(offset, offset + CHUNK_BYTE_COUNT);
  // Key comparison is the browser's only native comparison of byte arrays.
  return indexedDB.cmp(leftChunk, rightChunk) === 0;
}
