import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  MonthSwitcher,
  QueryContent,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import type {IsoMonth} from '@/utils/dates';
import {formatYen} from '@/utils/money';

import {getLossAmount} from '../../domain/foodLoss';
import {FigureTiles} from '../components/FigureTiles';
import {DiscardedItemSection} from '../components/food-loss/DiscardedItemSection';
import {FoodLossCard} from '../components/food-loss/FoodLossCard';
import {FoodLossHistorySection} from '../components/food-loss/FoodLossHistorySection';
import {useFoodLossDetail} from '../hooks/useFoodLossDetail';

export function FoodLossScreen({
  route,
}: StaticScreenProps<{month: IsoMonth}>): ReactNode {
  const {t} = useTranslation();
  const [month, setMonth] = useState(route.params.month);
  const query = useFoodLossDetail(month);

  return (
    <Screen header={<ScreenHeader title={t('foodLoss.title')} />}>
      <MonthSwitcher
        month={month}
        className="mb-2 justify-center"
        onChange={setMonth}
      />
      <QueryContent query={query}>
        {({foodLoss, history}) => (
          <>
            <View className="gap-3">
              <FoodLossCard foodLoss={foodLoss} />
              <FigureTiles
                figures={[
                  {
                    label: t('foodLoss.foodSpending'),
                    value: formatYen(foodLoss.foodSpending),
                  },
                  {
                    label: t('foodLoss.unused'),
                    value: formatYen(getLossAmount(foodLoss.items)),
                  },
                ]}
              />
            </View>
            <DiscardedItemSection items={foodLoss.items} />
            <FoodLossHistorySection key={month} history={history} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
