import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useOverlayState} from '@/providers/OverlayProvider';

import {Button} from './Button';
import {Entrance} from './Entrance';
import {ModalLayer} from './ModalLayer';
import {Text} from './Text';

/** Shows the pending `requestConfirmation` call. */
export function ConfirmationDialog(): ReactNode {
  const {t} = useTranslation();
  const dialog = useOverlayState(state => state.dialog);
  if (!dialog) return null;

  return (
    <ModalLayer
      label={dialog.title}
      onDismiss={() => dialog.close(false)}
      className="justify-center px-7">
      <Entrance offsetY={12}>
        <View className="gap-2 rounded-summary border border-border bg-surface p-5">
          <Text role="heading" variant="heading">
            {dialog.title}
          </Text>
          <Text color="muted" className="mb-2">
            {dialog.message}
          </Text>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            onPress={() => dialog.close(true)}
          />
          <Button
            label={dialog.cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => dialog.close(false)}
          />
        </View>
      </Entrance>
    </ModalLayer>
  );
}
