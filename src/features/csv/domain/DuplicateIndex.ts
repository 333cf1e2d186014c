import type {EntryKeys} from './entryKeys';

const KEY_NAMES = ['fingerprint', 'fullKey', 'contentKey'] as const;

/** The stored entries, and the rows accepted from earlier files of the same import. */
export class DuplicateIndex {
  private readonly entriesByKey = new Map<string, EntryKeys[]>();

  addEntry(entry: EntryKeys): void {
    for (const keyName of KEY_NAMES) {
      const key = entry[keyName];
      if (key === null) continue;
      const entries = this.entriesByKey.get(key);
      if (entries) entries.push(entry);
      else this.entriesByKey.set(key, [entry]);
    }
  }

  /**
   * Pairs the `rows` of one file with indexed entries, one to one, so that three equal fares
   * against two stored ones leave one to import. More exact keys are paired first.
   */
  findDuplicates(rows: readonly EntryKeys[]): Set<EntryKeys> {
    const matchEntry = this.createMatcher();
    const duplicates = new Set<EntryKeys>();
    for (const keyName of KEY_NAMES) {
      for (const row of rows) {
        const key = row[keyName];
        if (key !== null && !duplicates.has(row) && matchEntry(key))
          duplicates.add(row);
      }
    }
    return duplicates;
  }

  /** The returned function consumes one unmatched entry with `key`, or returns false when none is left. */
  private createMatcher(): (key: string) => boolean {
    const matchedEntries = new Set<EntryKeys>();
    const candidatesByKey = new Map<string, EntryKeys[]>();
    return key => {
      const candidates =
        candidatesByKey.get(key) ?? this.entriesByKey.get(key)?.slice();
      if (!candidates) return false;
      candidatesByKey.set(key, candidates);

      let entry = candidates.pop();
      while (entry && matchedEntries.has(entry)) entry = candidates.pop();
      if (entry) matchedEntries.add(entry);
      return entry !== undefined;
    };
  }
}
