import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TranslationKey} from '@/i18n/createI18n';
import {useShowToast} from '@/providers/OverlayProvider';
import {refreshQueries} from '@/providers/refreshQueries';
import {useServices} from '@/providers/ServicesContext';

interface Outcome {
  messageKey: TranslationKey;
  isError: boolean;
}

/**
 * Call the returned function after every record is replaced. It mounts the tabs again, so that no
 * screen keeps a filter or a deleted id, and shows `outcome` as a toast on the ledger.
 */
export function useResetScreens(): (outcome: Outcome) => Promise<void> {
  const {t} = useTranslation();
  const {device} = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [pendingOutcome, setPendingOutcome] = useState<Outcome | null>(null);

  const showOutcome = useEffectEvent(({messageKey, isError}: Outcome) => {
    navigation.reset({
      index: 0,
      routes: [{name: 'Tabs', params: {screen: 'Ledger'}}],
    });
    showToast({message: t(messageKey), isError});
    if (!isError) device.playHaptic('success');
  });

  // The language may have been replaced too, and `t` follows it only after a render.
  useEffect(() => {
    if (pendingOutcome) showOutcome(pendingOutcome);
  }, [pendingOutcome]);

  return async outcome => {
    await refreshQueries(queryClient);
    setPendingOutcome(outcome);
  };
}
