import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useUnsavedChangesGuard} from '@/components/form';
import type {ProgressRunner} from '@/components/ui';
import {useDatabase} from '@/providers/DatabaseContext';
import {useServices} from '@/providers/ServicesContext';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import type {PickedFile} from '@/services/documentPicker';
import type {ProgressListener} from '@/utils/progress';

import {applyImport, prepareImport} from '../../data/importRepository';
import {readCsvFiles, type CsvFiles} from '../../data/readCsvFiles';
import {
  changeMappingTarget,
  type EntrySummary,
  type ImportPlan,
} from '../../domain/importPlan';
import {formatFileError, formatRejectedFile} from '../formatFileError';

export type ImportState =
  | {status: 'idle'}
  | {status: 'failed'; message: string}
  | {status: 'preview'; files: CsvFiles; plan: ImportPlan; isEdited: boolean}
  | {status: 'imported'; summary: EntrySummary};

interface CsvImport {
  state: ImportState;
  chooseFiles(): Promise<void>;
  changeTarget(mappingKey: string, targetId: string | null): void;
  importEntries(): Promise<void>;
  resetState(): void;
}

export function useCsvImport({
  progress,
  runWithProgress,
}: ProgressRunner): CsvImport {
  const {t} = useTranslation();
  const {documentPicker, fileSystem} = useServices();
  const database = useDatabase();
  const today = useToday();
  const saveImport = useDatabaseMutation(applyImport);
  const [state, setState] = useState<ImportState>({status: 'idle'});
  useUnsavedChangesGuard(
    state.status === 'preview' && state.isEdited && progress === null,
  );

  async function loadPreview(
    pickedFiles: PickedFile[],
    onProgress: ProgressListener<'readFiles' | 'findDuplicates'>,
  ): Promise<ImportState> {
    const files = await readCsvFiles(fileSystem, pickedFiles, onProgress);
    if (files.parsedFiles.length === 0) {
      const messages = files.rejectedFiles.map(file =>
        formatRejectedFile(file, t),
      );
      return {status: 'failed', message: messages.join('\n\n')};
    }
    await onProgress('findDuplicates', 0);
    const plan = await prepareImport(database, files.parsedFiles, today);
    return {status: 'preview', files, plan, isEdited: false};
  }

  async function chooseFiles(): Promise<void> {
    try {
      const pickedFiles = await documentPicker.pickFiles({allowMultiple: true});
      if (pickedFiles.length === 0) return;
      resetState();
      setState(
        await runWithProgress(
          t('csvImport.readingTitle'),
          t('csvImport.readingSteps', {returnObjects: true}),
          onProgress => loadPreview(pickedFiles, onProgress),
        ),
      );
    } catch (error) {
      setState({status: 'failed', message: formatFileError(error, t)});
    }
  }

  function changeTarget(mappingKey: string, targetId: string | null): void {
    if (state.status !== 'preview') return;
    setState({
      ...state,
      plan: changeMappingTarget(state.plan, mappingKey, targetId),
      isEdited: true,
    });
  }

  async function importEntries(): Promise<void> {
    if (state.status !== 'preview' || !state.plan.summary) return;
    const result = await runWithProgress(
      t('csvImport.importingTitle'),
      t('csvImport.importingSteps', {returnObjects: true}),
      onProgress => saveImport(state.plan, onProgress),
    );
    if (result.isSuccess)
      setState({status: 'imported', summary: state.plan.summary});
  }

  function resetState(): void {
    setState({status: 'idle'});
  }

  return {state, chooseFiles, changeTarget, importEntries, resetState};
}
