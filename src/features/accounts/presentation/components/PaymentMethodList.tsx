import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Card,
  EmojiCircle,
  ListRow,
  ReorderableList,
  Text,
} from '@/components/ui';
import {getPaymentMethodName} from '@/i18n/recordNames';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {reorderPaymentMethods} from '../../data/paymentMethodRepository';
import type {PaymentOptions} from '../../domain/accountDraft';
import {
  getPaymentMethodAppearance,
  type PaymentMethod,
} from '../../domain/paymentMethod';

interface PaymentMethodListProps extends PaymentOptions {
  isReordering: boolean;
  onEdit(method: PaymentMethod): void;
}

export function PaymentMethodList({
  paymentMethods,
  accounts,
  isReordering,
  onEdit,
}: PaymentMethodListProps): ReactNode {
  const {t} = useTranslation();
  const saveOrder = useDatabaseMutation(reorderPaymentMethods);
  const items = paymentMethods.map(method => ({
    ...getPaymentMethodAppearance(method),
    id: method.id,
    name: getPaymentMethodName(method, t),
    account: accounts.find(({id}) => id === method.defaultAccountId),
    method,
  }));

  if (isReordering)
    return <ReorderableList items={items} onReorder={saveOrder} />;
  return (
    <>
      <Card>
        {items.map(({id, name, icon, color, account, method}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={account?.name ?? t('fields.noAccount')}
            leading={<EmojiCircle name={icon} color={color} />}
            hasChevron
            onPress={() => onEdit(method)}
          />
        ))}
      </Card>
      <Text variant="caption" color="muted" className="px-1 pt-2">
        {t('paymentMethods.listHint')}
      </Text>
    </>
  );
}
