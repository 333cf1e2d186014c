import {openDatabase} from '@/database/database';
import {selectLanguage} from '@/i18n/createI18n';
import type {Services} from '@/services/services';
import {getCalendarMonth, shiftMonth, toIsoDate} from '@/utils/dates';

import {addSampleBudgets} from './budgets';
import {addSampleKitchen} from './kitchen';
import {addSampleLedger} from './ledger';
import {addSamplePresets} from './presets';
import {addSampleReceipt} from './receipt';

interface SampleDataOptions {
  receiptImagePath: string;
}

/** Fills an empty database with a year of one household's records, ending today. */
export async function loadSampleData(
  services: Services,
  {receiptImagePath}: SampleDataOptions,
): Promise<void> {
  const today = toIsoDate(services.clock.getNow());
  const startDate = `${shiftMonth(getCalendarMonth(today), -12)}-01`;
  const language = selectLanguage(services.device.getLanguageCodes());
  const localize = (english: string, japanese: string): string =>
    language === 'ja' ? japanese : english;

  const database = await openDatabase(services.sqlEngine);
  await database.transaction().execute(async transaction => {
    const context = {transaction, services, today, startDate, localize};
    await addSampleLedger(context);
    await addSamplePresets(context);
    await addSampleBudgets(context);
    await addSampleKitchen(context);
    await addSampleReceipt(context, receiptImagePath);
  });
  await database.destroy();
}
