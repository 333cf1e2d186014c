import core from './core.json';
import settings from './settings.json';
import ledger from './ledger.json';
import accounts from './accounts.json';
import kitchen from './kitchen.json';
import summary from './summary.json';
import receipts from './receipts.json';
import backup from './backup.json';
import csv from './csv.json';

export default {
  ...core,
  ...settings,
  ...ledger,
  ...accounts,
  ...kitchen,
  ...summary,
  ...receipts,
  ...backup,
  ...csv,
};
