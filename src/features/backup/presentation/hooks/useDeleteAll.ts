import {useTranslation} from 'react-i18next';

import {type Progress, useProgress} from '@/components/ui';
import {useDatabase} from '@/providers/DatabaseContext';
import {
  useRequestConfirmation,
  useShowToast,
} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useSettingsStore} from '@/providers/SettingsProvider';

import {deleteAllData} from '../../data/deleteAllData';
import {useResetScreens} from './useResetScreens';

interface DeleteAll {
  progress: Progress | null;
  /** Asks for confirmation first. */
  requestDeletion(): Promise<void>;
}

export function useDeleteAll(): DeleteAll {
  const {t} = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const settingsStore = useSettingsStore();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const resetScreens = useResetScreens();
  const {progress, runWithProgress} = useProgress();

  function deleteData(): Promise<void> {
    return runWithProgress(
      t('deleteAll.progressTitle'),
      t('deleteAll.steps', {returnObjects: true}),
      async onProgress => {
        const {isComplete} = await deleteAllData(
          database,
          services,
          settingsStore,
          onProgress,
        );
        await resetScreens({
          messageKey: isComplete ? 'deleteAll.done' : 'deleteAll.incomplete',
          isError: !isComplete,
        });
      },
    );
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteAll.confirmation.title'),
      message: t('deleteAll.confirmation.message'),
      confirmLabel: t('deleteAll.confirmation.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteData().catch(() =>
      showToast({message: t('deleteAll.failed'), isError: true}),
    );
  }

  return {progress, requestDeletion};
}
