import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@/components/ui';
import {abbreviateNumber} from '@/utils/abbreviateNumber';

import {getScaleMaximum} from '../../../domain/chartScale';
import {BarGroup, PLOT_HEIGHT, type Bar} from './BarGroup';

const GRID_LINE_RATIOS = [1, 0.5, 0];

interface ScaleProps {
  maximum: number;
}

function Scale({maximum}: ScaleProps): ReactNode {
  const {i18n} = useTranslation();
  return GRID_LINE_RATIOS.map(ratio => (
    <View
      key={ratio}
      className="absolute inset-x-0 h-4 flex-row items-center gap-1"
      style={{top: (1 - ratio) * PLOT_HEIGHT}}>
      <Text
        variant="micro"
        color="muted"
        allowFontScaling={false}
        className="min-w-7 text-right">
        {abbreviateNumber(maximum * ratio, i18n.language)}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  ));
}

interface BarChartProps {
  /** The text alternative, which states every column's amounts. */
  label: string;
  columns: readonly {label: string; bars: readonly Bar[]}[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Columns can be narrower than a touch target, so the parent also offers step buttons. */
export function BarChart({
  label,
  columns,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactNode {
  const scaleMaximum = getScaleMaximum(
    columns.flatMap(column => column.bars.map(bar => bar.amount)),
  );

  return (
    <View accessible role="img" aria-label={label}>
      <Scale maximum={scaleMaximum} />
      <View className="ml-8 flex-row">
        {columns.map((column, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={column.label}
              accessible={false}
              tabIndex={-1}
              className={`flex-1 items-center gap-1 rounded-lg pb-1 pt-2 active:opacity-60 ${isSelected ? 'bg-muted/15' : 'bg-transparent'}`}
              onPress={() => onSelect(index)}>
              <BarGroup bars={column.bars} scaleMaximum={scaleMaximum} />
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'text' : 'muted'}
                allowFontScaling={false}>
                {column.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
