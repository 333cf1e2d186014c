import {normalizeText} from '../../../../utils/normalizeText';

/** Matches the underscore and the period in `Payment_method.`. */
const IGNORED_CHARACTER_PATTERN = /[\s_\-"]|[.。:]$/g;

/** The form in which column names and fixed values are compared. */
export function normalizeKeyword(text: string): string {
  return normalizeText(text).replace(IGNORED_CHARACTER_PATTERN, '');
}

/** Maps each normalized spelling to its value. */
export function indexSpellings<Value extends string>(
  spellingsByValue: Partial<Record<Value, readonly string[]>>,
): Map<string, Value> {
  const values = Object.keys(spellingsByValue) as Value[];
  return new Map(
    values.flatMap(value =>
      (spellingsByValue[value] ?? []).map(
        spelling => [normalizeKeyword(spelling), value] as const,
      ),
    ),
  );
}
