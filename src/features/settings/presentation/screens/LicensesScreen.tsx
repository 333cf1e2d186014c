import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, ListRow, Screen, ScreenHeader, Text} from '@/components/ui';

import licenses from '../../data/licenses.json';

export function LicensesScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('about.licenses')} />}>
      <Text variant="label" color="muted" className="px-1 pb-3">
        {t('about.credits')}
      </Text>
      <Card className="py-1">
        {licenses.map(({name, license, copyrights}) => (
          <ListRow
            key={name}
            title={name}
            subtitle={[license, ...copyrights].join('\n')}
          />
        ))}
      </Card>
    </Screen>
  );
}
