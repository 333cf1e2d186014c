import Banknote from 'lucide-react-native/icons/banknote';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SelectField, type FieldProps} from '@/components/form';
import {SegmentedControl} from '@/components/ui';
import {PURPOSES, type CategoryKind, type Purpose} from '@/database/enums';
import {getCategoryName, getPaymentMethodName} from '@/i18n/recordNames';

import {
  selectPayment,
  type EntryOptions,
  type Payment,
} from '../../domain/entryOptions';

interface ClassificationFieldProps extends Partial<FieldProps> {
  entryOptions: EntryOptions;
}

interface CategoryFieldProps extends ClassificationFieldProps {
  kind: CategoryKind;
  value: string | null;
  onChange(categoryId: string): void;
}

export function CategoryField({
  entryOptions,
  kind,
  ...props
}: CategoryFieldProps): ReactNode {
  const {t} = useTranslation();
  const options = entryOptions.categories
    .filter(category => category.kind === kind)
    .map(category => ({
      value: category.id,
      label: getCategoryName(category, t),
    }));
  return (
    <SelectField
      label={t('fields.category')}
      icon={Tag}
      options={options}
      {...props}
    />
  );
}

interface PaymentFieldsProps extends ClassificationFieldProps {
  value: Payment;
  hasIcons?: boolean;
  onChange(payment: Payment): void;
}

/** Two sibling fields. Choosing a payment method also selects its default account. */
export function PaymentFields({
  entryOptions,
  value,
  hasIcons = true,
  onChange,
  ...props
}: PaymentFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {paymentMethodId, accountId} = value;
  const methodOptions = entryOptions.paymentMethods.map(method => ({
    value: method.id,
    label: getPaymentMethodName(method, t),
  }));
  const accountOptions = entryOptions.accounts.map(account => ({
    value: account.id,
    label: account.name,
  }));

  return (
    <>
      <SelectField
        label={t('fields.paymentMethod')}
        icon={hasIcons ? Banknote : undefined}
        options={methodOptions}
        value={paymentMethodId}
        onChange={id => onChange(selectPayment(entryOptions, id))}
        {...props}
      />
      <SelectField
        label={t('fields.account')}
        icon={hasIcons ? Wallet : undefined}
        options={[
          {value: null, label: t('fields.noAccount')},
          ...accountOptions,
        ]}
        value={accountId}
        onChange={id => onChange({paymentMethodId, accountId: id})}
        {...props}
      />
    </>
  );
}

interface PurposeControlProps {
  value: Purpose;
  onChange(purpose: Purpose): void;
  className?: string;
}

export function PurposeControl(props: PurposeControlProps): ReactNode {
  const {t} = useTranslation();
  const options = PURPOSES.map(value => ({
    value,
    label: t(`purposes.${value}`),
  }));
  return (
    <SegmentedControl
      label={t('fields.purpose')}
      options={options}
      {...props}
    />
  );
}
