import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, ProgressOverlay, Screen, ScreenHeader} from '@/components/ui';

import {RestoreIntroduction} from '../components/RestoreIntroduction';
import {RestorePreview} from '../components/RestorePreview';
import {useRestoreBackup} from '../hooks/useRestoreBackup';

export function RestoreScreen(): ReactNode {
  const {t} = useTranslation();
  const {
    progress,
    openedBackup,
    errorMessage,
    isChoosingFile,
    chooseFile,
    requestRestore,
  } = useRestoreBackup();
  const header = <ScreenHeader title={t('restore.title')} />;

  // The keys reset the scroll position when the content changes.
  return (
    <ProgressOverlay progress={progress}>
      {openedBackup ? (
        <Screen
          key={openedBackup.workingDirectory}
          header={header}
          footer={
            <Button
              label={t('restore.action')}
              disabled={isChoosingFile}
              onPress={requestRestore}
            />
          }>
          <RestorePreview openedBackup={openedBackup} />
          <Button
            className="mt-2"
            variant="plain"
            label={t('restore.chooseAnotherFile')}
            isBusy={isChoosingFile}
            onPress={chooseFile}
          />
        </Screen>
      ) : (
        <Screen key="introduction" header={header}>
          <RestoreIntroduction
            errorMessage={errorMessage}
            isChoosingFile={isChoosingFile}
            onChooseFile={chooseFile}
          />
        </Screen>
      )}
    </ProgressOverlay>
  );
}
