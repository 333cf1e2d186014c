import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui';

interface SheetActionsProps {
  deleteLabel?: string;
  onSave(): unknown;
  /** Omit it for a record that has not been saved yet. */
  onDelete?(): unknown;
}

export function SheetActions({
  deleteLabel,
  onSave,
  onDelete,
}: SheetActionsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {onDelete && (
        <Button
          label={deleteLabel ?? t('common.delete')}
          variant="destructive"
          className="grow"
          onPress={onDelete}
        />
      )}
      <Button label={t('common.save')} className="grow-[4]" onPress={onSave} />
    </View>
  );
}
