import {useQuery} from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/form';
import {IconTile, useExclusiveAction} from '@/components/ui';
import {useShowToast} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useSetting, useUpdateSettings} from '@/providers/SettingsProvider';
import {useForegroundEffect} from '@/providers/useForegroundEffect';

export function LockSettingRow(): ReactNode {
  const {t} = useTranslation();
  const {authenticator} = useServices();
  const showToast = useShowToast();
  const updateSettings = useUpdateSettings();
  const isLockEnabled = useSetting('lockEnabled');
  const {data: availability = 'available', refetch} = useQuery({
    queryKey: ['authenticationAvailability'],
    queryFn: () => authenticator.getAvailability(),
  });
  useForegroundEffect(refetch);

  // No prompt can succeed after the device passcode is removed.
  const canDisableWithoutPrompt =
    isLockEnabled && availability === 'passcodeNotSet';

  const toggleLock = useExclusiveAction(async () => {
    const result = canDisableWithoutPrompt
      ? 'success'
      : await authenticator.authenticate({
          message: t('lock.changePrompt'),
          cancelLabel: t('common.cancel'),
        });
    if (result === 'success')
      await updateSettings({lockEnabled: !isLockEnabled});
    if (result === 'failed')
      showToast({message: t('lock.failed'), isError: true});
  });

  return (
    <SwitchRow
      label={t('lock.setting')}
      description={t(`lock.availability.${availability}`)}
      leading={<IconTile icon={ScanFace} />}
      value={isLockEnabled}
      disabled={availability !== 'available' && !canDisableWithoutPrompt}
      onChange={toggleLock}
    />
  );
}
