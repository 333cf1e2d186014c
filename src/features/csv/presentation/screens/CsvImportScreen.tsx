import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  IconButton,
  ProgressOverlay,
  Screen,
  ScreenHeader,
  useProgress,
} from '@/components/ui';

import {ImportHistory} from '../components/ImportHistory';
import {ImportPreview} from '../components/ImportPreview';
import {ImportSources} from '../components/ImportSources';
import {ImportStatusCard} from '../components/ImportStatusCard';
import {useCsvImport} from '../hooks/useCsvImport';
import {useUndoImport} from '../hooks/useUndoImport';

export function CsvImportScreen(): ReactNode {
  const {t} = useTranslation();
  const progressRunner = useProgress();
  const {state, chooseFiles, changeTarget, importEntries, resetState} =
    useCsvImport(progressRunner);
  const requestUndo = useUndoImport(progressRunner, resetState);

  return (
    <ProgressOverlay progress={progressRunner.progress}>
      {state.status === 'preview' ? (
        <Screen
          isScrollable={false}
          header={
            <ScreenHeader title={t('csvImport.title')}>
              {state.plan.summary && (
                <IconButton
                  icon={FolderOpen}
                  label={t('csvImport.chooseOtherFiles')}
                  onPress={chooseFiles}
                />
              )}
            </ScreenHeader>
          }
          footer={
            state.plan.summary ? (
              <Button
                label={t('csvImport.import', {
                  count: state.plan.summary.entryCount,
                })}
                onPress={importEntries}
              />
            ) : (
              <Button
                label={t('csvImport.chooseOtherFiles')}
                onPress={chooseFiles}
              />
            )
          }>
          <ImportPreview
            files={state.files}
            plan={state.plan}
            onChangeTarget={changeTarget}
          />
        </Screen>
      ) : (
        <Screen header={<ScreenHeader title={t('csvImport.title')} />}>
          <ImportStatusCard state={state} onChooseFiles={chooseFiles} />
          <ImportHistory onUndo={requestUndo} />
          <ImportSources />
        </Screen>
      )}
    </ProgressOverlay>
  );
}
