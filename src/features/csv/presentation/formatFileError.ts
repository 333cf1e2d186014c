import type {TFunction} from 'i18next';

import {CsvFileError} from '../domain/CsvFileError';
import type {RejectedFile} from '../domain/importPlan';

export function formatFileError(error: unknown, t: TFunction): string {
  return error instanceof CsvFileError
    ? t(`csvImport.errors.${error.code}`, {detail: error.detail})
    : t('csvImport.errors.unreadable');
}

export function formatRejectedFile(
  {fileName, error}: RejectedFile,
  t: TFunction,
): string {
  return t('common.labelWithValue', {
    label: fileName,
    value: formatFileError(error, t),
  });
}
