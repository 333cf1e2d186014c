import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Field} from '@/components/form';
import {SegmentedControl} from '@/components/ui';
import {STORAGE_LOCATIONS, type StorageLocation} from '@/database/enums';

interface LocationFieldProps {
  value: StorageLocation;
  onChange(location: StorageLocation): void;
}

export function LocationField(props: LocationFieldProps): ReactNode {
  const {t} = useTranslation();
  const label = t('shelfLife.location');
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={STORAGE_LOCATIONS.map(value => ({
          value,
          label: t(`locations.${value}`),
        }))}
        {...props}
      />
    </Field>
  );
}
