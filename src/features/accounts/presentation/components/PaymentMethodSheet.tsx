import {zodResolver} from '@hookform/resolvers/zod';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  ControlledSelectField,
  ControlledTextField,
  SheetActions,
} from '@/components/form';
import {Sheet} from '@/components/ui';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {
  createPaymentMethod,
  updatePaymentMethod,
} from '../../data/paymentMethodRepository';
import type {PaymentOptions} from '../../domain/accountDraft';
import type {PaymentMethod} from '../../domain/paymentMethod';
import {
  buildPaymentMethodDraft,
  createPaymentMethodSchema,
} from '../../domain/paymentMethodDraft';
import {toAccountOption} from '../toAccountOption';
import {DeletePaymentMethodSheet} from './DeletePaymentMethodSheet';

interface PaymentMethodSheetProps extends PaymentOptions {
  /** Null for a new payment method. */
  method: PaymentMethod | null;
  onClose(): void;
}

export function PaymentMethodSheet({
  method,
  paymentMethods,
  accounts,
  onClose,
}: PaymentMethodSheetProps): ReactNode {
  const {t} = useTranslation();
  const runCreate = useDatabaseMutation(createPaymentMethod);
  const runUpdate = useDatabaseMutation(updatePaymentMethod);
  const [isDeleting, setIsDeleting] = useState(false);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: buildPaymentMethodDraft(method, t),
    resolver: zodResolver(createPaymentMethodSchema(method, paymentMethods, t)),
  });

  const submitForm = handleSubmit(async input => {
    const result = await (method
      ? runUpdate(method.id, input)
      : runCreate(input));
    if (result.isSuccess) onClose();
  });

  return (
    <>
      <Sheet
        title={t(method ? 'paymentMethods.edit' : 'paymentMethods.new')}
        hasUnsavedChanges={formState.isDirty}
        onClose={onClose}>
        <ControlledTextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('paymentMethods.namePlaceholder')}
        />
        <ControlledSelectField
          control={control}
          name="defaultAccountId"
          label={t('paymentMethods.defaultAccount')}
          hint={t('paymentMethods.defaultAccountHint')}
          icon={Wallet}
          options={[
            {value: null, label: t('fields.noAccount')},
            ...accounts.map(toAccountOption),
          ]}
        />
        <SheetActions
          onSave={submitForm}
          onDelete={method ? () => setIsDeleting(true) : undefined}
        />
      </Sheet>
      {method && isDeleting && (
        <DeletePaymentMethodSheet
          method={method}
          paymentMethods={paymentMethods}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
