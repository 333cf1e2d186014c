import type {PropsWithChildren, ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  ControlledAmountField,
  ControlledTextField,
  Field,
} from '@/components/form';
import {SegmentedControl} from '@/components/ui';
import {changeKind, getCategoryKind} from '@/features/ledger/domain/entry';
import type {
  EntryOptions,
  Payment,
} from '@/features/ledger/domain/entryOptions';
import {
  CategoryField,
  PaymentFields,
  PurposeControl,
} from '@/features/ledger/presentation/components/ClassificationFields';

import {
  FIXED_RULE_KINDS,
  type FixedRuleDraft,
} from '../../domain/fixedRuleDraft';
import type {FixedRuleControl} from '../hooks/useFixedRuleForm';

interface FixedRuleFieldsProps extends PropsWithChildren {
  control: FixedRuleControl;
  entryOptions: EntryOptions;
}

/** The fields that a rule copies into its entries. `children` follow the required ones. */
export function FixedRuleFields({
  control,
  entryOptions,
  children,
}: FixedRuleFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {field: kind} = useController({control, name: 'kind'});
  const {field: category, fieldState: categoryState} = useController({
    control,
    name: 'categoryId',
  });
  const {field: method} = useController({control, name: 'paymentMethodId'});
  const {field: account} = useController({control, name: 'accountId'});
  const {field: purpose} = useController({control, name: 'purpose'});
  const payment = {paymentMethodId: method.value, accountId: account.value};

  function selectKind(nextKind: FixedRuleDraft['kind']): void {
    const classification = changeKind(
      {
        ...payment,
        kind: kind.value,
        categoryId: category.value,
        purpose: purpose.value,
      },
      nextKind,
    );
    kind.onChange(nextKind);
    category.onChange(classification.categoryId);
    purpose.onChange(classification.purpose);
  }

  function changePayment({paymentMethodId, accountId}: Payment): void {
    method.onChange(paymentMethodId);
    account.onChange(accountId);
  }

  return (
    <>
      <SegmentedControl
        label={t('fields.kind')}
        options={FIXED_RULE_KINDS.map(value => ({
          value,
          label: t(`entryKinds.${value}`),
        }))}
        value={kind.value}
        onChange={selectKind}
      />
      <ControlledTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t(`fixedCosts.namePlaceholder.${kind.value}`)}
      />
      <ControlledAmountField
        control={control}
        name="amount"
        label={t('common.amount')}
      />
      <CategoryField
        entryOptions={entryOptions}
        kind={getCategoryKind(kind.value)}
        value={category.value}
        error={categoryState.error?.message}
        onChange={category.onChange}
      />
      {children}
      <PaymentFields
        entryOptions={entryOptions}
        value={payment}
        onChange={changePayment}
      />
      {purpose.value !== null && (
        <Field label={t('fields.purpose')}>
          <PurposeControl value={purpose.value} onChange={purpose.onChange} />
        </Field>
      )}
    </>
  );
}
