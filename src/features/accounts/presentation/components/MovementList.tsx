import {useNavigation} from '@react-navigation/native';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Badge,
  CardSegment,
  QueryContent,
  SCREEN_SCROLL_PROPS,
  SectionHeader,
} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';
import type {IsoDate} from '@/utils/dates';
import {useNextPageLoader} from '@/utils/useNextPageLoader';

import type {Account} from '../../domain/account';
import type {Movement} from '../../domain/movement';
import {useMovements} from '../hooks/useMovements';
import {AdjustmentSheet} from './AdjustmentSheet';
import {MovementListFooter} from './MovementListFooter';
import {MovementRow} from './MovementRow';

function DateHeader({date}: {date: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const {formatDateWithWeekday} = useDateFormatter();
  const today = useToday();
  const dateText = formatDateWithWeekday(date);
  return (
    <SectionHeader
      title={
        date === today ? t('ledger.todayHeading', {date: dateText}) : dateText
      }
      trailing={
        date > today && <Badge label={t('accounts.upcoming')} color="primary" />
      }
    />
  );
}

interface MovementListProps {
  account: Account;
  header: ReactElement;
}

export function MovementList({account, header}: MovementListProps): ReactNode {
  const {navigate} = useNavigation();
  const query = useMovements(account.id);
  const loadNextPage = useNextPageLoader(query);
  const [adjustment, setAdjustment] = useState<Movement | null>(null);
  const movements = query.isError ? [] : (query.data ?? []);

  function openMovement(movement: Movement): void {
    const {origin} = movement;
    switch (origin.type) {
      case 'entry':
        return navigate('EntryForm', {entryId: origin.entryId});
      case 'transfer':
        return navigate('TransferForm', {transferId: origin.transferId});
      case 'adjustment':
        return setAdjustment(movement);
    }
  }

  function renderMovement({
    item,
    index,
  }: ListRenderItemInfo<Movement>): ReactElement {
    const isFirst = movements[index - 1]?.date !== item.date;
    const isLast = movements[index + 1]?.date !== item.date;
    return (
      <>
        {isFirst && <DateHeader date={item.date} />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <MovementRow movement={item} onPress={() => openMovement(item)} />
        </CardSegment>
      </>
    );
  }

  return (
    <>
      <FlashList
        {...SCREEN_SCROLL_PROPS}
        data={movements}
        keyExtractor={movement => movement.id}
        renderItem={renderMovement}
        // Otherwise a new first row scrolls the balance out of view.
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={header}
        ListFooterComponent={
          <QueryContent query={query} className="mt-3.5">
            {() =>
              !query.hasNextPage && (
                <MovementListFooter
                  openingBalance={account.openingBalance}
                  isEmpty={movements.length === 0}
                />
              )
            }
          </QueryContent>
        }
        onEndReachedThreshold={2}
        onEndReached={loadNextPage}
      />
      {adjustment && (
        <AdjustmentSheet
          adjustment={adjustment}
          onClose={() => setAdjustment(null)}
        />
      )}
    </>
  );
}
