import {normalizeText} from '@/utils/normalizeText';

import {
  getCanonicalName,
  toCanonicalName,
  type NamedRecord,
} from './canonicalName';
import {findAliasedDefaultKey, type NameGroup} from './nameAliases';

/** The record that the entries with one category or payment method name will use. */
export interface NameMapping {
  /** Shared by the spellings and translations of the name. */
  key: string;
  group: NameGroup;
  /** As the file writes it. Empty for the rows without one. */
  sourceName: string;
  canonicalSourceName: string;
  /** Null creates a record. */
  targetId: string | null;
  /** False when a new record would repeat an existing name, or have none. */
  canCreate: boolean;
}

function findRecordByName(
  records: NamedRecord[],
  sourceName: string,
  canonicalName: string,
): NamedRecord | undefined {
  const normalizedName = normalizeText(sourceName);
  return (
    records.find(
      ({name}) => name !== null && normalizeText(name) === normalizedName,
    ) ?? records.find(record => getCanonicalName(record) === canonicalName)
  );
}

/** `records` are the ledger's records in `group`. */
export function suggestMapping(
  group: NameGroup,
  sourceName: string,
  records: NamedRecord[],
): NameMapping {
  const isUnspecified = group === 'paymentMethod' && sourceName === '';
  const canonicalSourceName = isUnspecified
    ? 'unspecified'
    : toCanonicalName(sourceName);
  const sameNameRecord = findRecordByName(
    records,
    sourceName,
    canonicalSourceName,
  );
  const aliasedKey = findAliasedDefaultKey(group, sourceName);
  const canCreate = !sameNameRecord && canonicalSourceName !== '';
  const fallback = canCreate ? undefined : records.at(-1);
  const target =
    sameNameRecord ??
    records.find(({defaultKey}) => defaultKey === aliasedKey) ??
    fallback;

  return {
    key: `${group}:${sameNameRecord?.id ?? canonicalSourceName}`,
    group,
    sourceName,
    canonicalSourceName,
    targetId: target?.id ?? null,
    canCreate,
  };
}
