import type {UseQueryResult} from '@tanstack/react-query';

import {useSetting} from '@/providers/SettingsProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import type {IsoMonth} from '@/utils/dates';
import {getMonthRange} from '@/utils/monthRange';

import {getFoodLoss, listFoodLossHistory} from '../../data/foodLossRepository';
import type {FoodLoss, MonthlyFoodLoss} from '../../domain/foodLoss';

interface FoodLossDetail {
  foodLoss: FoodLoss;
  history: MonthlyFoodLoss[];
}

export function useFoodLossDetail(
  month: IsoMonth,
): UseQueryResult<FoodLossDetail> {
  const monthStartDay = useSetting('monthStartDay');
  return useDatabaseQuery(
    ['foodLossDetail', month, monthStartDay],
    async database => ({
      foodLoss: await getFoodLoss(
        database,
        getMonthRange(month, monthStartDay),
      ),
      history: await listFoodLossHistory(database, month, monthStartDay),
    }),
  );
}
