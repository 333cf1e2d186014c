import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  CardSegment,
  SCREEN_SCROLL_PROPS,
  SegmentedControl,
} from '@/components/ui';

import type {CsvFiles} from '../../data/readCsvFiles';
import type {ImportPlan} from '../../domain/importPlan';
import {useSkippedRows} from '../hooks/useSkippedRows';
import {FileList} from './FileList';
import {ImportOverview} from './ImportOverview';
import {MappingList} from './MappingList';
import {SkippedRowItem} from './SkippedRowItem';
import {SkipReasonPicker} from './SkipReasonPicker';

const SECTIONS = ['mappings', 'skippedRows', 'files'] as const;

interface ImportPreviewProps {
  files: CsvFiles;
  plan: ImportPlan;
  onChangeTarget(mappingKey: string, targetId: string | null): void;
}

export function ImportPreview({
  files,
  plan,
  onChangeTarget,
}: ImportPreviewProps): ReactNode {
  const {t} = useTranslation();
  const {groups, selectedGroup, invalidRowCount, selectReason} = useSkippedRows(
    plan.skippedRows,
  );
  const itemCounts = {
    mappings: plan.mappings.length,
    skippedRows: plan.skippedRows.length,
    files: files.parsedFiles.length,
  };
  const sections = SECTIONS.filter(section => itemCounts[section] > 0);
  const [section, setSection] = useState(sections[0]);
  const visibleGroup = section === 'skippedRows' ? selectedGroup : undefined;
  const rows = visibleGroup?.rows ?? [];

  const header = (
    <>
      <ImportOverview
        plan={plan}
        rejectedFiles={files.rejectedFiles}
        invalidRowCount={invalidRowCount}
      />
      {sections.length > 1 && (
        <SegmentedControl
          label={t('csvImport.sectionsLabel')}
          options={sections.map(value => ({
            value,
            label: t(`csvImport.sections.${value}`, {total: itemCounts[value]}),
          }))}
          value={section}
          onChange={setSection}
        />
      )}
      {section === 'mappings' && (
        <MappingList mappings={plan.mappings} onChangeTarget={onChangeTarget} />
      )}
      {section === 'files' && <FileList files={files.parsedFiles} />}
      {visibleGroup && (
        <SkipReasonPicker
          groups={groups}
          selectedReason={visibleGroup.reason}
          onSelect={selectReason}
        />
      )}
    </>
  );

  return (
    <FlashList
      {...SCREEN_SCROLL_PROPS}
      data={rows}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <SkippedRowItem
            row={item}
            hasFileName={files.parsedFiles.length > 1}
          />
        </CardSegment>
      )}
    />
  );
}
