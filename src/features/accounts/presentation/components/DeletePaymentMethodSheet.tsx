import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DeleteRecordSheet} from '@/components/form';
import {countReferences} from '@/database/entryReferences';
import {getPaymentMethodName} from '@/i18n/recordNames';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {deletePaymentMethod} from '../../data/paymentMethodRepository';
import type {PaymentMethod} from '../../domain/paymentMethod';

interface DeletePaymentMethodSheetProps {
  method: PaymentMethod;
  paymentMethods: PaymentMethod[];
  onDeleted(): void;
  onClose(): void;
}

export function DeletePaymentMethodSheet({
  method,
  paymentMethods,
  ...props
}: DeletePaymentMethodSheetProps): ReactNode {
  const {t} = useTranslation();
  const runDelete = useDatabaseMutation(deletePaymentMethod);
  const referencesQuery = useDatabaseQuery(
    ['paymentMethodReferences', method.id],
    database => countReferences(database, 'paymentMethodId', method.id),
  );

  return (
    <DeleteRecordSheet
      name={getPaymentMethodName(method, t)}
      referencesQuery={referencesQuery}
      targets={paymentMethods
        .filter(other => other.id !== method.id)
        .map(other => ({
          value: other.id,
          label: getPaymentMethodName(other, t),
        }))}
      messages={{
        unused: t('paymentMethods.deleteUnused'),
        inUse: t('paymentMethods.deleteInUse'),
        blocked: t('paymentMethods.deleteBlocked'),
      }}
      onDelete={targetId => runDelete(method.id, targetId)}
      {...props}
    />
  );
}
