import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  QueryContent,
  Screen,
  SCREEN_SCROLL_PROPS,
  ScreenHeader,
  SegmentedControl,
} from '@/components/ui';
import {useNextPageLoader} from '@/utils/useNextPageLoader';

import type {ClosedStatus} from '../../domain/fridgeItem';
import {HistoryRow} from '../components/HistoryRow';
import {useFridgeHistory} from '../hooks/useFridgeHistory';
import {useRestoreItem} from '../hooks/useRestoreItem';

type FridgeHistoryScreenProps = StaticScreenProps<
  {status?: ClosedStatus} | undefined
>;

export function FridgeHistoryScreen({
  route,
}: FridgeHistoryScreenProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [status, setStatus] = useState(route.params?.status);
  const historyQuery = useFridgeHistory(status);
  const loadNextPage = useNextPageLoader(historyQuery);
  const restoreItem = useRestoreItem();

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('fridge.history.title')} />}>
      <SegmentedControl<ClosedStatus | undefined>
        label={t('fridge.history.title')}
        options={[
          {value: undefined, label: t('common.all')},
          {value: 'usedUp', label: t('fridge.statuses.usedUp')},
          {value: 'discarded', label: t('fridge.statuses.discarded')},
        ]}
        value={status}
        className="mx-5 mb-1"
        onChange={setStatus}
      />
      <QueryContent query={historyQuery} className="px-5 pt-2.5">
        {items => (
          <FlashList
            key={status}
            {...SCREEN_SCROLL_PROPS}
            data={items}
            keyExtractor={item => item.id}
            maintainVisibleContentPosition={{disabled: true}}
            onEndReached={loadNextPage}
            renderItem={({item, index}) => (
              <HistoryRow
                item={item}
                isFirstOfDay={items[index - 1]?.closedOn !== item.closedOn}
                isLastOfDay={items[index + 1]?.closedOn !== item.closedOn}
                onRestore={() => restoreItem(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                emoji="seedling"
                title={t('fridge.history.emptyTitle')}
                message={t('fridge.history.emptyMessage')}
                className="mt-2.5">
                <Button
                  label={t('fridge.history.openFridge')}
                  variant="tonal"
                  onPress={() =>
                    navigate('Tabs', {screen: 'Fridge'}, {pop: true})
                  }
                />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
