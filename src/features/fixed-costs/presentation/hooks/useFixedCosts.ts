import type {UseQueryResult} from '@tanstack/react-query';

import {getEntryOptions} from '@/features/ledger/data/entryOptionsRepository';
import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {listFixedRules} from '../../data/fixedRuleRepository';
import type {FixedRule} from '../../domain/fixedRule';

export interface FixedCosts {
  rules: FixedRule[];
  entryOptions: EntryOptions;
}

export function useFixedCosts(): UseQueryResult<FixedCosts> {
  return useDatabaseQuery(['fixedCosts'], async database => ({
    rules: await listFixedRules(database),
    entryOptions: await getEntryOptions(database),
  }));
}
