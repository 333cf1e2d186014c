import {useEffect, useEffectEvent} from 'react';

import {useServices} from './ServicesContext';

/** Calls `onForeground` each time the app becomes active, but not on mount. */
export function useForegroundEffect(onForeground: () => unknown): void {
  const {lifecycle} = useServices();
  const handleForeground = useEffectEvent(onForeground);

  useEffect(
    () =>
      lifecycle.subscribe(state => {
        if (state === 'active') handleForeground();
      }),
    [lifecycle],
  );
}
