import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useIsContentCovered} from '@/providers/ContentCoveredContext';

/** Handles Android's Back button while mounted and not covered by the lock. The most recently mounted caller wins. */
export function useBackButton(onBack: () => unknown): void {
  const isCovered = useIsContentCovered();
  const handleBack = useEffectEvent((): boolean => {
    if (isCovered) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, []);
}
