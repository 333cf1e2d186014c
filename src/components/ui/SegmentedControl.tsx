import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useServices} from '@/providers/ServicesContext';

import {Text} from './Text';
import {Touchable} from './Touchable';

/** Matches `Expense`, which would break mid-word in a narrower segment. */
const SINGLE_WORD_PATTERN = /^[A-Za-z]+$/;

/** The segments share one row, so their labels grow less than body text. */
const MAX_FONT_SCALE = 1.2;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactNode {
  const {device} = useServices();

  function selectOption(option: Option<Value>): void {
    if (option.value === value) return;
    device.playHaptic('selection');
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control border border-border bg-surface ${className}`}>
      {options.map(option => {
        const isSelected = option.value === value;
        const shrinkClass = SINGLE_WORD_PATTERN.test(option.label)
          ? 'shrink-0'
          : 'shrink';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-11 grow p-[3px] ${shrinkClass}`}
            onPress={() => selectOption(option)}>
            <View
              className={`grow justify-center rounded-[9px] px-2 ${isSelected ? 'bg-primary' : 'bg-surface'}`}>
              <Text
                variant="labelStrong"
                color={isSelected ? 'on-primary' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
