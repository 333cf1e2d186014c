import {openDatabase} from '@/database/database';

import {createFakeSqlEngine} from './fakes/fakeSqlEngine';

/** A migrated in-memory database with the default categories and payment methods. */
export function createTestDatabase() {
  return openDatabase(createFakeSqlEngine());
}
