import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/ui';
import {
  useRequestConfirmation,
  useShowToast,
} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {resetShelfLifeRules} from '../../data/shelfLifeRepository';

export function ResetTableButton(): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const resetRules = useDatabaseMutation(resetShelfLifeRules);

  async function resetTable(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('shelfLife.resetAll.title'),
      message: t('shelfLife.resetAll.message'),
      confirmLabel: t('shelfLife.reset'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await resetRules();
    if (result.isSuccess) showToast({message: t('shelfLife.resetAll.done')});
  }

  return (
    <IconButton
      icon={RotateCcw}
      label={t('shelfLife.resetAll.action')}
      onPress={resetTable}
    />
  );
}
