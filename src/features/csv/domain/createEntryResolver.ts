import {getCategoryKind} from '@/features/ledger/domain/entry';
import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import {normalizeText} from '@/utils/normalizeText';

import {getCanonicalName} from './canonicalName';
import {
  buildContentKey,
  buildFingerprint,
  buildFullKey,
  type EntryKeys,
} from './entryKeys';
import type {PlannedEntry, StoredEntry} from './importPlan';
import type {CsvEntry, CsvSource} from './ledgerCsv';
import {memoizeByText} from './memoize';
import type {NameGroup} from './nameAliases';
import {suggestMapping, type NameMapping} from './nameMapping';

interface EntryResolver {
  buildStoredKeys(entry: StoredEntry): EntryKeys;
  planEntry(entry: CsvEntry, source: CsvSource): PlannedEntry;
}

function createNameMapper(
  group: NameGroup,
  {categories, paymentMethods}: EntryOptions,
): (name: string) => NameMapping {
  const records =
    group === 'paymentMethod'
      ? paymentMethods
      : categories.filter(({kind}) => kind === group);
  return memoizeByText(name => suggestMapping(group, name, records));
}

/** Puts stored entries, which have ids, and file rows, which have names, into comparable form. */
export function createEntryResolver(options: EntryOptions): EntryResolver {
  const nameMappers = {
    expense: createNameMapper('expense', options),
    income: createNameMapper('income', options),
    paymentMethod: createNameMapper('paymentMethod', options),
  };
  const canonicalNamesById = new Map<string | null, string>(
    [...options.categories, ...options.paymentMethods].map(record => [
      record.id,
      getCanonicalName(record),
    ]),
  );

  function buildStoredKeys(entry: StoredEntry): EntryKeys {
    const contentKey = buildContentKey(entry, entry.searchText);
    const names = [entry.categoryId, entry.paymentMethodId].map(
      id => canonicalNamesById.get(id) ?? id,
    );
    return {
      fingerprint: entry.importFingerprint,
      fullKey: buildFullKey(contentKey, names),
      contentKey,
    };
  }

  function planEntry(entry: CsvEntry, source: CsvSource): PlannedEntry {
    const category = nameMappers[getCategoryKind(entry.kind)](
      entry.categoryName,
    );
    const paymentMethod = nameMappers.paymentMethod(entry.paymentMethodName);
    const mappings = [category, paymentMethod];
    const sourceNames = mappings.map(mapping => mapping.canonicalSourceName);
    const targetNames = mappings.map(
      mapping =>
        canonicalNamesById.get(mapping.targetId) ?? mapping.canonicalSourceName,
    );
    // In Okatte's own export, an unknown name may have been renamed or deleted since.
    const hasStaleName =
      source === 'okatte' &&
      mappings.some(
        ({sourceName, canCreate}) => sourceName !== '' && canCreate,
      );

    const contentKey = buildContentKey(entry, normalizeText(entry.note));
    const keys = {
      fingerprint: buildFingerprint(
        entry,
        buildFullKey(contentKey, sourceNames),
      ),
      fullKey: buildFullKey(contentKey, targetNames),
      contentKey: hasStaleName ? contentKey : null,
    };
    return {entry, keys, category, paymentMethod};
  }

  return {buildStoredKeys, planEntry};
}
