import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, EmojiCircle, ListRow, SectionHeader, Text} from '@/components/ui';
import {getPaymentMethodAppearance} from '@/features/accounts/domain/paymentMethod';
import {getPaymentMethodName} from '@/i18n/recordNames';
import {formatYen} from '@/utils/money';

import type {PaymentMethodTotal} from '../../../domain/monthSummary';

interface PaymentMethodSectionProps {
  totals: readonly PaymentMethodTotal[];
  onPressPaymentMethod(paymentMethodId: string): void;
}

export function PaymentMethodSection({
  totals,
  onPressPaymentMethod,
}: PaymentMethodSectionProps): ReactNode {
  const {t} = useTranslation();
  if (totals.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('summary.byPaymentMethod')} />
      <Card>
        {totals.map(({paymentMethod, spending, entryCount}) => {
          const {icon, color} = getPaymentMethodAppearance(paymentMethod);
          return (
            <ListRow
              key={paymentMethod.id}
              title={getPaymentMethodName(paymentMethod, t)}
              subtitle={t('entryFilter.entryCount', {count: entryCount})}
              leading={<EmojiCircle name={icon} color={color} />}
              trailing={<Text variant="bodyStrong">{formatYen(spending)}</Text>}
              onPress={() => onPressPaymentMethod(paymentMethod.id)}
            />
          );
        })}
      </Card>
    </>
  );
}
