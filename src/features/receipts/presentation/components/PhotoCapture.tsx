import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Notice} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';

import {useReceiptPhoto} from '../hooks/useReceiptPhoto';
import {CameraPanel} from './CameraPanel';
import type {PhotoPurpose} from './CameraPrompt';

interface PhotoCaptureProps {
  purpose: PhotoPurpose;
  /** A second button, beside the one that picks a photo. */
  secondaryAction?: ReactNode;
  onStored(imageFileName: string): unknown;
}

/** Takes or picks a receipt photo. Fills its parent. */
export function PhotoCapture({
  purpose,
  secondaryAction,
  onStored,
}: PhotoCaptureProps): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const {isBusy, failure, takePhoto, pickPhoto} = useReceiptPhoto(onStored);
  const settingsAction = {
    label: t('receiptCamera.denied.action'),
    onPress: (): Promise<void> => device.openSettings(),
  };

  return (
    <View className="flex-1 gap-3">
      <CameraPanel purpose={purpose} isBusy={isBusy} onCapture={takePhoto} />
      {failure && (
        <Notice
          variant="error"
          message={t(`receiptCamera.failures.${failure}`)}
          action={failure === 'photoAccessDenied' ? settingsAction : undefined}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label={t('receiptCamera.choosePhoto')}
          icon={secondaryAction ? undefined : Images}
          variant="tonal"
          isBusy={isBusy}
          className="shrink grow"
          onPress={pickPhoto}
        />
        {secondaryAction}
      </View>
    </View>
  );
}
