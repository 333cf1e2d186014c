import {PortalHost, PortalProvider} from '@gorhom/portal';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {useOverlayState} from '@/providers/OverlayProvider';

import {ConfirmationDialog} from './ConfirmationDialog';
import {ToastBar} from './ToastBar';

interface OverlayHostProps extends PropsWithChildren {
  hasTabBar: boolean;
}

/** Draws sheets, the dialog and the toast above `children`, inside the view that the lock hides. */
export function OverlayHost({
  hasTabBar,
  children,
}: OverlayHostProps): ReactNode {
  const isDialogOpen = useOverlayState(state => state.dialog !== null);
  const isSheetOpen = useOverlayState(state => state.openSheetIds.length > 0);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <View collapsable={false} className="flex-1" aria-hidden={isDialogOpen}>
        <View collapsable={false} className="flex-1" aria-hidden={isSheetOpen}>
          {children}
        </View>
        <PortalHost name="root" />
      </View>
      <ConfirmationDialog />
      <ToastBar hasTabBar={hasTabBar} />
    </PortalProvider>
  );
}
