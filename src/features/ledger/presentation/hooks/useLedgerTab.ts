import {
  CommonActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';

import {useSetting} from '@/providers/SettingsProvider';
import {useCurrentMonth} from '@/providers/useLedgerMonth';
import type {IsoDate, IsoMonth} from '@/utils/dates';
import {getLedgerMonth} from '@/utils/monthRange';

/** Without `month`, the tab shows the current month and follows it when it changes. */
export type LedgerTabParams = {month?: IsoMonth} | undefined;

function buildParams(
  month: IsoMonth,
  currentMonth: IsoMonth,
): {month?: IsoMonth} {
  return {month: month === currentMonth ? undefined : month};
}

/** The month that the Ledger tab shows, and its setter. */
export function useLedgerTabMonth(): [IsoMonth, (month: IsoMonth) => void] {
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<{Ledger: LedgerTabParams}>>();
  const currentMonth = useCurrentMonth();

  function setMonth(month: IsoMonth): void {
    navigation.dispatch(
      CommonActions.setParams(buildParams(month, currentMonth)),
    );
  }

  return [params?.month ?? currentMonth, setMonth];
}

/** The returned function closes all pushed screens and shows the month that contains `date`. */
export function useShowDateInLedger(): (date: IsoDate) => void {
  const navigation = useNavigation();
  const currentMonth = useCurrentMonth();
  const monthStartDay = useSetting('monthStartDay');

  return date => {
    const params = buildParams(
      getLedgerMonth(date, monthStartDay),
      currentMonth,
    );
    navigation.navigate('Tabs', {screen: 'Ledger', params}, {pop: true});
  };
}
