import {INITIAL_SCHEMA} from './001-initialSchema';

/** SQL statements, one per string, because the phone runs only the first of a string. */
export type Migration = readonly string[];

/** Append only: the migration at index N produces `user_version` N + 1. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;
