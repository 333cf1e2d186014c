import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  IconButton,
  QueryContent,
  Screen,
  ScreenHeader,
  useIsKeyboardVisible,
} from '@/components/ui';
import {useShelfLifeRules} from '@/features/shelf-life/presentation/hooks/useShelfLifeRules';
import {useServices} from '@/providers/ServicesContext';
import {useAppMutation} from '@/providers/useAppMutation';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {getShoppingOverview} from '../../data/shoppingOverviewRepository';
import type {ShoppingItem} from '../../domain/shoppingItem';
import {formatShoppingList} from '../../domain/shoppingList';
import {MoveToFridgeSheet} from '../components/MoveToFridgeSheet';
import {ShoppingContent} from '../components/ShoppingContent';

export function ShoppingScreen(): ReactNode {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const rulesQuery = useShelfLifeRules();
  const overviewQuery = useDatabaseQuery(
    ['shoppingOverview'],
    getShoppingOverview,
  );
  const shareText = useAppMutation(sharing.shareText, 'shopping.shareFailed');
  const [itemsToMove, setItemsToMove] = useState<ShoppingItem[] | null>(null);
  const items = overviewQuery.data?.items ?? [];
  const boughtItems = items.filter(item => item.checked);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader variant="tab" title={t('tabs.Shopping')}>
          <IconButton
            icon={Share}
            label={t('shopping.share')}
            disabled={boughtItems.length === items.length}
            onPress={() => shareText(formatShoppingList(items, t))}
          />
        </ScreenHeader>
      }
      footer={
        boughtItems.length > 0 &&
        !isKeyboardVisible && (
          <Button
            label={t('shopping.move.title')}
            icon={Refrigerator}
            onPress={() => setItemsToMove(boughtItems)}
          />
        )
      }>
      <QueryContent query={rulesQuery} className="px-5">
        {rules => (
          <QueryContent query={overviewQuery} className="px-5">
            {overview => <ShoppingContent overview={overview} rules={rules} />}
          </QueryContent>
        )}
      </QueryContent>
      {itemsToMove && rulesQuery.data && (
        <MoveToFridgeSheet
          items={itemsToMove}
          rules={rulesQuery.data}
          onClose={() => setItemsToMove(null)}
        />
      )}
    </Screen>
  );
}
