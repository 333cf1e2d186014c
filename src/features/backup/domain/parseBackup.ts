import * as z from 'zod';

import {SCHEMA_VERSION} from '@/database/migrations';

import {backupSchema, listImageFileNames, type Backup} from './backup';
import {BackupError} from './backupError';
import {validateEntryMoves, validateTransfers} from './validateAccountMoves';
import {
  validateReferences,
  validateRequiredRecords,
  validateUniqueKeys,
} from './validateRecords';

/** Matches `{"format": "oka`, `PK` at the start of a ZIP file, and empty text. */
const TRUNCATED_BACKUP_PATTERN = /^(\{|PK|$)/;

/** Matches `V1StGXR8_Z5jdHi6B-myT.jpg`, and no path or hidden file. */
const SAFE_FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

const formatSchema = backupSchema.pick({format: true});
const newerVersionSchema = z.object({
  schemaVersion: z.int().gt(SCHEMA_VERSION),
});

function parseJson(text: string): unknown {
  // `trim` also removes the byte order mark that a Windows editor adds.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(
      TRUNCATED_BACKUP_PATTERN.test(json) ? 'damaged' : 'notBackup',
    );
  }
}

/** Runs before the fields are parsed, because a newer version may have other fields. */
function validateHeader(value: unknown): void {
  if (!formatSchema.safeParse(value).success)
    throw new BackupError('notBackup');
  if (newerVersionSchema.safeParse(value).success)
    throw new BackupError('newerVersion');
}

function parseFields(value: unknown): Backup {
  const result = backupSchema.safeParse(value);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  throw new BackupError('invalidValue', z.core.toDotPath(path));
}

function validateImageFileNames({receipts}: Backup): void {
  for (const fileName of listImageFileNames(receipts)) {
    if (!SAFE_FILE_NAME_PATTERN.test(fileName))
      throw new BackupError('unsafePath', fileName);
  }
}

/** Throws a `BackupError` for the first defect in `text`. */
export function parseBackup(text: string): Backup {
  const value = parseJson(text);
  validateHeader(value);
  const backup = parseFields(value);
  validateImageFileNames(backup);
  validateRequiredRecords(backup);
  validateUniqueKeys(backup);
  validateReferences(backup);
  validateEntryMoves(backup);
  validateTransfers(backup);
  return backup;
}
