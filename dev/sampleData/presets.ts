import {getEntryOptions} from '@/features/ledger/data/entryOptionsRepository';
import {createPreset} from '@/features/ledger/data/presetRepository';
import {selectPayment} from '@/features/ledger/domain/entryOptions';

import type {SampleContext} from './sampleContext';

/** Runs after the accounts exist, so that each preset gets its payment method's account. */
export async function addSamplePresets({
  transaction,
  localize,
}: SampleContext): Promise<void> {
  const entryOptions = await getEntryOptions(transaction);
  const presets = [
    {
      name: localize('Lunch', 'ランチ'),
      amount: 800,
      categoryId: 'eatingOut',
      paymentMethodId: 'eMoney',
    },
    {
      name: localize('Coffee', 'コーヒー'),
      amount: 420,
      categoryId: 'eatingOut',
      paymentMethodId: 'cash',
    },
    {
      name: localize('Groceries', 'スーパー'),
      amount: null,
      categoryId: 'food',
      paymentMethodId: 'card',
    },
  ];
  for (const preset of presets) {
    await createPreset(transaction, {
      ...preset,
      ...selectPayment(entryOptions, preset.paymentMethodId),
      kind: 'expense',
      purpose: 'living',
      note: preset.name,
    });
  }
}
