import {useMemo, useState} from 'react';

import {groupBy, sumBy} from '@/utils/collections';

import type {SkippedFileRow} from '../../domain/importPlan';
import {
  ERROR_REASONS,
  SKIP_REASONS,
  type SkipReason,
} from '../../domain/ledgerCsv';

export interface SkipGroup {
  reason: SkipReason;
  rows: SkippedFileRow[];
}

interface SkippedRows {
  /** The rows that the user can correct come first. */
  groups: SkipGroup[];
  selectedGroup: SkipGroup | undefined;
  invalidRowCount: number;
  selectReason(reason: SkipReason): void;
}

export function useSkippedRows(skippedRows: SkippedFileRow[]): SkippedRows {
  const [selectedReason, selectReason] = useState<SkipReason>();
  const rowsByReason = useMemo(
    () => groupBy(skippedRows, row => row.reason),
    [skippedRows],
  );
  const groups = SKIP_REASONS.map(reason => ({
    reason,
    rows: rowsByReason.get(reason) ?? [],
  })).filter(({rows}) => rows.length > 0);

  return {
    groups,
    selectedGroup:
      groups.find(({reason}) => reason === selectedReason) ?? groups[0],
    invalidRowCount: sumBy(
      ERROR_REASONS,
      reason => rowsByReason.get(reason)?.length ?? 0,
    ),
    selectReason,
  };
}
