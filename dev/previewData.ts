import {subDays} from 'date-fns/subDays';
import {clear} from 'idb-keyval';

import {loadSampleData} from './sampleData/loadSampleData';
import {SAMPLE_RECEIPT_AGE_DAYS} from './sampleData/receipt';
import {writeSampleReceipt} from './sampleReceipt';
import {createBrowserServices} from './services/createBrowserServices';
import {databaseStore, fileStore} from './services/indexedDbStores';

export const SAMPLE_PARAMETER = 'sample';
const SAMPLE_LOADED_KEY = 'preview.isSampleLoaded';

export function isSampleRequested(): boolean {
  return new URLSearchParams(location.search).has(SAMPLE_PARAMETER);
}

/** Replaces the records with the sample household, unless an earlier page load did so. */
export async function loadSampleOnce(): Promise<void> {
  if (localStorage.getItem(SAMPLE_LOADED_KEY)) return;
  await deleteRecords();
  const services = await createBrowserServices();
  const receiptImagePath = await writeSampleReceipt(
    services.fileSystem,
    subDays(services.clock.getNow(), SAMPLE_RECEIPT_AGE_DAYS),
  );
  await loadSampleData(services, {receiptImagePath});
  localStorage.setItem(SAMPLE_LOADED_KEY, 'true');
}

/** Restores the state of a new installation. */
export async function resetPreviewData(): Promise<void> {
  localStorage.clear();
  await deleteRecords();
}

async function deleteRecords(): Promise<void> {
  await Promise.all([clear(databaseStore), clear(fileStore)]);
}
