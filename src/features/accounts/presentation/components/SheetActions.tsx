import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui';

interface SheetActionsProps {
  onSave(): unknown;
  onDelete?(): unknown;
}

export function SheetActions({onSave, onDelete}: SheetActionsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      {onDelete && (
        <Button
          label={t('common.delete')}
          variant="destructive"
          className="min-w-24"
          onPress={onDelete}
        />
      )}
      <Button label={t('common.save')} className="flex-1" onPress={onSave} />
    </View>
  );
}
