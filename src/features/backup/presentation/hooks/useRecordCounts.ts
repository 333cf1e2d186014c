import type {UseQueryResult} from '@tanstack/react-query';

import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {countStoredRecords} from '../../data/backupRepository';
import type {RecordCounts} from '../../domain/backup';

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useDatabaseQuery(['recordCounts'], countStoredRecords);
}
