import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, View} from 'react-native';

import {Button, Icon, Notice, Text, useBackButton} from '@/components/ui';

import type {LockState} from '../../domain/lockState';

interface LockScreenProps {
  prompt: LockState['prompt'];
  onRetry(): Promise<void>;
}

export function LockScreen({prompt, onRetry}: LockScreenProps): ReactNode {
  const {t} = useTranslation();
  // Back leaves the app instead of reaching the hidden screens.
  useBackButton(BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View className="flex-1 justify-between pb-6 pt-2">
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={Lock} color="muted" size={16} />
        <Text color="muted">{t('lock.locked')}</Text>
      </View>
      <View className="gap-3">
        {prompt === 'failed' && (
          <Notice variant="warning" message={t('lock.failed')} />
        )}
        {(prompt === 'failed' || prompt === 'cancelled') && (
          <Button icon={ScanFace} label={t('common.retry')} onPress={onRetry} />
        )}
      </View>
    </View>
  );
}
