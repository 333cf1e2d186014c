import {useNavigation} from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchField} from '@/components/form';
import {
  FloatingAddButton,
  IconButton,
  QueryContent,
  Screen,
  ScreenHeader,
} from '@/components/ui';

import type {FridgeItem} from '../../domain/fridgeItem';
import {EmptyFridge} from '../components/EmptyFridge';
import {FridgeItemSheet} from '../components/FridgeItemSheet';
import {FridgeList} from '../components/FridgeList';
import {useFridgeItemActions} from '../hooks/useFridgeItemActions';
import {useInStockItems} from '../hooks/useInStockItems';

export function FridgeScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const itemsQuery = useInStockItems();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const [selectedItem, setSelectedItem] = useState<FridgeItem | null>(null);
  const closeSearch = (): void => setSearchText(null);
  const closeSheet = (): void => setSelectedItem(null);
  const actions = useFridgeItemActions(closeSheet);

  const header =
    searchText === null ? (
      <ScreenHeader variant="tab" title={t('tabs.Fridge')}>
        <IconButton
          icon={Search}
          label={t('common.search')}
          onPress={() => setSearchText('')}
        />
        <IconButton
          icon={RotateCcwClock}
          label={t('fridge.history.title')}
          onPress={() => navigate('FridgeHistory')}
        />
      </ScreenHeader>
    ) : (
      <ScreenHeader
        variant="tab"
        title={
          <SearchField
            autoFocus
            placeholder={t('fridge.searchPlaceholder')}
            onChangeText={setSearchText}
          />
        }>
        <IconButton
          icon={X}
          label={t('fridge.closeSearch')}
          onPress={closeSearch}
        />
      </ScreenHeader>
    );

  return (
    <Screen isScrollable={false} header={header}>
      <QueryContent query={itemsQuery} className="px-5">
        {items =>
          items.length === 0 ? (
            <EmptyFridge />
          ) : (
            <>
              <FridgeList
                items={items}
                searchText={deferredSearchText}
                onClearSearch={closeSearch}
                onOpenItem={setSelectedItem}
                onCloseItem={actions.closeItem}
              />
              {searchText === null && (
                <FloatingAddButton
                  label={t('common.add')}
                  onPress={() => navigate('FridgeItemForm')}
                />
              )}
            </>
          )
        }
      </QueryContent>
      {selectedItem && (
        <FridgeItemSheet
          item={selectedItem}
          actions={actions}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
