import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Entrance, IconButton, LabeledValue, Text} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';
import type {IsoMonth} from '@/utils/dates';

import {useMonthCaption} from '../../hooks/useMonthCaption';
import type {Figure} from '../FigureTiles';
import {BarChart} from './BarChart';
import type {Bar} from './BarGroup';

export interface MonthColumn {
  month: IsoMonth;
  /** Shown below the bars. */
  label: string;
  bars: Bar[];
  figures: Figure[];
}

interface MonthlyChartCardProps {
  columns: readonly MonthColumn[];
}

/** A bar chart with the figures of one selected month, which is the last one at first. */
export function MonthlyChartCard({columns}: MonthlyChartCardProps): ReactNode {
  const {t} = useTranslation();
  const {device} = useServices();
  const formatMonthCaption = useMonthCaption();
  const lastIndex = columns.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedColumn = columns[selectedIndex];
  if (!selectedColumn) return null;

  function selectColumn(index: number): void {
    device.playHaptic('selection');
    setSelectedIndex(index);
  }

  function describeColumn({month, figures}: MonthColumn): string {
    return t('common.labelWithValue', {
      label: formatMonthCaption(month),
      value: figures.map(({label, value}) => `${label} ${value}`).join(', '),
    });
  }

  return (
    <Card>
      <Entrance style={{padding: 10}}>
        <BarChart
          label={columns.map(describeColumn).join('; ')}
          columns={columns}
          selectedIndex={selectedIndex}
          onSelect={selectColumn}
        />
      </Entrance>
      <View className="flex-row items-center border-t border-border pl-3.5">
        <Text variant="labelStrong" className="flex-1 py-2">
          {formatMonthCaption(selectedColumn.month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('summary.earlierColumn')}
          disabled={selectedIndex === 0}
          onPress={() => selectColumn(selectedIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('summary.laterColumn')}
          disabled={selectedIndex === lastIndex}
          onPress={() => selectColumn(selectedIndex + 1)}
        />
      </View>
      <View
        aria-live="polite"
        className="flex-row flex-wrap gap-x-3 gap-y-1 px-3.5 pb-3">
        {selectedColumn.figures.map(figure => (
          <LabeledValue
            key={figure.label}
            className="min-w-[28%] grow"
            {...figure}
          />
        ))}
      </View>
    </Card>
  );
}
