import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ColorField, ControlledTextField, IconField} from '@/components/form';
import {EmojiCircle} from '@/components/ui';

import type {Account} from '../../domain/account';
import {
  ACCOUNT_ICONS,
  type AccountDraft,
  type AccountFormInput,
} from '../../domain/accountDraft';
import {
  getPaymentMethodAppearance,
  type PaymentMethod,
} from '../../domain/paymentMethod';
import {ControlledSignedAmountField} from './ControlledSignedAmountField';
import {LinkedMethodsField} from './LinkedMethodsField';

interface AccountFieldsProps {
  control: Control<AccountDraft, unknown, AccountFormInput>;
  account: Account | null;
  paymentMethods: PaymentMethod[];
}

export function AccountFields({
  control,
  account,
  paymentMethods,
}: AccountFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {field: icon, fieldState: iconState} = useController({
    control,
    name: 'icon',
  });
  const {field: color, fieldState: colorState} = useController({
    control,
    name: 'color',
  });
  const {field: methodIds} = useController({control, name: 'paymentMethodIds'});

  /** A new account with the initial icon and color takes those of its first payment method. */
  function linkPaymentMethods(ids: string[]): void {
    methodIds.onChange(ids);
    const method = paymentMethods.find(({id}) => id === ids[0]);
    if (account || !method || iconState.isDirty || colorState.isDirty) return;
    const appearance = getPaymentMethodAppearance(method);
    icon.onChange(appearance.icon);
    color.onChange(appearance.color);
  }

  return (
    <>
      <View className="flex-row gap-3">
        <EmojiCircle name={icon.value} color={color.value} size={72} />
        <ControlledTextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('accounts.namePlaceholder')}
          className="flex-1"
        />
      </View>
      <ControlledSignedAmountField
        control={control}
        name="openingBalance"
        label={t('accounts.openingBalance')}
        hint={t(
          account
            ? 'accounts.openingBalanceEditHint'
            : 'accounts.openingBalanceHint',
        )}
        placeholder="0"
        isInitiallyNegative={account !== null && account.openingBalance < 0}
      />
      <LinkedMethodsField
        paymentMethods={paymentMethods}
        value={methodIds.value}
        onChange={linkPaymentMethods}
      />
      <ColorField value={color.value} onChange={color.onChange} />
      <IconField
        options={ACCOUNT_ICONS.map(value => ({
          value,
          label: t(`icons.${value}`),
        }))}
        value={icon.value}
        onChange={icon.onChange}
      />
    </>
  );
}
