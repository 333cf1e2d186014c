import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {ProgressDialog} from './ProgressDialog';
import type {Progress} from './useProgress';

interface ProgressOverlayProps extends PropsWithChildren {
  progress: Progress | null;
}

/** While `progress` is set, covers the screen in `children` and keeps the user from leaving it. */
export function ProgressOverlay({
  progress,
  children,
}: ProgressOverlayProps): ReactNode {
  const navigation = useNavigation();
  const isRunning = progress !== null;

  usePreventRemove(isRunning, ({data: {action}}) => {
    // Restore and delete-all end with a reset.
    if (action.type === 'RESET') navigation.dispatch(action);
  });

  return (
    <>
      <View collapsable={false} className="flex-1" aria-hidden={isRunning}>
        {children}
      </View>
      {isRunning && <ProgressDialog progress={progress} />}
    </>
  );
}
