import FolderOpen from 'lucide-react-native/icons/folder-open';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, EmptyState} from '@/components/ui';
import {useShowDateInLedger} from '@/features/ledger/presentation/hooks/useLedgerTab';

import type {ImportState} from '../hooks/useCsvImport';

interface ImportStatusCardProps {
  state: Exclude<ImportState, {status: 'preview'}>;
  onChooseFiles(): Promise<void>;
}

export function ImportStatusCard({
  state,
  onChooseFiles,
}: ImportStatusCardProps): ReactNode {
  const {t} = useTranslation();
  const showDateInLedger = useShowDateInLedger();

  if (state.status === 'imported') {
    return (
      <EmptyState
        emoji="partyPopper"
        title={t('csvImport.imported', {count: state.summary.entryCount})}
        message={t('csvImport.importedMessage')}>
        <Button
          label={t('csvImport.showLedger')}
          onPress={() => showDateInLedger(state.summary.end)}
        />
        <Button
          variant="plain"
          label={t('csvImport.importMore')}
          onPress={onChooseFiles}
        />
      </EmptyState>
    );
  }
  if (state.status === 'failed') {
    return (
      <View role="alert">
        <EmptyState
          emoji="warning"
          title={t('csvImport.errorTitle')}
          message={state.message}>
          <Button
            icon={FolderOpen}
            label={t('csvImport.chooseOtherFiles')}
            onPress={onChooseFiles}
          />
        </EmptyState>
      </View>
    );
  }
  return (
    <EmptyState
      emoji="fileBox"
      title={t('csvImport.introTitle')}
      message={t('csvImport.introMessage')}>
      <Button
        icon={FolderOpen}
        label={t('csvImport.chooseFiles')}
        onPress={onChooseFiles}
      />
    </EmptyState>
  );
}
