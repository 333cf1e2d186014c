import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState} from '@/components/ui';

export function NoPresets({onAdd}: {onAdd(): void}): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      emoji="bookmark"
      title={t('presets.emptyTitle')}
      message={t('presets.emptyMessage')}>
      <Button icon={Plus} label={t('presets.add')} onPress={onAdd} />
    </EmptyState>
  );
}
