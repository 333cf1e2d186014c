import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  AnimatedList,
  Button,
  CardSegment,
  EmptyState,
  IconButton,
  ListRow,
  QueryContent,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import {FoodIcon} from '@/features/shelf-life/presentation/components/FoodIcon';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {listStaples} from '../../data/stapleRepository';
import type {Staple} from '../../domain/shoppingItem';
import {StapleSheet} from '../components/StapleSheet';

export function StaplesScreen(): ReactNode {
  const {t} = useTranslation();
  const staplesQuery = useDatabaseQuery(['staples'], listStaples);
  const [sheet, setSheet] = useState<{staple: Staple | null} | null>(null);
  const addStaple = (): void => setSheet({staple: null});

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('staples.title')}>
          <IconButton icon={Plus} label={t('common.add')} onPress={addStaple} />
        </ScreenHeader>
      }>
      <QueryContent query={staplesQuery} className="px-5">
        {staples => (
          <AnimatedList
            rows={staples.map(staple => ({key: staple.id, staple}))}
            renderRow={({staple}) => (
              <CardSegment
                isFirst={staple === staples[0]}
                isLast={staple === staples.at(-1)}>
                <ListRow
                  title={staple.name}
                  subtitle={staple.defaultQuantity || undefined}
                  leading={
                    <FoodIcon name={staple.name} fallback="shoppingBags" />
                  }
                  hasChevron
                  onPress={() => setSheet({staple})}
                />
              </CardSegment>
            )}
            emptyState={
              <EmptyState
                emoji="star"
                title={t('staples.emptyTitle')}
                message={t('staples.hint')}>
                <Button
                  label={t('staples.addTitle')}
                  icon={Plus}
                  onPress={addStaple}
                />
              </EmptyState>
            }
            footer={
              staples.length > 0 ? (
                <Text variant="caption" color="muted" className="px-1 pt-2">
                  {t('staples.hint')}
                </Text>
              ) : undefined
            }
          />
        )}
      </QueryContent>
      {sheet && (
        <StapleSheet
          staple={sheet.staple}
          staples={staplesQuery.data ?? []}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
