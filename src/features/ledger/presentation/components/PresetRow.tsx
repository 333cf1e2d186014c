import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessibilityProps} from 'react-native';

import {EmojiCircle, ListRow, Text} from '@/components/ui';
import {getCategoryName, getPaymentMethodName} from '@/i18n/recordNames';

import type {EntryOptions} from '../../domain/entryOptions';
import type {Preset} from '../../domain/preset';
import {EntryAmount} from './EntryAmount';

interface PresetRowProps extends AccessibilityProps {
  preset: Preset;
  entryOptions: EntryOptions;
  onPress(): unknown;
}

export function PresetRow({
  preset,
  entryOptions,
  ...rowProps
}: PresetRowProps): ReactNode {
  const {t} = useTranslation();
  const category = entryOptions.categories.find(
    ({id}) => id === preset.categoryId,
  );
  const paymentMethod = entryOptions.paymentMethods.find(
    ({id}) => id === preset.paymentMethodId,
  );
  if (!category || !paymentMethod) return null;
  const details = [
    getCategoryName(category, t),
    getPaymentMethodName(paymentMethod, t),
  ];

  return (
    <ListRow
      title={preset.name}
      subtitle={details.join(t('common.separator'))}
      leading={<EmojiCircle name={category.icon} color={category.color} />}
      trailing={
        preset.amount === null ? (
          <Text variant="label" color="muted">
            {t('presets.noAmount')}
          </Text>
        ) : (
          <EntryAmount kind={preset.kind} amount={preset.amount} />
        )
      }
      {...rowProps}
    />
  );
}
