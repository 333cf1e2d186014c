import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';

import {QueryContent, SCREEN_SCROLL_PROPS} from '@/components/ui';

import type {EntryListItem} from '../../domain/entryList';
import {useDeleteEntryWithUndo} from '../hooks/useEntryActions';
import type {EntryListQuery} from '../hooks/useEntryList';
import {DayHeader} from './DayHeader';
import {EntryRow} from './EntryRow';
import {ListItemsContext, SlidingCell} from './SlidingCell';

/** Anchoring to the first visible row would push a new entry above the viewport. */
const NO_SCROLL_ANCHORING = {disabled: true};

interface EntryListProps {
  query: EntryListQuery;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey: unknown;
  header: ReactElement;
  emptyState: ReactNode;
  footer?: ReactElement;
}

/** Day groups that load page by page. A row opens its entry, and a swipe deletes it. */
export function EntryList({
  query,
  scrollResetKey,
  header,
  emptyState,
  footer,
}: EntryListProps): ReactNode {
  const {navigate} = useNavigation();
  const deleteEntry = useDeleteEntryWithUndo();
  const listRef = useRef<FlashListRef<EntryListItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  const openEntry = useCallback(
    (entryId: string) => navigate('EntryForm', {entryId}),
    [navigate],
  );

  const renderItem = useCallback(
    ({item}: {item: EntryListItem}) =>
      item.type === 'day' ? (
        <DayHeader {...item.totals} />
      ) : (
        <EntryRow
          entry={item.entry}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onOpen={openEntry}
          onDelete={deleteEntry}
        />
      ),
    [deleteEntry, openEntry],
  );

  const items = query.isError ? [] : (query.data ?? []);

  return (
    <ListItemsContext value={items}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        CellRendererComponent={SlidingCell}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <QueryContent query={query} className="mt-3.5">
            {() => emptyState}
          </QueryContent>
        }
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={1.5}
        {...SCREEN_SCROLL_PROPS}
      />
    </ListItemsContext>
  );
}
