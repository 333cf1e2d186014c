import Trash from 'lucide-react-native/icons/trash';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, IconButton, Screen, ScreenHeader} from '@/components/ui';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  /** Stays visible above the Save button. */
  footer?: ReactNode;
  onSave(): unknown;
  /** Omit it for a record that has not been saved yet. */
  onDelete?(): unknown;
}

/** The frame of a record's form. Its children are spaced 16 points apart. */
export function FormScreen({
  title,
  footer,
  onSave,
  onDelete,
  children,
}: FormScreenProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader variant="close" title={title}>
          {onDelete && (
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              onPress={onDelete}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {footer}
          <Button label={t('common.save')} onPress={onSave} />
        </>
      }>
      <View className="gap-4">{children}</View>
    </Screen>
  );
}
