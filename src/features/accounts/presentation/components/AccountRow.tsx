import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmojiCircle, ListRow, Text} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';
import {formatYen} from '@/utils/money';

import type {AccountSummary} from '../../domain/account';

interface AccountRowProps {
  account: AccountSummary;
}

export function AccountRow({account}: AccountRowProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate} = useDateFormatter();
  const today = useToday();
  const {id, name, icon, color, balance, balanceToday, lastUsedDate} = account;

  function getSubtitle(): string {
    if (balanceToday !== balance) {
      return t('accounts.balanceToday', {amount: formatYen(balanceToday)});
    }
    if (lastUsedDate === null) return t('accounts.notUsed');
    if (lastUsedDate === today) return t('accounts.lastUsedToday');
    return t('accounts.lastUsed', {date: formatDate(lastUsedDate)});
  }

  return (
    <ListRow
      aria-label={[name, formatYen(balance), getSubtitle()].join(', ')}
      title={name}
      subtitle={getSubtitle()}
      leading={<EmojiCircle name={icon} color={color} />}
      trailing={<Text variant="bodyStrong">{formatYen(balance)}</Text>}
      onPress={() => navigate('AccountDetail', {accountId: id})}
    />
  );
}
