import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, EmptyState, ListRow, Text} from '@/components/ui';
import {formatYen} from '@/utils/money';

import {MovementIcon} from './MovementIcon';

interface MovementListFooterProps {
  openingBalance: number;
  isEmpty: boolean;
}

/** Ends the history with the amount that the running balance starts from. */
export function MovementListFooter({
  openingBalance,
  isEmpty,
}: MovementListFooterProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <View className="mt-3.5 gap-3.5">
      <Card>
        <ListRow
          title={t('accounts.openingBalance')}
          leading={<MovementIcon icon={Flag} />}
          trailing={
            <Text variant="bodyStrong">{formatYen(openingBalance)}</Text>
          }
        />
      </Card>
      {isEmpty && (
        <EmptyState
          emoji="ledger"
          title={t('accounts.noMovementsTitle')}
          message={t('accounts.noMovementsMessage')}>
          <Button
            label={t('accounts.addEntry')}
            icon={Plus}
            onPress={() => navigate('EntryForm')}
          />
        </EmptyState>
      )}
    </View>
  );
}
