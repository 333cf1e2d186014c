import {useTranslation} from 'react-i18next';

import {useRequestConfirmation} from '@/providers/OverlayProvider';

/** The returned function resolves to whether the user chose to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useRequestConfirmation();
  return () =>
    requestConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    });
}
