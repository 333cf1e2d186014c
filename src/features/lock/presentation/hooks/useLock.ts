import {useEffect, useEffectEvent, useMemo, useReducer} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useSetting} from '@/providers/SettingsProvider';
import type {AuthenticationResult} from '@/services/authenticator';
import type {LifecycleState} from '@/services/lifecycle';
import type {Services} from '@/services/services';

import {
  createLockState,
  isPromptDue,
  reduceLockState,
  type LockState,
} from '../../domain/lockState';
import {trackSystemUi} from '../trackSystemUi';

interface Lock {
  state: LockState;
  isCovered: boolean;
  trackedServices: Services;
  unlockApp(): Promise<void>;
}

export function useLock(): Lock {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const services = useServices();
  const {authenticator, clock, lifecycle} = services;
  const isLockEnabled = useSetting('lockEnabled');
  const [state, dispatch] = useReducer(
    reduceLockState,
    createLockState(isLockEnabled, lifecycle.getState()),
  );

  async function authenticateOwner(): Promise<AuthenticationResult> {
    if ((await authenticator.getAvailability()) === 'passcodeNotSet') {
      showToast({message: t('lock.passcodeRemoved'), isError: true});
      return 'success';
    }
    return authenticator.authenticate({
      message: t('lock.unlockPrompt'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function unlockApp(): Promise<void> {
    dispatch({type: 'promptOpened'});
    const result = await authenticateOwner();
    dispatch({
      type: 'promptClosed',
      result,
      timestamp: clock.getNow().getTime(),
    });
  }

  const handleLifecycleChange = useEffectEvent(
    (lifecycleState: LifecycleState) =>
      dispatch({
        type: 'lifecycleChanged',
        lifecycleState,
        isLockEnabled,
        timestamp: clock.getNow().getTime(),
      }),
  );
  useEffect(
    () =>
      lifecycle.subscribe(lifecycleState =>
        handleLifecycleChange(lifecycleState),
      ),
    [lifecycle],
  );

  const shouldPrompt = isPromptDue(state);
  const startPrompt = useEffectEvent(unlockApp);
  useEffect(() => {
    if (shouldPrompt) startPrompt();
  }, [shouldPrompt]);

  return {
    state,
    isCovered:
      state.isLocked || (isLockEnabled && state.lifecycleState !== 'active'),
    trackedServices: useMemo(
      () => trackSystemUi(services, dispatch),
      [services],
    ),
    unlockApp,
  };
}
