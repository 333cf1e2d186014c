import {CsvExportScreen} from './screens/CsvExportScreen';
import {CsvImportScreen} from './screens/CsvImportScreen';

export const CSV_ROUTES = {
  CsvExport: CsvExportScreen,
  CsvImport: CsvImportScreen,
};
