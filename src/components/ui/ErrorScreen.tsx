import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {Text} from './Text';

interface ErrorScreenProps {
  title: string;
  message: string;
  error: Error;
  onRetry(): unknown;
}

export function ErrorScreen({
  title,
  message,
  error,
  onRetry,
}: ErrorScreenProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        emoji="warning"
        title={title}
        message={message}
        className="mt-24">
        <Text
          selectable
          variant="caption"
          color="muted"
          className="mb-2 rounded-control bg-neutral-fill p-3">
          {error.message}
        </Text>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
