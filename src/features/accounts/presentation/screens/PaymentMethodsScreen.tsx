import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListEditorScreen, QueryContent} from '@/components/ui';

import type {PaymentMethod} from '../../domain/paymentMethod';
import {PaymentMethodList} from '../components/PaymentMethodList';
import {PaymentMethodSheet} from '../components/PaymentMethodSheet';
import {usePaymentOptions} from '../hooks/usePaymentOptions';

export function PaymentMethodsScreen(): ReactNode {
  const {t} = useTranslation();
  const query = usePaymentOptions();
  const [sheet, setSheet] = useState<{method: PaymentMethod | null} | null>(
    null,
  );

  return (
    <>
      <ListEditorScreen
        title={t('paymentMethods.title')}
        addLabel={t('paymentMethods.add')}
        onAdd={() => setSheet({method: null})}>
        {isReordering => (
          <QueryContent query={query}>
            {paymentOptions => (
              <PaymentMethodList
                {...paymentOptions}
                isReordering={isReordering}
                onEdit={method => setSheet({method})}
              />
            )}
          </QueryContent>
        )}
      </ListEditorScreen>
      {sheet && query.data && (
        <PaymentMethodSheet
          {...query.data}
          method={sheet.method}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
