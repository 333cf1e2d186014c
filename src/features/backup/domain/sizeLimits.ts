import {formatInteger} from '@/utils/money';

import {BackupError} from './backupError';

const MEGABYTE = 1_000_000;
const MAX_JSON_BYTE_COUNT = 100 * MEGABYTE;
const MAX_UNPACKED_BYTE_COUNT = 8_000 * MEGABYTE;

export interface BackupSize {
  jsonByteCount: number;
  /** The JSON file plus the images. */
  unpackedByteCount: number;
}

function validateLimits({jsonByteCount, unpackedByteCount}: BackupSize): void {
  if (jsonByteCount > MAX_JSON_BYTE_COUNT)
    throw new BackupError('jsonTooLarge');
  if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT)
    throw new BackupError('archiveTooLarge');
}

function validateFreeSpace(
  requiredByteCount: number,
  freeByteCount: number,
): void {
  if (requiredByteCount <= freeByteCount) return;
  const missingMegabytes = Math.ceil(
    (requiredByteCount - freeByteCount) / MEGABYTE,
  );
  throw new BackupError(
    'insufficientSpace',
    `${formatInteger(missingMegabytes)} MB`,
  );
}

/** An export holds a copy of every file and the archive at the same time. */
export function validateExportSize(
  size: BackupSize,
  freeByteCount: number,
): void {
  validateLimits(size);
  validateFreeSpace(2 * size.unpackedByteCount, freeByteCount);
}

/** Beside the extracted files, the new rows and SQLite's journal each take about the JSON's size. */
export function validateRestoreSize(
  size: BackupSize,
  freeByteCount: number,
): void {
  validateLimits(size);
  validateFreeSpace(
    size.unpackedByteCount + 2 * size.jsonByteCount,
    freeByteCount,
  );
}
