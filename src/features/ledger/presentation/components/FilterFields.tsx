import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Field, SelectField} from '@/components/form';
import {SegmentedControl} from '@/components/ui';

import type {EntryFilter} from '../../domain/entryFilter';
import type {EntryOptions} from '../../domain/entryOptions';
import {listFilterOptions} from '../../domain/filterOptions';
import {DateRangeFields, PeriodField} from './PeriodFields';

interface FilterFieldsProps {
  entryOptions: EntryOptions;
  filter: EntryFilter;
  /** Receives only the changed fields. */
  onChange(changes: EntryFilter): void;
}

export function FilterFields({
  entryOptions,
  filter,
  onChange,
}: FilterFieldsProps): ReactNode {
  const {t} = useTranslation();
  const options = listFilterOptions(entryOptions, t);
  const allOption = {value: undefined, label: t('common.all')};

  return (
    <View className="gap-2">
      <Field label={t('fields.kind')}>
        <SegmentedControl
          label={t('fields.kind')}
          options={[allOption, ...options.kind]}
          value={filter.kind}
          onChange={kind => onChange({kind})}
        />
      </Field>
      <Field label={t('fields.purpose')}>
        <SegmentedControl
          label={t('fields.purpose')}
          options={[allOption, ...options.purpose]}
          value={filter.purpose}
          onChange={purpose => onChange({purpose})}
        />
      </Field>
      <View className="flex-row gap-2">
        <SelectField
          label={t('fields.category')}
          options={[allOption, ...options.categoryId]}
          value={filter.categoryId}
          className="flex-1"
          onChange={categoryId => onChange({categoryId})}
        />
        <PeriodField period={filter} onChange={onChange} />
      </View>
      <DateRangeFields period={filter} onChange={onChange} />
      <View className="flex-row gap-2">
        <SelectField
          label={t('fields.paymentMethod')}
          options={[allOption, ...options.paymentMethodId]}
          value={filter.paymentMethodId}
          className="flex-1"
          onChange={paymentMethodId => onChange({paymentMethodId})}
        />
        <SelectField
          label={t('fields.account')}
          options={[allOption, ...options.accountId]}
          value={filter.accountId}
          className="flex-1"
          onChange={accountId => onChange({accountId})}
        />
      </View>
    </View>
  );
}
