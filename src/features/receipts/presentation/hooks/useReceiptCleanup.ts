import {useQuery} from '@tanstack/react-query';

import {useDatabase} from '@/providers/DatabaseContext';
import {useServices} from '@/providers/ServicesContext';

import {cleanUpReceipts} from '../../data/receiptImages';

/**
 * Cleans up once per launch, when no open form or undo can need an unreferenced receipt.
 * A failure is not shown, because the next launch tries again.
 */
export function useReceiptCleanup(): void {
  const database = useDatabase();
  const {fileSystem} = useServices();

  useQuery({
    queryKey: ['receiptCleanup'],
    queryFn: () => Promise.allSettled([cleanUpReceipts(database, fileSystem)]),
    // Neither a mutation nor a remount by the error boundary may run it again.
    staleTime: 'static',
    gcTime: Infinity,
  });
}
