import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirmDiscard} from '@/components/ui';

interface UnsavedChangesGuard {
  /** Lets the following navigation leave the screen without asking. */
  disableGuard(): void;
  /** Goes back without asking. Call it after a save or a delete. */
  closeScreen(): void;
}

/** Asks before any navigation removes a screen that has unsaved changes. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  return {disableGuard, closeScreen};
}
