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
    if (!chunk)
      throw new Error(`The database chunk at index ${index} is missing`);
    bytes.set(chunk, index * CHUNK_BYTE_COUNT);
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
  const leftWords = getChunkWords(left, offset);
  const rightWords = getChunkWords(right, offset);
  if (leftWords.length !== rightWords.length) return false;
  for (let index = 0; index < leftWords.length; index += 1) {
    if (leftWords[index] !== rightWords[index]) return false;
  }
  return true;
}

/** 32-bit words compare faster than bytes, and every SQLite page size is a multiple of 4. */
function getChunkWords(bytes: Uint8Array, offset: number): Int32Array {
  const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
  const wordCount = chunk.length / Int32Array.BYTES_PER_ELEMENT;
  return new Int32Array(chunk.buffer, chunk.byteOffset, wordCount);
}
