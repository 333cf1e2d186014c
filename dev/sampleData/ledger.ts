import {addSampleAccounts} from './accounts';
import {addSampleEntries} from './entries';
import {addSampleFixedRules} from './fixedRules';
import type {SampleContext} from './sampleContext';
import {addSampleTransfers} from './transfers';

export async function addSampleLedger(context: SampleContext): Promise<void> {
  const accounts = await addSampleAccounts(context);
  await addSampleFixedRules(context, accounts);
  await addSampleEntries(context, accounts);
  await addSampleTransfers(context, accounts);
}
