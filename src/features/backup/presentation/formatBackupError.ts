import type {TFunction} from 'i18next';

import type {TranslationKey} from '@/i18n/createI18n';

import {BackupError} from '../domain/backupError';

/** Names the cause of a `BackupError`, and uses `fallbackKey` for any other failure. */
export function formatBackupError(
  t: TFunction,
  error: unknown,
  fallbackKey: TranslationKey,
): string {
  return error instanceof BackupError
    ? t(`backup.errors.${error.reason}`, {detail: error.detail})
    : t(fallbackKey);
}
