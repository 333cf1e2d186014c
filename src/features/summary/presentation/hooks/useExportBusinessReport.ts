import {useTranslation} from 'react-i18next';

import {useAppMutation, type Mutation} from '@/providers/useAppMutation';
import {useShareCsv} from '@/providers/useShareCsv';

import type {BusinessReport} from '../../domain/businessReport';
import {buildBusinessReportCsv} from '../../domain/businessReportCsv';

export function useExportBusinessReport(): Mutation<[BusinessReport], void> {
  const {t} = useTranslation();
  const shareCsv = useShareCsv();
  return useAppMutation(
    (report: BusinessReport) =>
      shareCsv(
        `okatte-business-${report.year}.csv`,
        buildBusinessReportCsv(report, t),
      ),
    'errors.exportFailed',
  );
}
