import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Button, EmptyState} from '@/components/ui';

/** A scanned photo is read; an attached one is only stored. */
export type PhotoPurpose = 'scan' | 'attach';

interface CameraPromptProps {
  purpose: PhotoPurpose;
  reason: 'undetermined' | 'denied' | 'unavailable';
  onAction(): unknown;
}

/** Replaces the viewfinder with the reason that the camera is off and the action that starts it. */
export function CameraPrompt({
  purpose,
  reason,
  onAction,
}: CameraPromptProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow">
      <EmptyState
        emoji={reason === 'undetermined' ? 'receipt' : 'camera'}
        title={t(
          reason === 'undetermined'
            ? `receiptCamera.undetermined.titles.${purpose}`
            : `receiptCamera.${reason}.title`,
        )}
        message={t(`receiptCamera.${reason}.messages.${purpose}`)}
        className="grow justify-center">
        <Button
          label={t(`receiptCamera.${reason}.action`)}
          onPress={onAction}
        />
      </EmptyState>
    </ScrollView>
  );
}
