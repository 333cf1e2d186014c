import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip, ChipRow, Text} from '@/components/ui';
import {formatInteger} from '@/utils/money';

import type {SkipReason} from '../../domain/ledgerCsv';
import type {SkipGroup} from '../hooks/useSkippedRows';

interface SkipReasonPickerProps {
  groups: SkipGroup[];
  selectedReason: SkipReason;
  onSelect(reason: SkipReason): void;
}

export function SkipReasonPicker({
  groups,
  selectedReason,
  onSelect,
}: SkipReasonPickerProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="gap-3 py-3">
      <ChipRow>
        {groups.map(({reason, rows}) => (
          <Chip
            key={reason}
            label={`${t(`csvImport.reasons.${reason}.label`)} ${formatInteger(rows.length)}`}
            isSelected={reason === selectedReason}
            onPress={() => onSelect(reason)}
          />
        ))}
      </ChipRow>
      <Text variant="label" color="muted" className="px-1">
        {t(`csvImport.reasons.${selectedReason}.help`)}
      </Text>
    </View>
  );
}
