import {normalizeText} from './normalizeText';
import {nameSchema} from './validation';

/**
 * Rejects a name in `existingNames`, because a picker could not tell the two records apart.
 * `currentName` is the edited record's own name, which is always accepted.
 */
export function createUniqueNameSchema(
  existingNames: readonly string[],
  currentName: string,
): typeof nameSchema {
  const takenNames = new Set(existingNames.map(normalizeText));
  takenNames.delete(normalizeText(currentName));
  return nameSchema.refine(
    name => !takenNames.has(normalizeText(name)),
    'recordEditor.nameTaken',
  );
}
