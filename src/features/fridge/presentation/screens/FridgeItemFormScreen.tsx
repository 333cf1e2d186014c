import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '@/components/ui';
import {useShelfLifeRules} from '@/features/shelf-life/presentation/hooks/useShelfLifeRules';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {getFridgeItem} from '../../data/fridgeRepository';
import {FridgeItemForm} from '../components/FridgeItemForm';

type FridgeItemFormScreenProps = StaticScreenProps<
  {itemId: string} | undefined
>;

export function FridgeItemFormScreen({
  route,
}: FridgeItemFormScreenProps): ReactNode {
  const {t} = useTranslation();
  const itemId = route.params?.itemId;
  const rulesQuery = useShelfLifeRules();
  const itemQuery = useDatabaseQuery(['fridgeItem', itemId], async database =>
    itemId ? getFridgeItem(database, itemId) : null,
  );
  const title = t(itemId ? 'fridge.form.editTitle' : 'fridge.form.addTitle');

  return (
    <QueryScreen query={rulesQuery} title={title}>
      {rules => (
        <QueryScreen query={itemQuery} title={title}>
          {item => (
            <FridgeItemForm
              key={item?.id}
              title={title}
              item={item}
              rules={rules}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
