import {
  getCategoryKind,
  getSignedAmount,
  type Entry,
} from '@/features/ledger/domain/entry';
import type {FilterTotals} from '@/features/ledger/domain/entryTotals';
import {sumBy} from '@/utils/collections';
import type {DateRange} from '@/utils/dates';

import type {EntryKeys} from './entryKeys';
import type {CsvEntry, LedgerCsv, SkippedRow} from './ledgerCsv';
import type {NameMapping} from './nameMapping';

export type StoredEntry = Pick<
  Entry,
  | 'date'
  | 'kind'
  | 'amount'
  | 'purpose'
  | 'categoryId'
  | 'paymentMethodId'
  | 'searchText'
  | 'importFingerprint'
>;

export interface ParsedFile extends LedgerCsv {
  fileName: string;
}

export interface RejectedFile {
  fileName: string;
  error: unknown;
}

export interface PlannedEntry {
  entry: CsvEntry;
  keys: EntryKeys;
  category: NameMapping;
  paymentMethod: NameMapping;
}

export interface PlannedMapping extends NameMapping {
  entryCount: number;
}

export interface SkippedFileRow extends SkippedRow {
  fileName: string;
}

/** The dates are those of the first and the last entry. */
export type EntrySummary = FilterTotals & DateRange;

export interface ImportBatch extends EntrySummary {
  id: string;
  importedAt: string;
}

export interface ImportPlan {
  entries: PlannedEntry[];
  /** Their `targetId` decides which records the entries use. */
  mappings: PlannedMapping[];
  skippedRows: SkippedFileRow[];
  /** Null when there is no entry to add. */
  summary: EntrySummary | null;
}

export function summarizeEntries(entries: CsvEntry[]): EntrySummary | null {
  if (entries.length === 0) return null;
  const dates = entries.map(entry => entry.date);
  const isIncome = (entry: CsvEntry): boolean =>
    getCategoryKind(entry.kind) === 'income';
  return {
    entryCount: entries.length,
    spending: sumBy(entries, entry =>
      isIncome(entry) ? 0 : -getSignedAmount(entry),
    ),
    income: sumBy(entries, entry => (isIncome(entry) ? entry.amount : 0)),
    start: dates.reduce((earliest, date) =>
      date < earliest ? date : earliest,
    ),
    end: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function changeMappingTarget(
  plan: ImportPlan,
  key: string,
  targetId: string | null,
): ImportPlan {
  const mappings = plan.mappings.map(mapping =>
    mapping.key === key ? {...mapping, targetId} : mapping,
  );
  return {...plan, mappings};
}
