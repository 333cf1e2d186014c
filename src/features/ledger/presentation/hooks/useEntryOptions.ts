import type {UseQueryResult} from '@tanstack/react-query';

import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {getEntryOptions} from '../../data/entryOptionsRepository';
import type {EntryOptions} from '../../domain/entryOptions';

export function useEntryOptions(): UseQueryResult<EntryOptions> {
  return useDatabaseQuery(['entryOptions'], getEntryOptions);
}
