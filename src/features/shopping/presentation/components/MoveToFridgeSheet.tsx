import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Sheet, Text} from '@/components/ui';

import {useMoveForm, type MoveFormOptions} from '../hooks/useMoveForm';
import {MoveRow} from './MoveRow';

export function MoveToFridgeSheet(props: MoveFormOptions): ReactNode {
  const {t} = useTranslation();
  const {control, isDirty, storedItemCount, submitForm} = useMoveForm(props);

  return (
    <Sheet
      title={t('shopping.move.title')}
      hasUnsavedChanges={isDirty}
      onClose={props.onClose}>
      <View className="gap-2">
        <Text variant="caption" color="muted" className="px-1">
          {t('shopping.move.hint')}
        </Text>
        {props.items.map((item, index) => (
          <MoveRow key={item.id} control={control} index={index} />
        ))}
      </View>
      <Button
        label={
          storedItemCount > 0
            ? t('shopping.move.confirm', {itemCount: storedItemCount})
            : t('shopping.move.confirmRemoval')
        }
        onPress={submitForm}
      />
    </Sheet>
  );
}
