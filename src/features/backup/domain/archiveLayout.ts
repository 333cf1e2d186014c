import type {ArchiveEntry} from '@/services/archiver';
import {sumBy} from '@/utils/collections';

import {BackupError} from './backupError';
import type {BackupSize} from './sizeLimits';

export const JSON_FILE_NAME = 'backup.json';
export const IMAGE_DIRECTORY_NAME = 'images';

/** Matches `/tmp/a`, `C:/a` and `images/../../a`. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Each path is as stored in the archive. */
interface ArchiveLayout {
  jsonPath: string;
  images: {fileName: string; path: string}[];
  size: BackupSize;
}

/** Windows PowerShell stores paths with backslashes. */
export function normalizeSeparators(path: string): string {
  return path.replaceAll('\\', '/');
}

function splitPath(path: string): {directory: string; fileName: string} {
  const normalizedPath = normalizeSeparators(path);
  const fileNameOffset = normalizedPath.lastIndexOf('/') + 1;
  return {
    directory: normalizedPath.slice(0, fileNameOffset),
    fileName: normalizedPath.slice(fileNameOffset),
  };
}

/** The JSON file may be at any depth, because a desktop also archives the enclosing directory. */
function findJsonEntry(files: ArchiveEntry[]): ArchiveEntry {
  const [jsonEntry, extraEntry] = files.filter(
    ({path}) => splitPath(path).fileName === JSON_FILE_NAME,
  );
  if (!jsonEntry) throw new BackupError('notBackup');
  if (extraEntry) throw new BackupError('multipleBackups');
  return jsonEntry;
}

/** Locates the backup's files among `entries`, and ignores others such as `.DS_Store`. */
export function parseArchiveLayout(entries: ArchiveEntry[]): ArchiveLayout {
  for (const {path} of entries) {
    if (UNSAFE_PATH_PATTERN.test(normalizeSeparators(path)))
      throw new BackupError('unsafePath', path);
  }

  const files = entries.filter(entry => !entry.isDirectory);
  const jsonEntry = findJsonEntry(files);
  const imageDirectory = `${splitPath(jsonEntry.path).directory}${IMAGE_DIRECTORY_NAME}/`;
  return {
    jsonPath: jsonEntry.path,
    images: files.flatMap(({path}) => {
      const {directory, fileName} = splitPath(path);
      return directory === imageDirectory ? {fileName, path} : [];
    }),
    size: {
      jsonByteCount: jsonEntry.uncompressedSize,
      unpackedByteCount: sumBy(files, file => file.uncompressedSize),
    },
  };
}
