import {useSyncExternalStore} from 'react';

import {useIsContentCovered} from '@/providers/ContentCoveredContext';
import {useServices} from '@/providers/ServicesContext';

/** True while the app is active and the lock does not cover it. */
export function useIsAppVisible(): boolean {
  const {lifecycle} = useServices();
  const lifecycleState = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.getState,
  );
  const isCovered = useIsContentCovered();
  return lifecycleState === 'active' && !isCovered;
}
