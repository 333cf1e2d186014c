import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  IconButton,
  MonthSwitcher,
  QueryContent,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import type {IsoMonth} from '@/utils/dates';

import {CalendarGrid} from '../components/CalendarGrid';
import {CalendarTotals} from '../components/CalendarTotals';
import {EntryList} from '../components/EntryList';
import {useCalendar} from '../hooks/useCalendar';
import {useEntryList} from '../hooks/useEntryList';

export function CalendarScreen({
  route,
}: StaticScreenProps<{month: IsoMonth}>): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate, formatDateWithWeekday} = useDateFormatter();
  const {month, range, selectedDate, dayTotalsQuery, selectMonth, selectDate} =
    useCalendar(route.params.month);
  const entryQuery = useEntryList({
    startDate: selectedDate,
    endDate: selectedDate,
  });
  const addEntry = (): void => navigate('EntryForm', {date: selectedDate});

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={
            <MonthSwitcher
              month={month}
              className="justify-center"
              onChange={selectMonth}
            />
          }>
          <IconButton icon={Plus} label={t('ledger.add')} onPress={addEntry} />
        </ScreenHeader>
      }>
      <EntryList
        query={entryQuery}
        scrollResetKey={month}
        header={
          <QueryContent query={dayTotalsQuery}>
            {dayTotals => (
              <>
                <CalendarTotals dayTotals={dayTotals} />
                <CalendarGrid
                  range={range}
                  dayTotals={dayTotals}
                  selectedDate={selectedDate}
                  onSelectDate={selectDate}
                />
              </>
            )}
          </QueryContent>
        }
        emptyState={
          <SectionHeader
            title={formatDateWithWeekday(selectedDate)}
            trailing={t('calendar.noEntries')}
          />
        }
        footer={
          <Button
            variant="tonal"
            icon={Plus}
            label={t('calendar.addOnDate', {date: formatDate(selectedDate)})}
            className="mt-2"
            onPress={addEntry}
          />
        }
      />
    </Screen>
  );
}
