import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Button, EmptyState} from '@/components/ui';

interface CameraPromptProps {
  reason: 'undetermined' | 'denied' | 'unavailable';
  onAction(): unknown;
}

/** Replaces the viewfinder with the reason that the camera is off and the action that starts it. */
export function CameraPrompt({reason, onAction}: CameraPromptProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow">
      <EmptyState
        emoji={reason === 'undetermined' ? 'receipt' : 'camera'}
        title={t(`receiptCamera.${reason}.title`)}
        message={t(`receiptCamera.${reason}.message`)}
        className="grow justify-center">
        <Button
          label={t(`receiptCamera.${reason}.action`)}
          onPress={onAction}
        />
      </EmptyState>
    </ScrollView>
  );
}
