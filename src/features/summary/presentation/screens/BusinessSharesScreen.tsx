import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Card,
  Notice,
  QueryContent,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {
  copyPreviousYearShares,
  listCategoryShares,
} from '../../data/businessShareRepository';
import {
  canCopyPreviousYear,
  type CategoryShare,
} from '../../domain/businessShare';
import {BusinessShareRow} from '../components/business/BusinessShareRow';
import {BusinessShareSheet} from '../components/business/BusinessShareSheet';

export function BusinessSharesScreen({
  route,
}: StaticScreenProps<{year: number}>): ReactNode {
  const {t} = useTranslation();
  const {year} = route.params;
  const [editedShare, setEditedShare] = useState<CategoryShare | null>(null);
  const query = useDatabaseQuery(['categoryShares', year], database =>
    listCategoryShares(database, year),
  );
  const copyShares = useDatabaseMutation(copyPreviousYearShares);
  const copyAction = {
    label: t('businessShares.copyFromYear', {year: year - 1}),
    onPress: () => copyShares(year),
  };

  return (
    <Screen header={<ScreenHeader title={t('businessShares.title')} />}>
      <QueryContent query={query}>
        {shares => (
          <>
            <Notice
              message={t('businessShares.explanation')}
              action={canCopyPreviousYear(shares) ? copyAction : undefined}
            />
            <SectionHeader title={t('businessShares.listTitle', {year})} />
            <Card>
              {shares.map(share => (
                <BusinessShareRow
                  key={share.category.id}
                  share={share}
                  onPress={() => setEditedShare(share)}
                />
              ))}
            </Card>
          </>
        )}
      </QueryContent>
      {editedShare && (
        <BusinessShareSheet
          year={year}
          share={editedShare}
          onClose={() => setEditedShare(null)}
        />
      )}
    </Screen>
  );
}
