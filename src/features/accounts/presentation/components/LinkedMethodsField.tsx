import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Field} from '@/components/form';
import {Chip} from '@/components/ui';
import {getPaymentMethodName} from '@/i18n/recordNames';

import type {PaymentMethod} from '../../domain/paymentMethod';

interface LinkedMethodsFieldProps {
  paymentMethods: PaymentMethod[];
  value: string[];
  onChange(paymentMethodIds: string[]): void;
}

/** Selects the payment methods that have the edited account as their default. */
export function LinkedMethodsField({
  paymentMethods,
  value,
  onChange,
}: LinkedMethodsFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Field
      label={t('accounts.linkedMethods')}
      hint={t('accounts.linkedMethodsHint')}>
      <View className="flex-row flex-wrap gap-2">
        {paymentMethods.map(method => {
          const isSelected = value.includes(method.id);
          const otherIds = value.filter(id => id !== method.id);
          return (
            <Chip
              key={method.id}
              role="checkbox"
              label={getPaymentMethodName(method, t)}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? otherIds : [...otherIds, method.id])
              }
            />
          );
        })}
      </View>
    </Field>
  );
}
