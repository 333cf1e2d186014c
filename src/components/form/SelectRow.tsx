import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, ListRow, Text} from '@/components/ui';

import {OptionPicker, type OptionPickerProps} from './OptionPicker';

interface SelectRowProps<Value> extends OptionPickerProps<Value> {
  description?: string;
  leading?: ReactNode;
}

/** A row of a `Card` that shows the selected option and opens the picker. */
export function SelectRow<Value>({
  description,
  leading,
  ...pickerProps
}: SelectRowProps<Value>): ReactNode {
  const {label, options, value} = pickerProps;
  return (
    <OptionPicker {...pickerProps}>
      <ListRow
        title={label}
        subtitle={description}
        leading={leading}
        trailing={
          <View className="flex-row items-center gap-1">
            <Text variant="label" color="muted">
              {options.find(option => option.value === value)?.label}
            </Text>
            <Icon icon={ChevronsUpDown} color="muted" size={16} />
          </View>
        }
      />
    </OptionPicker>
  );
}
