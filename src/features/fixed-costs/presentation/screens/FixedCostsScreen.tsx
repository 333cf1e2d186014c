import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  ScreenHeader,
} from '@/components/ui';

import {FixedRuleList} from '../components/FixedRuleList';
import {useFixedCosts} from '../hooks/useFixedCosts';

export function FixedCostsScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const query = useFixedCosts();
  const openNewRuleForm = (): void => navigate('FixedRuleForm');

  return (
    <Screen
      header={
        <ScreenHeader title={t('fixedCosts.title')}>
          <IconButton
            icon={Plus}
            label={t('fixedCosts.add')}
            onPress={openNewRuleForm}
          />
        </ScreenHeader>
      }>
      <QueryContent query={query}>
        {fixedCosts =>
          fixedCosts.rules.length > 0 ? (
            <FixedRuleList {...fixedCosts} />
          ) : (
            <EmptyState
              emoji="calendar"
              title={t('fixedCosts.emptyTitle')}
              message={t('fixedCosts.emptyMessage')}>
              <Button
                label={t('fixedCosts.addFirst')}
                icon={Plus}
                onPress={openNewRuleForm}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
