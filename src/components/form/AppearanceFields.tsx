import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Emoji, Touchable, type Option} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';
import type {EmojiName} from '@/theme/emoji';
import {PALETTE, PALETTE_COLORS, type PaletteColor} from '@/theme/tokens';

import {Field} from './Field';

interface SelectionProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface OptionGridProps<Value> extends SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  renderOption(value: Value): ReactNode;
}

function SelectionRing({
  isSelected,
  children,
}: PropsWithChildren<{isSelected: boolean}>): ReactNode {
  const stateClass = isSelected
    ? 'border-primary bg-primary-container'
    : 'border-surface bg-surface';
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-full border-2 ${stateClass}`}>
      {children}
    </View>
  );
}

function OptionGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderOption,
}: OptionGridProps<Value>): ReactNode {
  const {device} = useServices();

  function selectValue(selectedValue: Value): void {
    device.playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <Field label={label}>
      <Card
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap p-1.5">
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            className="h-12 w-[19.9%] items-center justify-center"
            onPress={() => selectValue(option.value)}>
            <SelectionRing isSelected={option.value === value}>
              {renderOption(option.value)}
            </SelectionRing>
          </Touchable>
        ))}
      </Card>
    </Field>
  );
}

interface IconFieldProps extends SelectionProps<EmojiName> {
  options: readonly Option<EmojiName>[];
}

export function IconField(props: IconFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <OptionGrid
      label={t('common.icon')}
      renderOption={name => <Emoji name={name} size={28} />}
      {...props}
    />
  );
}

export function ColorField(props: SelectionProps<PaletteColor>): ReactNode {
  const {t} = useTranslation();
  return (
    <OptionGrid
      label={t('common.color')}
      options={PALETTE_COLORS.map(value => ({
        value,
        label: t(`colors.${value}`),
      }))}
      renderOption={color => (
        <View
          className="h-8 w-8 rounded-full"
          style={{backgroundColor: PALETTE[color]}}
        />
      )}
      {...props}
    />
  );
}
