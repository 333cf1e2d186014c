import {createContext} from 'react';

import type {Database} from '@/database/database';
import {useRequiredContext} from '@/utils/useRequiredContext';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
