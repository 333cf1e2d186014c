import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {OptionPicker} from '@/components/form';
import {EmojiCircle, Icon, Text} from '@/components/ui';
import {formatYen} from '@/utils/money';

import type {AccountSummary} from '../../domain/account';
import {toAccountOption} from '../toAccountOption';
import {MovementIcon} from './MovementIcon';

interface TransferAccountRowProps {
  label: string;
  accounts: AccountSummary[];
  value: string | null;
  hasError: boolean;
  onChange(accountId: string): void;
}

/** One side of a transfer: the account with its balance, which opens the picker. */
export function TransferAccountRow({
  label,
  accounts,
  value,
  hasError,
  onChange,
}: TransferAccountRowProps): ReactNode {
  const {t} = useTranslation();
  const account = accounts.find(({id}) => id === value);
  return (
    <OptionPicker
      label={label}
      options={accounts.map(toAccountOption)}
      value={value}
      className={`flex-row items-center gap-2.5 rounded-card border bg-surface px-3.5 py-4 ${hasError ? 'border-red' : 'border-border'}`}
      onChange={onChange}>
      {account ? (
        <EmojiCircle name={account.icon} color={account.color} />
      ) : (
        <MovementIcon icon={Wallet} />
      )}
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {account?.name ?? t('common.choose')}
        </Text>
      </View>
      {account && (
        <Text variant="label" color="muted">
          {formatYen(account.balance)}
        </Text>
      )}
      <Icon icon={ChevronsUpDown} color="muted" size={16} />
    </OptionPicker>
  );
}
