import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useStore} from 'zustand';

import {
  createOverlayStore,
  type OverlayState,
  type OverlayStore,
} from '@/store/overlayStore';
import {useRequiredContext} from '@/utils/useRequiredContext';

const OverlayContext = createContext<OverlayStore | null>(null);

export function OverlayProvider({children}: PropsWithChildren): ReactNode {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayState<Value>(
  selectValue: (state: OverlayState) => Value,
): Value {
  return useStore(
    useRequiredContext(OverlayContext, 'OverlayContext'),
    selectValue,
  );
}

export function useShowToast(): OverlayState['showToast'] {
  return useOverlayState(state => state.showToast);
}

export function useRequestConfirmation(): OverlayState['requestConfirmation'] {
  return useOverlayState(state => state.requestConfirmation);
}
