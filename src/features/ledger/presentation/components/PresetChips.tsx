import {memo, type ReactNode} from 'react';

import {Chip} from '@/components/ui';
import {formatYen} from '@/utils/money';

import type {Preset} from '../../domain/preset';

interface PresetChipsProps {
  presets: Preset[];
  onSelect(preset: Preset): void;
}

function formatChipLabel({name, amount}: Preset): string {
  return amount === null || name.endsWith(formatYen(amount))
    ? name
    : `${name} ${formatYen(amount)}`;
}

export const PresetChips = memo(function PresetChips({
  presets,
  onSelect,
}: PresetChipsProps): ReactNode {
  return presets.map(preset => (
    <Chip
      key={preset.id}
      label={formatChipLabel(preset)}
      onPress={() => onSelect(preset)}
    />
  ));
});
