import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton, QueryContent, Screen, ScreenHeader} from '@/components/ui';

import {AccountOverview} from '../components/AccountOverview';
import {MovementList} from '../components/MovementList';
import {useAccountSummaries} from '../hooks/useAccountSummaries';

export function AccountDetailScreen({
  route,
}: StaticScreenProps<{accountId: string}>): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const query = useAccountSummaries();
  const {accountId} = route.params;
  // Undefined while loading, and while the screen closes after the account is deleted.
  const account = query.data?.find(({id}) => id === accountId);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={account?.name ?? t('fields.account')}>
          <IconButton
            icon={Pencil}
            label={t('accounts.edit')}
            onPress={() => navigate('AccountForm', {accountId})}
          />
        </ScreenHeader>
      }>
      <QueryContent query={query} className="px-5">
        {accounts =>
          account && (
            <MovementList
              account={account}
              header={
                <AccountOverview
                  account={account}
                  canTransfer={accounts.length > 1}
                />
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
